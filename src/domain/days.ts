import type { DayStat } from '../../common/api';
import { isoAt } from './calendar';
import type { Outcome } from './outcome';
import { blocks } from './shieldRecord';

export type Days = Record<string, DayStat>;

export const blankDay = (date: string, goalMin: number): DayStat => ({
    date,
    focusMin: 0,
    goalMin,
    goalMet: false,
    sessionCount: 0,
    sessionsCompleted: 0,
    tasksDone: 0,
    unlockMinUsed: 0,
    modeMin: { chill: 0, focus: 0, lockin: 0, sweat: 0 },
    updatedAt: isoAt(0),
});

/** The result is always the newer version, even if the clock was set back. */
export function revisedDay(day: DayStat, changes: Partial<DayStat>, now: number): DayStat {
    const next = { ...day, ...changes };
    const updatedAt = isoAt(Math.max(now, Date.parse(day.updatedAt) + 1));
    return { ...next, goalMet: next.focusMin >= next.goalMin, updatedAt };
}

/** The one or two days that a session changes. */
export function daysAfter(days: Days, { session, shares }: Outcome, goalMin: number, now: number): DayStat[] {
    return shares.map(({ date, minutes, unlockMin }) => {
        const day = days[date] ?? blankDay(date, goalMin);
        const endsHere = date === session.date;
        const changes = {
            focusMin: day.focusMin + (blocks(session.mode) ? minutes : 0),
            modeMin: { ...day.modeMin, [session.mode]: day.modeMin[session.mode] + minutes },
            unlockMinUsed: day.unlockMinUsed + unlockMin,
            sessionCount: day.sessionCount + Number(endsHere),
            sessionsCompleted: day.sessionsCompleted + Number(endsHere && session.state === 'completed'),
        };
        return revisedDay(day, changes, now);
    });
}

const beats = (day: DayStat, other: DayStat) =>
    day.focusMin === other.focusMin ? day.updatedAt > other.updatedAt : day.focusMin > other.focusMin;

/** Of two versions of a day, the one with more focus minutes stays, and the newer on a tie. */
export function mergedDays(days: Days, versions: DayStat[]): Days {
    const winners = versions.filter(version => {
        const known = days[version.date];
        return !known || beats(version, known);
    });
    return winners.length === 0 ? days : { ...days, ...Object.fromEntries(winners.map(day => [day.date, day])) };
}
