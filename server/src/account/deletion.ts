import type { Parts } from '../parts';
import { lockUser } from './users';

/** Days, milestones, summaries and logins go with the user's row. */
export const deleteAccount = ({ db, codes, queue }: Parts, userId: string) =>
    db.transaction().execute(async trx => {
        const { email } = await lockUser(trx, userId);
        const unfinished = await trx
            .selectFrom('summaries')
            .select('jobId')
            .where('userId', '=', userId)
            .where('status', '!=', 'ready')
            .execute();
        for (const { jobId } of unfinished) {
            await queue.remove(trx, jobId);
        }
        await codes.forget(trx, email);
        await trx.deleteFrom('users').where('id', '=', userId).execute();
    });
