import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Award } from '../../components/icons';
import { Overlay } from '../../components/Overlay';
import { Row } from '../../components/Row';
import { Rows } from '../../components/Rows';
import { useLook } from '../../context/theme';
import { milestoneName } from '../../domain/milestones';
import { blocks } from '../../domain/shieldRecord';
import { MODE_NAMES } from '../../domain/wording';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectJustFinished } from '../../store/selectors';
import { completionSeen } from '../../store/slices/session';
import { GoalProgress } from '../parts/GoalProgress';

export function CompletionSheet() {
    const { tw } = useLook();
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const session = useAppSelector(selectJustFinished);
    const milestones = useAppSelector(state => state.account.milestones.unannounced);
    if (!session) {
        return null;
    }
    const { mode } = session;

    function close() {
        navigation.navigate('Home', { screen: 'Today' }, { pop: true });
        dispatch(completionSeen());
    }

    return (
        <Overlay
            sheet
            title={session.state === 'completed' ? 'Session complete' : 'Session ended'}
            text={
                blocks(mode)
                    ? `${MODE_NAMES[mode]} is over, and the shield is down.`
                    : 'Chill is over. Time off doesn’t count towards your goal.'
            }
            actions={[{ label: 'Done', onPress: close }]}
            onClose={close}>
            {blocks(mode) && (
                <Card style={tw`flex-row`}>
                    <Figure label="Counted" value={`${session.focusMinCounted} min`} />
                    {mode === 'focus' && <Figure label="On breaks" value={`${session.breakMinUsed} min`} />}
                    {mode === 'sweat' && <Figure label="Unlocks earned" value={`${session.earnedUnlockMin} min`} />}
                </Card>
            )}
            <Card>
                <GoalProgress />
            </Card>
            {milestones.length > 0 && (
                <Rows>
                    {milestones.map(kind => (
                        <Row key={kind} glyph={Award} tone="good" title={milestoneName(kind)} detail="New milestone" />
                    ))}
                </Rows>
            )}
        </Overlay>
    );
}
