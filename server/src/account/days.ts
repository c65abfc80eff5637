import { sql } from 'kysely';
import { dayStatSchema, type DayStat } from '../../../common/api';
import type { Database } from '../database/tables';

const DAY_FIELDS = dayStatSchema.keyof().options;

export const daysOf = (db: Database, userId: string) =>
    db.selectFrom('days').select(DAY_FIELDS).where('userId', '=', userId).orderBy('date');

/** Keeps and gives the version with more focus minutes, or the newer on a tie. */
export async function mergeDay(db: Database, userId: string, day: DayStat): Promise<DayStat> {
    const written = await db
        .insertInto('days')
        .values({ userId, ...day })
        .onConflict(conflict =>
            conflict
                .columns(['userId', 'date'])
                .doUpdateSet(day)
                .where(sql<boolean>`(excluded.focus_min, excluded.updated_at) >= (days.focus_min, days.updated_at)`),
        )
        .returning(DAY_FIELDS)
        .executeTakeFirst();
    return written ?? daysOf(db, userId).where('date', '=', day.date).executeTakeFirstOrThrow();
}
