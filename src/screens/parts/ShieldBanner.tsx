import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/Banner';
import { ShieldAlert, ShieldOff } from '../../components/icons';
import { useAppSelector } from '../../hooks/store';
import { useMendAccess } from '../../hooks/useMendAccess';
import { selectHasAccess, selectIsBlocking } from '../../store/selectors';
import type { RootState } from '../../store/state';

function selectConsequence(state: RootState) {
    const { access } = state.status;
    if (!selectIsBlocking(state)) {
        return 'Screen-time access is off, so only Chill can start.';
    }
    return access?.usageAccess && access.overlay
        ? 'Apps stay blocked by the backup shield. Websites are open until access is back.'
        : 'This session goes on as a timer until screen-time access is back.';
}

/** Shows while something keeps the shield from working. */
export function ShieldBanner() {
    const navigation = useNavigation();
    const mendAccess = useMendAccess();
    const hasAccess = useAppSelector(selectHasAccess);
    const consequence = useAppSelector(selectConsequence);
    const selectionLost = useAppSelector(state => state.account.selection.lost);

    if (!hasAccess) {
        return (
            <Banner
                icon={ShieldOff}
                tone="caution"
                title="Blocking is unavailable"
                text={consequence}
                action={{ label: 'Retry', onPress: mendAccess }}
            />
        );
    }
    return (
        selectionLost && (
            <Banner
                icon={ShieldAlert}
                tone="caution"
                title="Choose what to block again"
                text="This phone no longer has your earlier choice. That happens when access is granted anew or a backup is restored."
                action={{ label: 'Choose again', onPress: () => navigation.navigate('Selection') }}
            />
        )
    );
}
