import type { FastifyInstance } from 'fastify';
import { accountChangesSchema, accountQuerySchema, dayStatSchema } from '../../../common/api';
import { accept } from '../http/refused';
import type { Parts } from '../parts';
import { mergeDay } from './days';
import { deleteAccount } from './deletion';
import { changeAccount, readAccount } from './users';

export function accountRoutes(app: FastifyInstance, parts: Parts) {
    const { db, logins } = parts;

    app.get('/me', async request =>
        readAccount(db, await logins.userIdOf(request), accept(accountQuerySchema, request.query).since),
    );

    app.put('/me', async (request, reply) => {
        await changeAccount(db, await logins.userIdOf(request), accept(accountChangesSchema, request.body));
        return reply.code(204).send();
    });

    app.delete('/me', async (request, reply) => {
        await deleteAccount(parts, await logins.userIdOf(request));
        return reply.code(204).send();
    });

    app.put('/stats/day', async request =>
        mergeDay(db, await logins.userIdOf(request), accept(dayStatSchema, request.body)),
    );
}
