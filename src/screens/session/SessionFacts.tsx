import { useNavigation } from '@react-navigation/native';
import { counted } from '../../../common/amounts';
import { Hourglass, Shield, ShieldOff, Smartphone } from '../../components/icons';
import { Row } from '../../components/Row';
import { Rows } from '../../components/Rows';
import { itemCount } from '../../domain/selection';
import { blocks, type ShieldRecord } from '../../domain/shieldRecord';
import { countsText } from '../../domain/wording';
import { useAppSelector } from '../../hooks/store';
import { useUnlockMinLeft } from '../../hooks/useUnlockMinLeft';
import { BreaksRow } from './BreaksRow';

function UnlocksRow({ record }: { record: ShieldRecord }) {
    const left = useUnlockMinLeft(record);
    return left.available > 0 ? (
        <Row glyph={Hourglass} title="Unlock minutes left" detail={`${left.session} this session, ${left.day} today`} />
    ) : (
        <Row
            glyph={Hourglass}
            tone="caution"
            title={left.day > 0 ? 'This session’s cap is reached' : 'Today’s cap is reached'}
            detail="More reps won’t earn minutes."
        />
    );
}

export function SessionFacts({ record }: { record: ShieldRecord }) {
    const navigation = useNavigation();
    const blocked = useAppSelector(state => state.status.blocked);
    const refused = useAppSelector(state => state.status.liveActivityShown === false);

    return (
        <Rows>
            {blocks(record.mode) ? (
                <Row
                    glyph={Shield}
                    title={counted(itemCount(blocked), 'blocked item')}
                    detail={countsText(blocked)}
                    onPress={() => navigation.navigate('Selection')}
                />
            ) : (
                <Row glyph={ShieldOff} title="Nothing is blocked" detail="Time off doesn’t count towards your goal." />
            )}
            <Row
                glyph={Smartphone}
                title="Live activity"
                detail={refused ? 'Off in system settings' : 'On your lock screen'}
            />
            {record.mode === 'focus' && <BreaksRow record={record} />}
            {record.mode === 'sweat' && <UnlocksRow record={record} />}
        </Rows>
    );
}
