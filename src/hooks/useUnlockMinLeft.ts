import { useServices } from '../context/services';
import type { ShieldRecord } from '../domain/shieldRecord';
import { unlockMinLeft } from '../domain/unlocks';
import { useAppSelector } from './store';
import { shallowEqual } from 'react-redux';

export function useUnlockMinLeft(record: ShieldRecord) {
    const { clock } = useServices();
    return useAppSelector(state => unlockMinLeft(record, state.device.unlockCharges, clock.sessionNow()), shallowEqual);
}
