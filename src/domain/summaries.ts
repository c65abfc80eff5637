import type { WeeklySummary } from '../../common/api';
import { datesFrom, mondayOf, shiftDate } from './calendar';
import type { Days } from './days';
import { dateText } from './wording';

export const weekBefore = (today: string) => shiftDate(mondayOf(today), -7);

export const hadSession = (days: Days, weekStart: string) =>
    datesFrom(weekStart, 7).some(date => (days[date]?.sessionCount ?? 0) > 0);

export const weekText = (weekStart: string) =>
    `${dateText(weekStart, 'MMM D')} – ${dateText(shiftDate(weekStart, 6), 'MMM D, YYYY')}`;

/** Newest week first; where both lists hold a week, the second one's version stays. */
export const mergedSummaries = (known: WeeklySummary[], newer: WeeklySummary[]) =>
    Array.from(new Map([...known, ...newer].map(summary => [summary.weekStart, summary])).values()).sort((a, b) =>
        a.weekStart < b.weekStart ? 1 : -1,
    );
