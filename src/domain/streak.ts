import type { Streak } from '../../common/api';
import { DAY, isoAt } from './calendar';
import type { Days } from './days';
import { total } from './total';

/** All that the streak and the milestones need from a month whose days are not loaded. */
export interface MonthDigest {
    focusMin: number;
    /** Bit 0 is set if the goal was met on the 1st, bit 1 for the 2nd, and so on. */
    metBits: number;
}

export type MonthDigests = Record<string, MonthDigest>;

const dayNumber = (date: string) => Date.parse(date) / DAY;

export const digestOf = (days: Days): MonthDigest => ({
    focusMin: total(Object.values(days), day => day.focusMin),
    metBits: total(Object.values(days), day => (day.goalMet ? 2 ** (Number(day.date.slice(8)) - 1) : 0)),
});

export const allFocusMin = (days: Days, months: MonthDigests) =>
    total([...Object.values(days), ...Object.values(months)], part => part.focusMin);

function metDayNumbers(days: Days, months: MonthDigests): Set<number> {
    const met = new Set(Object.values(days).flatMap(day => (day.goalMet ? dayNumber(day.date) : [])));
    for (const [month, { metBits }] of Object.entries(months)) {
        for (let day = dayNumber(`${month}-01`), bits = metBits; bits > 0; day++, bits = Math.floor(bits / 2)) {
            if (bits % 2 === 1) {
                met.add(day);
            }
        }
    }
    return met;
}

/** A streak lives until a whole day has been missed. Days after today play no part. */
export function streakOn(today: string, days: Days, months: MonthDigests): Streak {
    const todayNumber = dayNumber(today);
    let last = -Infinity;
    let run = 0;
    let best = 0;
    for (const day of Int32Array.from(metDayNumbers(days, months)).sort()) {
        if (day <= todayNumber) {
            run = day === last + 1 ? run + 1 : 1;
            best = Math.max(best, run);
            last = day;
        }
    }
    return {
        current: last >= todayNumber - 1 ? run : 0,
        best,
        lastMetDate: best > 0 ? isoAt(last * DAY).slice(0, 10) : null,
    };
}
