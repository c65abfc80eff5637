import { useServices } from '../context/services';
import { clockText, timeOfDayText } from '../domain/wording';
import { useAppSelector } from './store';

/** Times as this phone's clock shows them. */
export function useClockText() {
    const { clock } = useServices();
    const { skew, uses24Hours } = useAppSelector(state => state.status.clock);
    const ofWallTime = (at: number) => clockText(at, clock.zone(), uses24Hours);
    return {
        ofWallTime,
        ofSessionTime: (at: number) => ofWallTime(at + skew),
        ofTimeOfDay: (time: string) => timeOfDayText(time, uses24Hours),
    };
}
