import { Button } from '../../components/Button';
import { Pause, Play } from '../../components/icons';
import { breaksUsed, MAX_BREAKS } from '../../domain/session';
import type { ShieldRecord } from '../../domain/shieldRecord';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { resumeNow, takeBreak } from '../../store/effects/session';
import { selectSessionState } from '../../store/selectors';

export function BreakButton({ record }: { record: ShieldRecord }) {
    const dispatch = useAppDispatch();
    const onBreak = useAppSelector(selectSessionState) === 'onBreak';
    const minutes = useAppSelector(state => state.account.session.breakMin);

    if (onBreak) {
        return <Button label="Resume now" icon={Play} onPress={() => dispatch(resumeNow())} />;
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
