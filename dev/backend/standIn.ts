import { randomInt } from 'node:crypto';
import Fastify, { type FastifyRequest } from 'fastify';
import * as api from '../../common/api';
import { DEFAULT_GOAL_MIN, DEFAULT_REMINDER_TIME } from '../../common/limits';
import type { Mail } from './inbox';

const WRITING_MS = 1500;
const MARKDOWN = `## Strongest days

This is a sample summary. Set DATABASE_URL to get one from your own week.

## Areas to improve

- Plan one short session for your quietest day.`;

interface Kept {
    account: api.Account;
    summaries: Map<string, api.WeeklySummary>;
}

const refusal = (status: number, code: api.Refusal['code']) => Object.assign(new Error(code), { status, reason: code });

// The id and both tokens spell the address, so a phone stays signed in when the stand-in restarts.
const idOf = (email: string) => Buffer.from(email).toString('hex');
const tokensOf = ({ profile }: api.Account) => ({ accessToken: profile.id, refreshToken: profile.id });

const newAccount = (email: string): api.Account => ({
    profile: {
        id: idOf(email),
        authSubject: idOf(email),
        email,
        displayName: '',
        createdAt: new Date().toISOString(),
        theme: 'system',
        notificationsOn: true,
    },
    settings: {
        dailyGoalMin: DEFAULT_GOAL_MIN,
        reminderTime: DEFAULT_REMINDER_TIME,
        screenTimeAuth: 'notDetermined',
        timezone: 'UTC',
    },
    streak: { current: 0, best: 0, lastMetDate: null },
    milestones: [],
    days: [],
});

/** The API's routes with canned answers, and just enough memory to try the app. */
export function createStandIn(deliver: (mail: Mail) => void) {
    const app = Fastify({ forceCloseConnections: true });
    const codes = new Map<string, string>();
    const users = new Map<string, Kept>();
    const deleted = new Set<string>();

    function holderOf(token = '') {
        const email = Buffer.from(token, 'hex').toString();
        if (!email.includes('@') || idOf(email) !== token || deleted.has(email)) {
            throw refusal(401, deleted.has(email) ? 'account_deleted' : 'unauthorized');
        }
        const kept: Kept = users.get(email) ?? { account: newAccount(email), summaries: new Map() };
        users.set(email, kept);
        return kept;
    }
    const callerOf = (request: FastifyRequest) => holderOf(request.headers.authorization?.replace('Bearer ', ''));

    app.setErrorHandler<Partial<ReturnType<typeof refusal>>>(({ status = 400, reason, message }, _request, reply) =>
        reply.code(status).send({ code: reason ?? 'invalid_request', message }),
    );

    app.get('/health', () => ({ status: 'ok' }));

    app.post('/auth/signin', (request, reply) => {
        const { email, code } = api.signInRequestSchema.parse(request.body);
        if (code === undefined) {
            const sent = String(randomInt(100_000, 1_000_000));
            codes.set(email, sent);
            deliver({ to: email, subject: `${sent} is your sign-in code`, text: `Your sign-in code is ${sent}.` });
            return reply.code(202).send({});
        }
        if (code !== codes.get(email)) {
            throw refusal(400, 'wrong_code');
        }
        codes.delete(email);
        deleted.delete(email);
        const { account } = holderOf(idOf(email));
        return { ...tokensOf(account), account };
    });
    app.post('/auth/refresh', ({ body }) =>
        tokensOf(holderOf(api.refreshRequestSchema.parse(body).refreshToken).account),
    );
    app.post('/auth/signout', (_request, reply) => reply.code(204).send());

    app.get('/me', request => {
        const { account } = callerOf(request);
        const { since = '' } = api.accountQuerySchema.parse(request.query);
        return { ...account, days: account.days.filter(day => day.date >= since) };
    });
    app.put('/me', (request, reply) => {
        const { account } = callerOf(request);
        const { profile, settings, ...progress } = api.accountChangesSchema.parse(request.body);
        Object.assign(account.profile, profile);
        Object.assign(account.settings, settings);
        Object.assign(account, progress);
        return reply.code(204).send();
    });
    app.delete('/me', (request, reply) => {
        const { email } = callerOf(request).account.profile;
        users.delete(email);
        deleted.add(email);
        return reply.code(204).send();
    });
    app.put('/stats/day', request => {
        const { account } = callerOf(request);
        const day = api.dayStatSchema.parse(request.body);
        account.days = [...account.days.filter(({ date }) => date !== day.date), day];
        return day;
    });

    app.get('/summaries', request => ({
        summaries: [...callerOf(request).summaries.values()].sort((a, b) => b.weekStart.localeCompare(a.weekStart)),
        hasMore: false,
    }));
    app.post('/summaries/generate', (request, reply) => {
        const { summaries } = callerOf(request);
        const { weekStart } = api.generateRequestSchema.parse(request.body);
        const earlier = summaries.get(weekStart) ?? { weekStart, markdown: '', generatedAt: null, inputHash: '' };
        summaries.set(weekStart, { ...earlier, status: 'pending' });
        setTimeout(() => {
            const generatedAt = new Date().toISOString();
            summaries.set(weekStart, { ...earlier, status: 'ready', markdown: MARKDOWN, generatedAt });
        }, WRITING_MS).unref();
        return reply.code(202).send(summaries.get(weekStart));
    });

    return app;
}
