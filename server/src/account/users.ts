import { sql } from 'kysely';
import type { Account, AccountChanges } from '../../../common/api';
import type { Database } from '../database/tables';
import { Refused } from '../http/refused';
import { daysOf } from './days';
import { FIRST_PROFILE, FIRST_SETTINGS } from '../../../common/defaults';

const userRow = (db: Database, userId: string) => db.selectFrom('users').selectAll().where('id', '=', userId);
const deleted = () => new Refused('account_deleted');

/** Changes to one user's rows take this lock first, so they happen one after another on any number of instances. */
export const lockUser = (trx: Database, userId: string) =>
    userRow(trx, userId).forNoKeyUpdate().executeTakeFirstOrThrow(deleted);

export const findOrCreateUser = (db: Database, email: string) =>
    db
        .insertInto('users')
        .values({ email, ...FIRST_PROFILE, ...FIRST_SETTINGS })
        .onConflict(conflict => conflict.column('email').doUpdateSet({ email }))
        .returning(['id', 'authSubject'])
        .executeTakeFirstOrThrow();

export async function readAccount(db: Database, userId: string, since = '-infinity'): Promise<Account> {
    const user = await userRow(db, userId).executeTakeFirstOrThrow(deleted);
    const { id, authSubject, email, displayName, createdAt, theme, notificationsOn } = user;
    const { dailyGoalMin, reminderTime, screenTimeAuth, timezone } = user;
    return {
        profile: { id, authSubject, email, displayName, createdAt, theme, notificationsOn },
        settings: { dailyGoalMin, reminderTime, screenTimeAuth, timezone },
        streak: { current: user.streakCurrent, best: user.streakBest, lastMetDate: user.streakLastMetDate },
        milestones: await db
            .selectFrom('milestones')
            .select(['kind as id', 'kind', 'earnedAt'])
            .where('userId', '=', userId)
            .orderBy('earnedAt')
            .execute(),
        days: await daysOf(db, userId).where('date', '>=', since).execute(),
    };
}

export const changeAccount = (db: Database, userId: string, changes: AccountChanges) =>
    db.transaction().execute(async trx => {
        const { profile, settings, streak, milestones = [] } = changes;
        const { streakBest } = await lockUser(trx, userId);
        await trx
            .updateTable('users')
            .set({
                ...profile,
                ...settings,
                streakCurrent: streak?.current,
                streakLastMetDate: streak?.lastMetDate,
                streakBest: streak ? Math.max(streakBest, streak.best, streak.current) : streakBest,
            })
            .where('id', '=', userId)
            .execute();
        if (milestones.length > 0) {
            await trx
                .insertInto('milestones')
                .values(milestones.map(({ kind, earnedAt }) => ({ userId, kind, earnedAt })))
                .onConflict(conflict =>
                    conflict
                        .columns(['userId', 'kind'])
                        .doUpdateSet({ earnedAt: sql`least(milestones.earned_at, excluded.earned_at)` }),
                )
                .execute();
        }
    });
