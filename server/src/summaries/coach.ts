import axios from 'axios';
import type { FastifyBaseLogger } from 'fastify';
import { z } from 'zod';
import { check } from '../check';
import type { Config } from '../config';
import type { Week } from './week';

const MAX_REPLY_BYTES = 1_000_000;
const MAX_ADVICE_LENGTH = 8000;

const INSTRUCTIONS = `You write the weekly review in an app that blocks distracting apps during timed sessions.
The user's message is one week of figures as JSON. Durations are minutes, and a day that is not listed had no activity.
The modes are Chill (blocks nothing, and is not focus time), Focus (allows short breaks), Lock-in (allows none) and Sweat (exercise earns unlock minutes).
Reply in Markdown with two sections, "## Strongest days" and "## Areas to improve", in under 150 words.
Say "you". Be calm and specific, and never scold. Use only the figures given. The totals are already shown above your text.
Use no links, images, HTML, tables or emoji.`;

const adviceSchema = z
    .string()
    // PostgreSQL's text cannot hold a NUL.
    .overwrite(text => text.replaceAll('\0', ''))
    .trim()
    .min(1)
    .max(MAX_ADVICE_LENGTH);

const completionSchema = z.object({
    choices: z.tuple([z.object({ message: z.object({ content: adviceSchema }) })], z.unknown()),
});

/** Asks the chat-completions endpoint for its words on a week. Gives null if it has none in time. */
export function createCoach(config: Config, log: FastifyBaseLogger) {
    const endpoint = axios.create({
        headers: config.AI_KEY ? { Authorization: `Bearer ${config.AI_KEY}` } : {},
        maxContentLength: MAX_REPLY_BYTES,
        maxRedirects: 0,
    });

    return async (week: Week, stopping: AbortSignal) => {
        const messages = [
            { role: 'system', content: INSTRUCTIONS },
            { role: 'user', content: JSON.stringify(week) },
        ];
        const deadline = AbortSignal.timeout(config.AI_TIMEOUT_SECONDS * 1000);
        try {
            const signal = AbortSignal.any([stopping, deadline]);
            const { data } = await endpoint.post(config.AI_URL, { model: config.AI_MODEL, messages }, { signal });
            return check(completionSchema, data, faults => new Error(faults)).choices[0].message.content;
        } catch (error) {
            // A shutdown is not the endpoint's failure: the job goes back to the queue.
            stopping.throwIfAborted();
            log.error({ err: deadline.reason ?? error }, 'The AI endpoint gave no summary');
            return null;
        }
    };
}
