import { spanText } from '../../../common/amounts';
import { Dialog } from '../../components/Dialog';
import { Clock, Shield, Trash } from '../../components/icons';
import { Row } from '../../components/Row';
import { Rows } from '../../components/Rows';
import { useServices } from '../../context/services';
import { MINUTE } from '../../domain/calendar';
import { countsText } from '../../domain/wording';
import { useAppSelector } from '../../hooks/store';
import { useClockText } from '../../hooks/useClockText';
import { useSessionNow } from '../../hooks/useSessionNow';
import { selectCounts } from '../../store/selectors';

interface Props {
    plannedMin: number;
    onConfirm(): Promise<void>;
    onClose(): void;
}

export function LockInDialog({ plannedMin, onConfirm, onClose }: Props) {
    const { systemRestrictions } = useServices().blocker.abilities;
    const counts = useAppSelector(selectCounts);
    const end = useClockText().ofSessionTime(useSessionNow() + plannedMin * MINUTE);

    return (
        <Dialog
            title={`Lock in for ${spanText(plannedMin)}?`}
            text="There are no breaks, and it can’t be ended early."
            actions={[{ label: 'Lock in', onPress: onConfirm }]}
            onClose={onClose}>
            <Rows>
                <Row glyph={Clock} title={`Ends at ${end}`} />
                <Row glyph={Shield} title={`Blocks ${countsText(counts)}`} />
                {systemRestrictions && <Row glyph={Trash} title="No app can be deleted until then" />}
            </Rows>
        </Dialog>
    );
}
