import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayStat, expectOutcome, MONDAY } from './support/client';
import { setUpWorld } from './support/world';

const world = setUpWorld();
const milestone = { id: 'streak3', kind: 'streak3', earnedAt: '2027-01-04T08:00:00Z' };

async function expectAllRefused(cases) {
    const phone = await world.server.signIn();
    for (const [route, payload, field] of cases) {
        await expectOutcome(phone.call(route, payload), '400 invalid_request', field);
    }
    assert.deepEqual((await phone.call('GET /me')).body, phone.account);
}

test('a selection or task text cannot be sent', () =>
    expectAllRefused([
        ['PUT /me', { selection: { opaqueToken: 'abc' } }, /selection/],
        ['PUT /me', { settings: { sites: ['example.com'] } }, /settings.*sites/],
        ['PUT /me', { settings: { timezone: 'example.com' } }, /settings\.timezone/],
        ['PUT /me', { milestones: [{ ...milestone, id: 'Draft report' }] }, /milestones\.0\.id/],
        ['PUT /stats/day', dayStat({ tasks: ['Draft report'] }), /tasks/],
        ['PUT /stats/day', dayStat({ modeMin: { ...dayStat().modeMin, 'com.example': 5 } }), /modeMin/],
        ['POST /summaries/generate', { weekStart: MONDAY, note: 'Draft report' }, /note/],
    ]));

test('a bad value is refused by its field’s name, and nothing changes', () =>
    expectAllRefused([
        ['POST /auth/signin', undefined, /email: Missing/],
        ['POST /auth/signin', { email: 'name@example' }, /email/],
        ['POST /auth/signin', { email: 'a@example.org, b@example.org' }, /email/],
        ['POST /auth/signin', { email: 'a\0b@example.org' }, /email/],
        ['POST /auth/signin', { email: 'a@example.org', code: '12345' }, /code/],
        ['POST /auth/refresh', { refreshToken: 7 }, /refreshToken/],
        ['GET /me?since=yesterday', undefined, /since/],
        ['PUT /me', { profile: { email: 'b@example.org' } }, /profile.*email/],
        ['PUT /me', { profile: { displayName: 'x'.repeat(61) } }, /displayName.*60/],
        ['PUT /me', { profile: { theme: 'dark' }, settings: { dailyGoalMin: 601 } }, /dailyGoalMin.*600/],
        ['PUT /me', { settings: { reminderTime: '24:00' } }, /reminderTime/],
        ['PUT /me', { milestones: [milestone, milestone] }, /milestones.*repeated/],
        ['PUT /me', { milestones: [{ ...milestone, id: 'streak7' }] }, /milestones\.0/],
        ['PUT /stats/day', dayStat({ date: '2027-02-29' }), /date/],
        ['PUT /stats/day', dayStat({ date: '0000-01-01' }), /date/],
        ['PUT /stats/day', dayStat({ focusMin: -1, tasksDone: 1.5 }), /focusMin.*tasksDone/],
        ['PUT /stats/day', dayStat({ updatedAt: `2027-01-04T12:00:00.${'0'.repeat(200)}Z` }), /updatedAt/],
        ['GET /summaries?before=1', undefined, /before/],
        ['POST /summaries/generate', { weekStart: '2027-01-05' }, /weekStart: Not a Monday/],
    ]));

test('an unreadable, oversized or misdirected request gets a refusal', async () => {
    const { call } = await world.server.signIn();
    await expectOutcome(call('PUT /me', '{"profile":'), '400 invalid_request', /JSON/);
    await expectOutcome(call('PUT /me', '[]'), '400 invalid_request', /expected object/);
    await expectOutcome(
        call('PUT /me', { profile: { displayName: 'x'.repeat(9000) } }),
        '413 invalid_request',
        /body is too large/,
    );
    await expectOutcome(call('GET /%zz'), '400 invalid_request');
    await expectOutcome(call('GET /dev/mail'), '404 not_found');
});
