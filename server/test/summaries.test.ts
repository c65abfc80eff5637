import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayStat, expectOutcome, MONDAY } from './support/client';
import { says, setUpWorld } from './support/world';

const world = setUpWorld();
const letADayPass = () => world.sql('update users set last_summary_date = last_summary_date - 1');

async function summarise(days = [{}], server = world.server) {
    const phone = await server.signIn();
    await Promise.all(days.map(phone.putDay));
    const pending = await expectOutcome(phone.generate(), '202');
    return { phone, pending, summary: await phone.settledSummary() };
}

test('a summary goes from pending to ready, with figures that are right whatever the model writes', async () => {
    world.answerAi = says('Your best day was\0 Friday.');
    const { pending, summary } = await summarise([
        { date: '2027-01-03', focusMin: 400 },
        { date: MONDAY, focusMin: 50 },
        { date: '2027-01-06', focusMin: 135, goalMet: true },
        { date: '2027-01-10', focusMin: 55, unlockMinUsed: 5 },
        { date: '2027-01-11', focusMin: 400 },
    ]);
    assert.deepEqual(pending, { weekStart: MONDAY, status: 'pending', markdown: '', generatedAt: null, inputHash: '' });
    assert.equal(summary.status, 'ready');
    assert.match(summary.inputHash, /^[0-9a-f]{64}$/);
    assert.deepEqual(summary.markdown.split(/\n+/), [
        '## Your week',
        '- **Best day:** Wednesday, 2 h 15 min',
        '- **Focus time:** 4 h',
        '- **Goal met:** 1 of 7 days',
        '- **Sessions completed:** 3 of 6',
        '- **Tasks done:** 9',
        '- **Unlock time used:** 5 min',
        'Your best day was Friday.',
    ]);
});

test('equal days share the title, and a week of Chill has no best day', async () => {
    const tied = await summarise([{}, { date: '2027-01-10' }]);
    assert.match(tied.summary.markdown, /Best days:\*\* Monday and Sunday, 50 min/);
    const chilled = await summarise([{ focusMin: 0 }]);
    assert.match(chilled.summary.markdown, /^## Your week\n\n- \*\*Focus time:\*\* 0 min/);
});

test('the AI call carries the model, the key and aggregates that tell no two users apart', async () => {
    await world.stopAll();
    world.server = await world.start({ AI_MODEL: 'some-model', AI_KEY: 'some-key' });
    await summarise();
    await summarise();
    const [first, second] = world.aiCalls;
    assert.deepEqual(first, second);
    assert.deepEqual([first.body.model, first.headers.authorization], ['some-model', 'Bearer some-key']);

    const week = JSON.parse(first.body.messages[1].content);
    assert.deepEqual(Object.keys(week), ['weekStart', 'days', 'bestFocusMin', 'bestDays', 'totals']);
    assert.deepEqual(week.days, [JSON.parse(JSON.stringify(dayStat({ weekday: 'Monday', updatedAt: undefined })))]);
});

test('a week with no session makes no call and no summary', async () => {
    const phone = await world.server.signIn();
    await phone.putDay({ focusMin: 0, sessionCount: 0, sessionsCompleted: 0 });
    await expectOutcome(phone.generate(), '422 not_enough_data');
    assert.deepEqual([world.aiCalls, await phone.summaries()], [[], []]);
});

test('a success uses up the day, for every week', async () => {
    const { phone, summary } = await summarise([{}, { date: '2026-12-28' }]);
    await expectOutcome(phone.generate(), '429 daily_limit');
    await expectOutcome(phone.generate('2026-12-28'), '429 daily_limit');

    await letADayPass();
    await phone.putDay({ focusMin: 59 });
    assert.deepEqual(await expectOutcome(phone.generate(), '202'), { ...summary, status: 'pending' });
    const again = await phone.settledSummary();
    assert.match(again.markdown, /59 min/);
    assert.notEqual(again.inputHash, summary.inputHash);
});

test('the day is the user’s own, and moving between zones gains no more', async () => {
    const phone = await world.server.signIn();
    await phone.putDay();
    // These zones are 26 hours apart, so their dates always differ.
    for (const [timezone, outcome] of [
        ['Etc/GMT+12', '202'],
        ['Pacific/Kiritimati', '202'],
        ['Etc/GMT+12', '429 daily_limit'],
        ['Future/Zone', '429 daily_limit'],
    ]) {
        await expectOutcome(phone.call('PUT /me', { settings: { timezone } }), '204');
        await expectOutcome(phone.generate(), outcome);
        await phone.settledSummary();
    }
});

for (const [fault, answer] of Object.entries({
    'an error': response => response.writeHead(500).end(),
    'a dropped connection': response => response.destroy(),
    'a web page': response => response.end('<html>'),
    'no choices': response => response.end('{"choices":[]}'),
    'blank text': says(' \n'),
    'endless text': says('word '.repeat(300_000)),
})) {
    test(`${fault} from the AI endpoint fails a Regenerate, keeps the text and allows a retry`, async () => {
        const { phone, summary } = await summarise();
        await letADayPass();
        world.answerAi = answer;
        await phone.generate();
        assert.deepEqual(await phone.settledSummary(), { ...summary, status: 'failed' });
        assert.equal(world.aiCalls.length, 2);

        world.answerAi = says('Second try.');
        await expectOutcome(phone.generate(), '202');
        assert.match((await phone.settledSummary()).markdown, /Second try/);
    });
}

test('summaries come newest first, twelve to a page', async () => {
    const phone = await world.server.signIn();
    await world.sql(
        `insert into summaries (user_id, week_start, status, job_id, requested_at)
         select $1, $2::date - 7 * ago, 'failed', gen_random_uuid(), now() from generate_series(0, 23) ago`,
        [phone.account.profile.id, MONDAY],
    );
    async function page(query) {
        const { summaries, hasMore } = (await phone.call(`GET /summaries${query}`)).body;
        return [summaries.length, summaries[0].weekStart, summaries.at(-1).weekStart, hasMore];
    }
    assert.deepEqual(await page(''), [12, MONDAY, '2026-10-19', true]);
    assert.deepEqual(await page('?before=2026-10-19'), [12, '2026-10-12', '2026-07-27', false]);
});
