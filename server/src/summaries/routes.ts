import type { FastifyInstance } from 'fastify';
import { generateRequestSchema, summariesQuerySchema } from '../../../common/api';
import { accept } from '../http/refused';
import type { Parts } from '../parts';
import { listSummaries, requestSummary } from './summaries';

export function summaryRoutes(app: FastifyInstance, { db, logins, queue }: Parts) {
    app.get('/summaries', async request =>
        listSummaries(db, await logins.userIdOf(request), accept(summariesQuerySchema, request.query).before),
    );

    app.post('/summaries/generate', async (request, reply) => {
        const userId = await logins.userIdOf(request);
        const { weekStart } = accept(generateRequestSchema, request.body);
        const summary = await requestSummary(db, queue, userId, weekStart);
        queue.wake();
        return reply.code(202).send(summary);
    });
}
