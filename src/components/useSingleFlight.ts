import { useRef, useState } from 'react';

/** Runs the action, unless a promise that it returned is still pending. Also tells whether one is. */
export function useSingleFlight(action: () => unknown): [run: () => void, busy: boolean] {
    const [busy, setBusy] = useState(false);
    // State alone would let a second tap in before the next render.
    const underWay = useRef(false);

    function mark(now: boolean) {
        underWay.current = now;
        setBusy(now);
    }

    function run() {
        const work = underWay.current ? null : action();
        if (work instanceof Promise) {
            mark(true);
            work.finally(() => mark(false));
        }
    }

    return [run, busy];
}
