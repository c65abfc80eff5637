import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import * as api from '../../../common/api';

const REPLY_SCHEMAS = {
    'POST /auth/signin 200': api.signedInSchema,
    'POST /auth/refresh 200': api.tokensSchema,
    'GET /me 200': api.accountSchema,
    'PUT /stats/day 200': api.dayStatSchema,
    'GET /summaries 200': api.summariesPageSchema,
    'POST /summaries/generate 202': api.weeklySummarySchema,
};

export const MONDAY = '2027-01-04';

export const dayStat = (changes = {}) => ({
    date: MONDAY,
    focusMin: 50,
    goalMin: 120,
    goalMet: false,
    sessionCount: 2,
    sessionsCompleted: 1,
    tasksDone: 3,
    unlockMinUsed: 0,
    modeMin: { chill: 10, focus: 25, lockin: 25, sweat: 0 },
    updatedAt: '2027-01-04T12:00:00.000Z',
    ...changes,
});

export const times = (count, task) => Promise.all(Array.from({ length: count }, (_, index) => task(index)));

export const tally = replies =>
    replies.reduce((counts, { outcome }) => ({ ...counts, [outcome]: (counts[outcome] ?? 0) + 1 }), {});

export async function until(probe) {
    for (let tries = 0; tries < 600; tries++) {
        const found = await probe();
        if (found) {
            return found;
        }
        await sleep(50);
    }
    assert.fail(`It never came to pass: ${probe}`);
}

/** Calls a route such as 'GET /me', and holds every reply against the shared schemas. */
export const callerAt =
    (url, headers = {}) =>
    async (route, payload?) => {
        const [method, path] = route.split(' ');
        const response = await fetch(url + path, {
            method,
            headers: { ...(payload && { 'content-type': 'application/json' }), ...headers },
            body: typeof payload === 'string' ? payload : JSON.stringify(payload),
        });
        const { ok, status } = response;
        const body = status === 204 ? null : await response.json();
        (ok ? REPLY_SCHEMAS[`${route.split('?')[0]} ${status}`] : api.refusalSchema)?.parse(body);
        return { outcome: ok ? `${status}` : `${status} ${body.code}`, body };
    };

export function phoneAt(url, signedIn) {
    const call = callerAt(url, { authorization: `Bearer ${signedIn.accessToken}` });
    const summaries = async () => (await call('GET /summaries')).body.summaries;
    return {
        ...signedIn,
        call,
        summaries,
        putDay: (changes?) => call('PUT /stats/day', dayStat(changes)),
        generate: (weekStart = MONDAY) => call('POST /summaries/generate', { weekStart }),
        refresh: (refreshToken = signedIn.refreshToken) => call('POST /auth/refresh', { refreshToken }),
        settledSummary: (week = MONDAY) =>
            until(async () => (await summaries()).find(one => one.weekStart === week && one.status !== 'pending')),
    };
}

export async function expectOutcome(reply, outcome, message?) {
    const { outcome: actual, body } = await reply;
    assert.equal(actual, outcome);
    if (message) {
        assert.match(body.message, message);
    }
    return body;
}

let addressCount = 0;
export const newAddress = () => `user${++addressCount}@example.org`;

/** Someone not yet signed in, who reads their mail through `latestMail`. */
export function visitorAt(url, latestMail) {
    const call = callerAt(url);
    const askForCode = (email = newAddress()) => call('POST /auth/signin', { email });
    const enterCode = (email, code) => call('POST /auth/signin', { email, code });
    async function getCode(email) {
        await expectOutcome(askForCode(email), '202');
        return (await latestMail(email)).text.match(/\d{6}/)[0];
    }
    const signIn = async (email = newAddress()) =>
        phoneAt(url, { email, ...(await expectOutcome(enterCode(email, await getCode(email)), '200')) });
    return { call, askForCode, enterCode, getCode, signIn };
}
