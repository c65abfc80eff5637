import { setTimeout as sleep } from 'node:timers/promises';
import Fastify from 'fastify';
import type { Week } from '../../server/src/summaries/week';

export const AI_BEHAVIOURS = ['answer', 'fail', 'hold'] as const;

const ADVICE = `## Strongest days

Your best days were the ones where you started a session and saw it through.

## Areas to improve

- Plan one short session for your quietest day.
- Try Lock-in for the work that you tend to put off.`;

/**
 * A chat-completions endpoint with one answer. Its requests name no user, so a test singles out its own
 * by the week's total of focus minutes.
 */
export async function startAiEndpoint() {
    const app = Fastify({ forceCloseConnections: true });
    const behaviours = new Map<number, (typeof AI_BEHAVIOURS)[number]>();

    app.post<{ Body: { messages: [unknown, { content: string }] } }>('/', async ({ body, socket }, reply) => {
        const { focusMin } = (JSON.parse(body.messages[1].content) as Week).totals;
        while (behaviours.get(focusMin) === 'hold' && !socket.destroyed) {
            await sleep(50);
        }
        return behaviours.get(focusMin) === 'fail'
            ? reply.code(500).send({ error: { message: 'The stand-in was told to fail.' } })
            : { choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', content: ADVICE } }] };
    });

    return { url: await app.listen({ host: '127.0.0.1', port: 0 }), behaviours, close: () => app.close() };
}
