import { randomUUID } from 'node:crypto';
import { weeklySummarySchema, type SummariesPage, type WeeklySummary } from '../../../common/api';
import { SUMMARIES_PER_PAGE } from '../../../common/limits';
import { lockUser } from '../account/users';
import type { Database } from '../database/tables';
import { NOW } from '../database/time';
import { Refused } from '../http/refused';
import { localDate } from './localDate';
import type { Queue } from './queue';
import { readWeek } from './week';

const SUMMARY_FIELDS = weeklySummarySchema.keyof().options;

const summariesOf = (db: Database, userId: string) =>
    db.selectFrom('summaries').select(SUMMARY_FIELDS).where('userId', '=', userId);

export async function listSummaries(db: Database, userId: string, before = 'infinity'): Promise<SummariesPage> {
    const rows = await summariesOf(db, userId)
        .where('weekStart', '<', before)
        .orderBy('weekStart', 'desc')
        .limit(SUMMARIES_PER_PAGE + 1)
        .execute();
    return { summaries: rows.slice(0, SUMMARIES_PER_PAGE), hasMore: rows.length > SUMMARIES_PER_PAGE };
}

/** The pending summary and its job are stored together or not at all. */
export const requestSummary = (db: Database, queue: Queue, userId: string, weekStart: string) =>
    db.transaction().execute(async (trx): Promise<WeeklySummary> => {
        const { timezone, lastSummaryDate } = await lockUser(trx, userId);
        const pending = await summariesOf(trx, userId).where('status', '=', 'pending').executeTakeFirst();
        if (pending?.weekStart === weekStart) {
            return pending;
        }
        if ((await readWeek(trx, userId, weekStart)).totals.sessionCount === 0) {
            throw new Refused('not_enough_data');
        }
        // A pending summary holds the day's one. The date must have moved forward, so hopping zones gains nothing.
        if (pending || (lastSummaryDate !== null && localDate(timezone) <= lastSummaryDate)) {
            throw new Refused('daily_limit');
        }

        const request = { status: 'pending', jobId: randomUUID(), requestedAt: NOW } as const;
        await queue.add(trx, request.jobId);
        return trx
            .insertInto('summaries')
            .values({ userId, weekStart, ...request })
            .onConflict(conflict => conflict.columns(['userId', 'weekStart']).doUpdateSet(request))
            .returning(SUMMARY_FIELDS)
            .executeTakeFirstOrThrow();
    });
