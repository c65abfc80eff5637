import { useNavigation } from '@react-navigation/native';
import { useServices } from '../context/services';
import { requestAccess } from '../store/effects/access';
import { useAppDispatch } from './store';

/** An accessibility service needs its disclosure and steps first; the system's own prompt needs neither. */
export function useMendAccess() {
    const { blocker } = useServices();
    const navigation = useNavigation();
    const dispatch = useAppDispatch();

    // Gives no promise: the prompt may never answer, and the button must stay usable.
    return () => {
        if (blocker.abilities.accessibilityService) {
            navigation.navigate('Access', undefined, { pop: true });
        } else {
            dispatch(requestAccess());
        }
    };
}
