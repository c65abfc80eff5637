import { fetchEarlierSummaries, requestSummary, updateSummaries } from '../src/store/effects/summaries';
import { selectSummaries } from '../src/store/selectors';
import { readyApp } from './support/app';
import { daysUpTo, refusal } from './support/server';

const WEEK = '2026-03-09';
const GENERATE = 'post /summaries/generate';

const summaries = app => selectSummaries(app.state());
const timesAsked = app => app.server.requests.filter(({ route }) => route === GENERATE).length;
const written = weekStart => ({ weekStart, status: 'ready', markdown: 'First text', generatedAt: null, inputHash: '' });

async function sundayNightWithSession({ online = true } = {}) {
    const app = await readyApp({ at: '2026-03-15T22:30+01:00' });
    app.server.online = online;
    await app.complete(30);
    return app;
}

async function settleOnServer(app, changes) {
    Object.assign(app.server.user().summaries[WEEK], changes);
    await app.during(() => jest.advanceTimersByTime(5000));
}

async function mondayWithSummary() {
    const app = await sundayNightWithSession();
    await app.reopenAfter(600);
    await settleOnServer(app, written(WEEK));
    return app;
}

describe('last week’s summary', () => {
    test('is asked for once, from Monday on, and goes from pending to ready', async () => {
        const app = await sundayNightWithSession();
        await app.reopenAfter(59);
        expect(summaries(app)).toEqual([]);
        await app.reopenAfter(1);
        expect(summaries(app)).toMatchObject([{ weekStart: WEEK, status: 'pending' }]);
        await settleOnServer(app, written(WEEK));
        expect(summaries(app)).toEqual([written(WEEK)]);
        await app.launch();
        await app.run(updateSummaries());
        expect(timesAsked(app)).toBe(1);
    });

    test('is not asked for after a week without a session', async () => {
        const app = await readyApp();
        await app.run(updateSummaries());
        expect([timesAsked(app), summaries(app)]).toEqual([0, []]);
    });

    test('is asked for only after the waiting days have gone', async () => {
        const app = await sundayNightWithSession({ online: false });
        Object.assign(app.server, { online: true, canned: { 'put /stats/day': refusal(503, 'unavailable') } });
        await app.reopenAfter(600);
        expect(timesAsked(app)).toBe(0);
        app.server.canned = {};
        const calls = await app.during(app.launch);
        expect(calls.filter(name => /stats|generate/.test(name))).toEqual(['put /stats/day', GENERATE]);
    });

    test('waits for a session that began on Sunday and still runs', async () => {
        const app = await sundayNightWithSession();
        await app.start('lockin', 120);
        await app.pass(61);
        expect(timesAsked(app)).toBe(0);
        await app.pass(59);
        await app.run(updateSummaries());
        expect([timesAsked(app), app.server.user().days['2026-03-15'].focusMin]).toEqual([1, 90]);
    });

    test.each([
        ['the next launch', app => app.launch()],
        ['Retry', app => app.run(requestSummary(WEEK))],
    ])('fails offline without a toast, and is tried again by %s', async (_, retry) => {
        const app = await sundayNightWithSession({ online: false });
        await app.reopenAfter(600);
        expect([summaries(app)[0].status, app.toasts]).toEqual(['failed', []]);
        app.server.online = true;
        await retry(app);
        expect(summaries(app)).toMatchObject([{ status: 'pending' }]);
    });

    test('that failed on the server is tried again at launch, not whenever Progress opens', async () => {
        const app = await sundayNightWithSession();
        await app.reopenAfter(600);
        await settleOnServer(app, { status: 'failed' });
        await app.run(updateSummaries());
        expect([summaries(app)[0].status, timesAsked(app)]).toEqual(['failed', 1]);
        await app.launch();
        expect(timesAsked(app)).toBe(2);
    });

    test('does not stay pending when the connection goes, and is found again without a second request', async () => {
        const app = await sundayNightWithSession();
        await app.reopenAfter(600);
        app.server.online = false;
        await settleOnServer(app, written(WEEK));
        expect(summaries(app)[0].status).toBe('failed');
        app.server.online = true;
        await app.launch();
        expect([summaries(app)[0].status, timesAsked(app)]).toEqual(['ready', 1]);
    });

    test('can be read offline', async () => {
        const app = await mondayWithSummary();
        app.server.online = false;
        await app.launch();
        expect(summaries(app)).toEqual([written(WEEK)]);
    });
});

describe('Regenerate', () => {
    test('keeps the earlier text when it fails', async () => {
        const app = await mondayWithSummary();
        app.server.online = false;
        await app.run(requestSummary(WEEK));
        expect(summaries(app)).toMatchObject([{ status: 'failed', markdown: 'First text' }]);
        expect(app.toasts).toEqual([expect.stringContaining('connection')]);
    });

    test('past the day’s one says so, and leaves the summary ready', async () => {
        const app = await mondayWithSummary();
        app.server.canned[GENERATE] = refusal(429, 'daily_limit');
        await app.run(requestSummary(WEEK));
        expect([summaries(app), app.toasts]).toEqual([[written(WEEK)], [expect.stringContaining('tomorrow')]]);
    });
});

test('summaries from the server come a page at a time, newest first, and only the first page is stored', async () => {
    const app = await readyApp();
    const mondays = daysUpTo('2026-03-02', 134).flatMap(({ date }, index) => (index % 7 === 0 ? date : []));
    app.server.user().summaries = Object.fromEntries(mondays.map(monday => [monday, written(monday)]));
    await app.launch();
    expect([summaries(app).length, app.state().status.earlierSummaries.hasMore]).toEqual([12, true]);
    await app.run(fetchEarlierSummaries());
    expect(summaries(app)).toEqual(mondays.reverse().map(written));
    expect([app.state().account.summaries.length, app.state().status.earlierSummaries.hasMore]).toEqual([12, false]);
});
