import { sql } from 'kysely';
import type { DayStat } from '../../../common/api';
import { MODES } from '../../../common/kinds';
import { daysOf } from '../account/days';
import type { Database } from '../database/tables';

const weekdays = new Intl.DateTimeFormat('en', { weekday: 'long', timeZone: 'UTC' });

// Each field is named, so that nothing added to a day later reaches the AI endpoint unnoticed.
const figuresOf = (day: DayStat) => ({
    date: day.date,
    weekday: weekdays.format(new Date(day.date)),
    focusMin: day.focusMin,
    goalMin: day.goalMin,
    goalMet: day.goalMet,
    sessionCount: day.sessionCount,
    sessionsCompleted: day.sessionsCompleted,
    tasksDone: day.tasksDone,
    unlockMinUsed: day.unlockMinUsed,
    modeMin: day.modeMin,
});

/** A week's aggregates, which are all that the AI endpoint sees. */
export async function readWeek(db: Database, userId: string, weekStart: string) {
    const rows = await daysOf(db, userId)
        .where('date', '>=', weekStart)
        .where('date', '<', sql<string>`${weekStart}::date + 7`)
        .execute();
    const total = (figure: (day: DayStat) => number) => rows.reduce((sum, day) => sum + figure(day), 0);
    const days = rows.map(figuresOf);
    const bestFocusMin = Math.max(0, ...days.map(day => day.focusMin));
    return {
        weekStart,
        days,
        bestFocusMin,
        bestDays: days.filter(day => day.focusMin > 0 && day.focusMin === bestFocusMin).map(day => day.weekday),
        totals: {
            focusMin: total(day => day.focusMin),
            daysGoalMet: total(day => Number(day.goalMet)),
            sessionCount: total(day => day.sessionCount),
            sessionsCompleted: total(day => day.sessionsCompleted),
            tasksDone: total(day => day.tasksDone),
            unlockMinUsed: total(day => day.unlockMinUsed),
            modeMin: Object.fromEntries(MODES.map(mode => [mode, total(day => day.modeMin[mode])])),
        },
    };
}

export type Week = Awaited<ReturnType<typeof readWeek>>;
