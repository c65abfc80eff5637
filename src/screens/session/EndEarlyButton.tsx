import { useState } from 'react';
import { counted } from '../../../common/amounts';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Lock } from '../../components/icons';
import { useServices } from '../../context/services';
import { MIN_ABANDONED_MINUTES, outcomeOf, wouldCount } from '../../domain/outcome';
import { blocks, type ShieldRecord } from '../../domain/shieldRecord';
import { useAppDispatch } from '../../hooks/store';
import { endEarly } from '../../store/effects/session';

function consequence(record: ShieldRecord, now: number) {
    if (!blocks(record.mode)) {
        return 'The timer stops.';
    }
    const { focusMinCounted } = outcomeOf({ ...record, abandonedAt: now }).session;
    return wouldCount(record, now)
        ? `The shield lifts, and you keep ${counted(focusMinCounted, 'focus minute')}.`
        : `The shield lifts. A session that ends in its first ${MIN_ABANDONED_MINUTES} minutes doesn’t count.`;
}

export function EndEarlyButton({ record }: { record: ShieldRecord }) {
    const { clock } = useServices();
    const dispatch = useAppDispatch();
    const [asking, setAsking] = useState(false);
    const locked = record.mode === 'lockin';

    return (
        <>
            <Button
                kind="secondary"
                label="End early"
                icon={locked ? Lock : undefined}
                disabled={locked}
                onPress={() => setAsking(true)}
            />
            {asking && (
                <Dialog
                    title="End this session?"
                    text={consequence(record, clock.sessionNow())}
                    actions={[{ label: 'End session', kind: 'danger', onPress: () => dispatch(endEarly()) }]}
                    closeLabel="Keep going"
                    onClose={() => setAsking(false)}
                />
            )}
        </>
    );
}
