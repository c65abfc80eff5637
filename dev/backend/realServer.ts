import { z } from 'zod';
import { signInRequestSchema } from '../../common/api';
import { readConfig } from '../../server/src/config';
import { accept } from '../../server/src/http/refused';
import { createServer } from '../../server/src/server';
import { AI_BEHAVIOURS } from './aiEndpoint';
import type { Mail } from './inbox';
import { runSql } from './scratchDatabase';
import { startSurroundings } from './surroundings';

const aiRuleSchema = z.strictObject({ focusMin: z.int(), behaviour: z.enum(AI_BEHAVIOURS) });

const MOVE_BACK_A_DAY = `
    with moved as (update users set last_summary_date = last_summary_date - 1 where email = $1 returning id)
    update summaries set generated_at = generated_at - interval '1 day' where user_id in (select id from moved)`;

/** The real server among local stand-ins, with two more routes that steer them. */
export async function createRealServer(databaseUrl: string, deliver: (mail: Mail) => void) {
    const surroundings = await startSurroundings(databaseUrl, deliver);
    try {
        const app = await createServer(readConfig(surroundings.settings));
        app.post('/dev/ai', async (request, reply) => {
            const { focusMin, behaviour } = accept(aiRuleSchema, request.body);
            surroundings.aiBehaviours.set(focusMin, behaviour);
            return reply.code(204).send();
        });
        app.post('/dev/next-day', async (request, reply) => {
            await runSql(databaseUrl, MOVE_BACK_A_DAY, [accept(signInRequestSchema, request.body).email]);
            return reply.code(204).send();
        });
        return { app, close: () => app.close().then(surroundings.close) };
    } catch (error) {
        await surroundings.close();
        throw error;
    }
}
