import { randomBytes, randomUUID } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Tokens, UserProfile } from '../../../common/api';
import type { Database } from '../database/tables';
import { minutesFromNow, NOW } from '../database/time';
import { Refused } from '../http/refused';
import { createAccessTokens } from './accessTokens';
import type { Digest } from './digest';

const IDLE_DAYS = 180;
const expiresAt = minutesFromNow(IDLE_DAYS * 24 * 60);

const loginIdSchema = z.uuid();
const loginIdOf = (refreshToken: string) => loginIdSchema.safeParse(refreshToken.split('.')[0]).data;

/** A login is one phone's sign-in. Its refresh token is its id, a dot and a secret. */
export async function createLogins(db: Database, digest: Digest) {
    const accessTokens = await createAccessTokens(digest);

    async function open(trx: Database, user: Pick<UserProfile, 'id' | 'authSubject'>): Promise<Tokens> {
        const id = randomUUID();
        const refreshToken = `${id}.${randomBytes(32).toString('base64url')}`;
        const tokenHash = digest('stored token', refreshToken);
        await trx.insertInto('logins').values({ id, userId: user.id, tokenHash, expiresAt }).execute();
        return { accessToken: await accessTokens.sign({ sub: user.authSubject, sid: id }), refreshToken };
    }

    async function close(refreshToken: string) {
        const id = loginIdOf(refreshToken);
        if (id) {
            await db.deleteFrom('logins').where('id', '=', id).execute();
        }
    }

    /**
     * The next token is derived from the one presented, so a phone whose reply was lost gets the same one again,
     * until that one is used. Any older token means that two parties hold the login, which ends it.
     */
    async function refresh(presented: string): Promise<Tokens> {
        const id = loginIdOf(presented);
        if (!id) {
            throw new Refused('unauthorized');
        }
        const refreshToken = `${id}.${digest('next token', presented)}`;
        const tokenHash = digest('stored token', refreshToken);
        const user = await db
            .updateTable('logins')
            .from('users')
            .set({ tokenHash, expiresAt })
            .whereRef('users.id', '=', 'logins.userId')
            .where('logins.id', '=', id)
            .where('tokenHash', 'in', [digest('stored token', presented), tokenHash])
            .where('expiresAt', '>', NOW)
            .returning('users.authSubject')
            .executeTakeFirst();
        if (!user) {
            await close(presented);
            throw new Refused('unauthorized');
        }
        return { accessToken: await accessTokens.sign({ sub: user.authSubject, sid: id }), refreshToken };
    }

    async function userIdOf({ headers }: FastifyRequest) {
        const { claims, expired } = await accessTokens.read(headers.authorization?.match(/^Bearer (.+)/i)?.[1] ?? '');
        const caller = await db
            .selectFrom('users')
            .leftJoin('logins', join => join.onRef('logins.userId', '=', 'users.id').on('logins.id', '=', claims.sid))
            .select(['users.id', 'logins.id as loginId'])
            .where('authSubject', '=', claims.sub)
            .executeTakeFirstOrThrow(() => new Refused('account_deleted'));
        if (expired || !caller.loginId) {
            throw new Refused('unauthorized');
        }
        return caller.id;
    }

    const dropExpired = () => db.deleteFrom('logins').where('expiresAt', '<', NOW).execute();

    return { open, close, refresh, userIdOf, dropExpired };
}

export type Logins = Awaited<ReturnType<typeof createLogins>>;
