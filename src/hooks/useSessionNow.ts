import { useEffect, useReducer } from 'react';
import { useServices } from '../context/services';

/** Renders its component every second, so keep that component small. */
export function useSessionNow() {
    const { clock } = useServices();
    const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
    useEffect(() => clock.onTick(() => tick()), [clock]);
    return clock.sessionNow();
}
