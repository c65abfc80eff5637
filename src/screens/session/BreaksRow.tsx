import { View } from 'react-native';
import { counted } from '../../../common/amounts';
import { GlyphButton } from '../../components/GlyphButton';
import { Minus, Pause, Plus } from '../../components/icons';
import { Row } from '../../components/Row';
import { useLook } from '../../context/theme';
import { BREAK_MINUTES, breaksUsed, MAX_BREAKS } from '../../domain/session';
import type { ShieldRecord } from '../../domain/shieldRecord';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { breakLengthChosen } from '../../store/slices/session';

export function BreaksRow({ record }: { record: ShieldRecord }) {
    const { tw } = useLook();
    const dispatch = useAppDispatch();
    const minutes = useAppSelector(state => state.account.session.breakMin);
    const left = MAX_BREAKS - breaksUsed(record);
    const stepTo = (next: number) => ({
        disabled: next < BREAK_MINUTES.min || next > BREAK_MINUTES.max,
        onPress: () => dispatch(breakLengthChosen(next)),
    });

    if (left === 0) {
        return <Row glyph={Pause} title="No breaks left" />;
    }
    return (
        <Row glyph={Pause} title={`${counted(left, 'break')} left`} detail={`Next: ${minutes} min`}>
            <View style={tw`flex-row gap-1`}>
                <GlyphButton icon={Minus} label="Shorter break" {...stepTo(minutes - 1)} />
                <GlyphButton icon={Plus} label="Longer break" {...stepTo(minutes + 1)} />
            </View>
        </Row>
    );
}
