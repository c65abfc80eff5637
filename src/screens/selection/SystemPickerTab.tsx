import { Body } from '../../components/Body';
import { LayoutGrid } from '../../components/icons';
import { Label } from '../../components/Label';
import { inModalTurn } from '../../components/modalTurn';
import { Row } from '../../components/Row';
import { Rows } from '../../components/Rows';
import { showToast } from '../../components/Toasts';
import { useSingleFlight } from '../../components/useSingleFlight';
import { PRODUCT } from '../../constants/product';
import { useServices } from '../../context/services';
import { countsText } from '../../domain/wording';
import { useAppSelector } from '../../hooks/store';
import { selectHasAccess } from '../../store/selectors';
import type { TabProps } from './tabProps';

export function SystemPickerTab({ header, draft, onEdit }: TabProps) {
    const { blocker } = useServices();
    const hasAccess = useAppSelector(selectHasAccess);
    const [pick] = useSingleFlight(() =>
        inModalTurn(() => blocker.pickSelection()).then(
            picked => onEdit({ picked }),
            () => showToast('The picker couldn’t be opened. Try again.'),
        ),
    );

    return (
        <Body>
            {header}
            <Rows>
                <Row
                    glyph={LayoutGrid}
                    tone="accent"
                    title="Choose apps and categories"
                    detail={hasAccess ? countsText(draft.picked) : 'Needs screen-time access'}
                    disabled={!hasAccess}
                    onPress={pick}
                />
            </Rows>
            <Label size="small" tone="quiet">
                The system keeps your choice private: {PRODUCT} learns only how many. It can block up to{' '}
                {blocker.abilities.maxPerKind} apps. A category counts as one, and covers apps that you install later.
            </Label>
        </Body>
    );
}
