import { createHash } from 'node:crypto';
import { lockUser } from '../account/users';
import type { Database } from '../database/tables';
import { minutesFromNow, NOW } from '../database/time';
import { headlineOf } from './headline';
import { localDate } from './localDate';
import { readWeek, type Week } from './week';

const MAX_PENDING_MINUTES = 3;

const updatePending = (db: Database) => db.updateTable('summaries').where('status', '=', 'pending');

/** Safe to repeat: it touches only a summary that still waits for this very job. */
export async function writeSummary(db: Database, jobId: string, advise: (week: Week) => Promise<string | null>) {
    const summary = await db
        .selectFrom('summaries')
        .select(['userId', 'weekStart'])
        .where('status', '=', 'pending')
        .where('jobId', '=', jobId)
        .executeTakeFirst();
    if (!summary) {
        return;
    }

    const week = await readWeek(db, summary.userId, summary.weekStart);
    const advice = await advise(week);
    if (advice === null) {
        await updatePending(db).set({ status: 'failed' }).where('jobId', '=', jobId).execute();
        return;
    }

    await db.transaction().execute(async trx => {
        const { id, timezone } = await lockUser(trx, summary.userId);
        const { numUpdatedRows } = await updatePending(trx)
            .set({
                status: 'ready',
                markdown: `${headlineOf(week)}\n\n${advice}`,
                inputHash: createHash('sha256').update(JSON.stringify(week)).digest('hex'),
                generatedAt: NOW,
            })
            .where('jobId', '=', jobId)
            .executeTakeFirstOrThrow();
        if (numUpdatedRows > 0) {
            await trx
                .updateTable('users')
                .set({ lastSummaryDate: localDate(timezone) })
                .where('id', '=', id)
                .execute();
        }
    });
}

/** Whatever became of its job, no summary stays pending. */
export const failOverdueSummaries = (db: Database) =>
    updatePending(db)
        .set({ status: 'failed' })
        .where('requestedAt', '<', minutesFromNow(-MAX_PENDING_MINUTES))
        .execute();
