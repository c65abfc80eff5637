import { randomInt } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import * as api from '../../common/api';
import { FIRST_PROFILE, FIRST_SETTINGS } from '../../common/defaults';
import { createHttpApp } from '../../server/src/http/app';
import { accept, Refused } from '../../server/src/http/refused';
import { localDate } from '../../server/src/summaries/localDate';
import { readAccounts, writeAccounts } from './accountsFile';
import type { Mail } from './inbox';

const WRITING_MS = 1500;
const MARKDOWN = `## Strongest days

This is a sample summary. Set DATABASE_URL to get one from your own week.

## Areas to improve

- Plan one short session for your quietest day.`;

interface Kept {
    account: api.Account;
    summaries: Map<string, api.WeeklySummary>;
    lastSummaryDate?: string;
}

// The id and both tokens spell the address, so a phone stays signed in when the stand-in restarts.
const idOf = (email: string) => Buffer.from(email).toString('hex');
const tokensOf = ({ profile }: api.Account) => ({ accessToken: profile.id, refreshToken: profile.id });

const newAccount = (email: string): api.Account => ({
    profile: {
        ...FIRST_PROFILE,
        id: idOf(email),
        authSubject: idOf(email),
        email,
        createdAt: new Date().toISOString(),
    },
    settings: { ...FIRST_SETTINGS },
    streak: { current: 0, best: 0, lastMetDate: null },
    milestones: [],
    days: [],
});

/** The API's routes with canned answers, and just enough memory to try the app. */
export function createStandIn(deliver: (mail: Mail) => void, accountsFile?: string) {
    const app = createHttpApp({ LOG_LEVEL: 'warn' });
    const codes = new Map<string, string>();
    const users = new Map<string, Kept>();
    const deleted = new Set<string>();

    // After a restart, a blank account would reset the phone's goal and theme.
    if (accountsFile) {
        for (const account of readAccounts(accountsFile)) {
            users.set(account.profile.email, { account, summaries: new Map() });
        }
        const accounts = () => [...users.values()].map(kept => kept.account);
        app.addHook('onSend', async () => writeAccounts(accountsFile, accounts()));
    }

    function holderOf(token = '') {
        const email = Buffer.from(token, 'hex').toString();
        if (!email.includes('@') || idOf(email) !== token || deleted.has(email)) {
            throw new Refused(deleted.has(email) ? 'account_deleted' : 'unauthorized');
        }
        const kept: Kept = users.get(email) ?? { account: newAccount(email), summaries: new Map() };
        users.set(email, kept);
        return kept;
    }
    const callerOf = (request: FastifyRequest) => holderOf(request.headers.authorization?.replace('Bearer ', ''));

    app.get('/health', () => ({ status: 'ok' }));

    app.post('/auth/signin', (request, reply) => {
        const { email, code } = accept(api.signInRequestSchema, request.body);
        if (code === undefined) {
            const sent = String(randomInt(100_000, 1_000_000));
            codes.set(email, sent);
            deliver({ to: email, subject: `${sent} is your sign-in code`, text: `Your sign-in code is ${sent}.` });
            return reply.code(202).send({});
        }
        if (code !== codes.get(email)) {
            throw new Refused('wrong_code');
        }
        codes.delete(email);
        deleted.delete(email);
        const { account } = holderOf(idOf(email));
        return { ...tokensOf(account), account };
    });
    app.post('/auth/refresh', ({ body }) =>
        tokensOf(holderOf(accept(api.refreshRequestSchema, body).refreshToken).account),
    );
    app.post('/auth/signout', (_request, reply) => reply.code(204).send());

    app.get('/me', request => {
        const { account } = callerOf(request);
        const { since = '' } = accept(api.accountQuerySchema, request.query);
        return { ...account, days: account.days.filter(day => day.date >= since) };
    });
    app.put('/me', (request, reply) => {
        const { account } = callerOf(request);
        const { profile, settings, ...progress } = accept(api.accountChangesSchema, request.body);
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
        const day = accept(api.dayStatSchema, request.body);
        account.days = [...account.days.filter(({ date }) => date !== day.date), day];
        return day;
    });

    app.get('/summaries', request => ({
        summaries: [...callerOf(request).summaries.values()].sort((a, b) => b.weekStart.localeCompare(a.weekStart)),
        hasMore: false,
    }));
    app.post('/summaries/generate', (request, reply) => {
        const caller = callerOf(request);
        const { account, summaries } = caller;
        const { weekStart } = accept(api.generateRequestSchema, request.body);
        const today = localDate(account.settings.timezone);
        if (caller.lastSummaryDate === today) {
            throw new Refused('daily_limit');
        }
        caller.lastSummaryDate = today;
        const earlier = summaries.get(weekStart) ?? { weekStart, markdown: '', generatedAt: null, inputHash: '' };
        summaries.set(weekStart, { ...earlier, status: 'pending' });
        setTimeout(() => {
            const generatedAt = new Date().toISOString();
            summaries.set(weekStart, { ...earlier, status: 'ready', markdown: MARKDOWN, generatedAt });
        }, WRITING_MS).unref();
        return reply.code(202).send(summaries.get(weekStart));
    });
    app.post('/dev/next-day', (request, reply) => {
        delete holderOf(idOf(accept(api.signInRequestSchema, request.body).email)).lastSummaryDate;
        return reply.code(204).send();
    });

    return { app, close: () => app.close() };
}
