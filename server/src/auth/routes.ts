import type { FastifyInstance } from 'fastify';
import { refreshRequestSchema, signInRequestSchema, type SignedIn } from '../../../common/api';
import { findOrCreateUser, readAccount } from '../account/users';
import { accept, Refused } from '../http/refused';
import type { Parts } from '../parts';

export function authRoutes(app: FastifyInstance, { db, limits, codes, logins }: Parts) {
    // One transaction, so that a failure halfway leaves the code unspent. A wrong try commits.
    const signIn = (email: string, code: string) =>
        db.transaction().execute(async (trx): Promise<SignedIn | null> => {
            if (!(await codes.redeem(trx, email, code))) {
                return null;
            }
            const user = await findOrCreateUser(trx, email);
            return { ...(await logins.open(trx, user)), account: await readAccount(trx, user.id) };
        });

    app.post('/auth/signin', async (request, reply) => {
        const { email, code } = accept(signInRequestSchema, request.body);
        await limits.countCall(request.ip);
        if (code === undefined) {
            await codes.send(email);
            return reply.code(202).send({});
        }
        const signedIn = await signIn(email, code);
        if (!signedIn) {
            throw new Refused('wrong_code');
        }
        return signedIn;
    });

    app.post('/auth/refresh', async request => logins.refresh(accept(refreshRequestSchema, request.body).refreshToken));

    app.post('/auth/signout', async (request, reply) => {
        await logins.close(accept(refreshRequestSchema, request.body).refreshToken);
        return reply.code(204).send();
    });
}
