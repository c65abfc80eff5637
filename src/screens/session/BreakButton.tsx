import { Button } from '../../components/Button';
import { Pause, Play } from '../../components/icons';
import { useServices } from '../../context/services';
import { breaksUsed, MAX_BREAKS } from '../../domain/session';
import { liftAt, type ShieldRecord } from '../../domain/shieldRecord';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { resumeNow, takeBreak } from '../../store/effects/session';
import { selectSessionState } from '../../store/selectors';

/** "Resume now" appears under the finger, and the second half of a double tap must not end the break. */
const DOUBLE_TAP_MS = 600;

export function BreakButton({ record }: { record: ShieldRecord }) {
    const { clock } = useServices();
    const dispatch = useAppDispatch();
    const onBreak = useAppSelector(selectSessionState) === 'onBreak';
    const minutes = useAppSelector(state => state.account.session.breakMin);

    if (onBreak) {
        const resume = () => liftAt(record, clock.sessionNow() - DOUBLE_TAP_MS) && dispatch(resumeNow());
        return <Button label="Resume now" icon={Play} onPress={resume} />;
    }
    return (
        <Button
            label="Take break"
            icon={Pause}
            disabled={breaksUsed(record) >= MAX_BREAKS}
            onPress={() => dispatch(takeBreak(minutes))}
        />
    );
}
