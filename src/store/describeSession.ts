import { liveCardOf } from '../domain/liveCard';
import type { ShieldRecord } from '../domain/shieldRecord';
import { clockText } from '../domain/wording';
import type { Clock } from '../services/Clock';
import { selectHasAccess } from './selectors';
import type { RootState } from './state';

/** The running session in the words that the lock screen and Today share. */
export function describeSession(record: ShieldRecord, state: RootState, clock: Clock) {
    const { skew, uses24Hours } = state.status.clock;
    return liveCardOf(record, {
        sessionNow: clock.sessionNow(),
        skew,
        clockText: at => clockText(at, clock.zone(), uses24Hours),
        hasAccess: selectHasAccess(state),
    });
}
