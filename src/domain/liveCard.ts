import type { ThemeChoice } from '../../common/kinds';
import { blocks, liftAt, type ShieldRecord } from './shieldRecord';
import { MODE_NAMES } from './wording';

/** What the lock screen shows. Times are wall-clock milliseconds. */
export interface LiveCard {
    sessionId: string;
    title: string;
    /** Worded to stay true after the lift, since the app may be dead by then. */
    state: string;
    startedAt: number;
    endsAt: number;
    lift: { name: string; from: number; until: number } | null;
    theme: ThemeChoice;
}

interface Moment {
    sessionNow: number;
    /** The wall clock's lead over the session's clock. */
    skew: number;
    clockText(wallTime: number): string;
    hasAccess: boolean;
}

export function liveCardOf(record: ShieldRecord, { sessionNow, skew, clockText, hasAccess }: Moment): LiveCard {
    const endsAt = record.endsAt + skew;
    const running = liftAt(record, sessionNow);
    const lift = running
        ? {
              name: running.kind === 'break' ? 'Break' : 'Unlock',
              from: running.from + skew,
              until: running.until + skew,
          }
        : null;

    function state() {
        const end = clockText(endsAt);
        if (!blocks(record.mode)) {
            return `Time off until ${end}`;
        }
        if (!hasAccess) {
            return `Timer runs until ${end}`;
        }
        if (!lift) {
            return `Blocked until ${end}`;
        }
        const span = `${lift.name} from ${clockText(lift.from)} to ${clockText(lift.until)}`;
        return lift.until < endsAt ? `${span}, then blocked until ${end}` : span;
    }

    return {
        sessionId: record.sessionId,
        title: MODE_NAMES[record.mode],
        state: state(),
        startedAt: record.startedAt + skew,
        endsAt,
        lift,
        theme: record.theme,
    };
}
