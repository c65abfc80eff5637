import { spanText } from '../../common/amounts';
import type { DayStat } from '../../common/api';
import { dateAt, datesFrom, instantOf, shiftDate, type Zone } from './calendar';

const STREAK_RISK_TIME = '20:00';

/** One a day and one for the streak stay far below the 64 that iOS keeps. */
const DAYS_AHEAD = 28;

export interface Reminder {
    /** Differs whenever the time or the words do. */
    id: string;
    kind: 'daily' | 'streak';
    at: number;
    title: string;
    body: string;
}

export interface Outlook {
    zone: Zone;
    now: number;
    /** Nothing sounds up to this time: the end of the running session, or now. */
    quietUntil: number;
    reminderTime: string;
    goalMin: number;
    /** The days as they will stand if the app is not opened again. */
    days: Record<string, DayStat>;
}

const TITLES = { daily: 'Time to focus', streak: 'Keep your streak going' };

export function upcomingReminders({ zone, now, quietUntil, reminderTime, goalMin, days }: Outlook): Reminder[] {
    return datesFrom(dateAt(now, zone), DAYS_AHEAD).flatMap(date => {
        const minutesLeft = goalMin - (days[date]?.focusMin ?? 0);
        const kindsByTime = new Map<string, Reminder['kind']>([[reminderTime, 'daily']]);
        if (days[shiftDate(date, -1)]?.goalMet) {
            kindsByTime.set(STREAK_RISK_TIME, 'streak');
        }
        return Array.from(kindsByTime, ([time, kind]) => {
            const at = instantOf(date, time, zone);
            const body = `${spanText(minutesLeft)} to go for today’s goal.`;
            return { id: `${kind}-${at}-${minutesLeft}`, kind, at, title: TITLES[kind], body };
        }).filter(({ at }) => minutesLeft > 0 && at > quietUntil);
    });
}
