import { SECOND } from '../domain/calendar';
import type { Spec } from '../native/NativeClock';
import type { Clock } from '../services/Clock';
import { remover } from './remover';

export function createClock(native: Spec): Clock {
    const onChange = (listener: () => void) => remover(native.onClockChange(listener));

    return {
        now: () => native.wallTime(),
        sessionNow: () => native.sessionTime(),
        zone: () => ({ name: native.timeZone(), offsetAt: at => native.utcOffsetAt(at) }),
        uses24Hours: () => native.uses24HourClock(),
        onChange,
        onTick(listener) {
            const timer = setInterval(listener, SECOND);
            const stopListening = onChange(listener);
            return () => {
                clearInterval(timer);
                stopListening();
            };
        },
    };
}
