import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayStat, expectOutcome, times } from './support/client';
import { setUpWorld } from './support/world';

const world = setUpWorld();
const milestone = (kind, day) => ({ id: kind, kind, earnedAt: `2027-01-0${day}T08:00:00.000Z` });
const accountOf = async phone => (await phone.call('GET /me')).body;

const CHANGES = {
    profile: { displayName: "Zoë O'Neil; <b>", theme: 'dark', notificationsOn: false },
    settings: { dailyGoalMin: 45, reminderTime: '07:30', screenTimeAuth: 'approved', timezone: 'Europe/Berlin' },
    streak: { current: 3, best: 5, lastMetDate: '2027-01-04' },
    milestones: [milestone('streak3', 4)],
};

async function fill(phone) {
    await expectOutcome(phone.call('PUT /me', CHANGES), '204');
    await phone.putDay();
    await phone.generate();
    return phone.settledSummary();
}

test('a new phone gets everything back', async () => {
    const old = await world.server.signIn();
    const summary = await fill(old);
    const phone = await world.server.signIn(old.email);
    const expected = { ...CHANGES, profile: { ...old.account.profile, ...CHANGES.profile }, days: [dayStat()] };
    assert.deepEqual(phone.account, expected);
    assert.deepEqual(await accountOf(phone), expected);
    assert.deepEqual(await phone.summaries(), [summary]);
});

test('a change leaves what it does not name, and a pasted name is cleaned', async () => {
    const phone = await world.server.signIn();
    await expectOutcome(phone.call('PUT /me', {}), '204');
    await phone.call('PUT /me', { profile: { displayName: ' Ada\t\0Byron\n' }, settings: {}, milestones: [] });
    assert.deepEqual(await accountOf(phone), {
        ...phone.account,
        profile: { ...phone.account.profile, displayName: 'Ada Byron' },
    });
});

test('a stale phone takes back no milestone and no best streak', async () => {
    const phone = await world.server.signIn();
    await phone.call('PUT /me', {
        ...CHANGES,
        milestones: [milestone('streak3', 2), milestone('hours10', 5), milestone('streak7', 6)],
    });
    await phone.call('PUT /me', {
        streak: { current: 1, best: 1, lastMetDate: null },
        milestones: [milestone('streak3', 9), milestone('hours10', 3)],
    });
    const { streak, milestones } = await accountOf(phone);
    assert.equal(streak.best, 5);
    assert.deepEqual(milestones, [milestone('streak3', 2), milestone('hours10', 3), milestone('streak7', 6)]);
});

test('the day with more focus minutes wins, and the newer on a tie', async () => {
    const phone = await world.server.signIn();
    const version = (focusMin, hour) =>
        dayStat({ focusMin, tasksDone: hour, updatedAt: `2027-01-04T${hour}:00:00.000Z` });
    for (const [sent, winner] of [
        [version(50, 12), version(50, 12)],
        [version(50, 12), version(50, 12)],
        [version(49, 20), version(50, 12)],
        [version(50, 11), version(50, 12)],
        [version(50, 13), version(50, 13)],
        [version(51, 10), version(51, 10)],
    ]) {
        assert.deepEqual((await phone.putDay(sent)).body, winner);
        assert.deepEqual((await accountOf(phone)).days, [winner]);
    }
});

test('days come in order, from `since` on, however far ahead they lie', async () => {
    const phone = await world.server.signIn();
    await Promise.all(['2099-12-31', '2027-01-03', '2027-01-04'].map(date => phone.putDay({ date })));
    const { body } = await phone.call('GET /me?since=2027-01-04');
    assert.deepEqual(
        body.days.map(day => day.date),
        ['2027-01-04', '2099-12-31'],
    );
});

test('no route shows or changes another user’s rows', async () => {
    const owner = await world.server.signIn();
    const summary = await fill(owner);
    const account = await accountOf(owner);

    const other = await world.server.signIn();
    const { days, milestones, streak } = await accountOf(other);
    assert.deepEqual([days, milestones, streak.best, await other.summaries()], [[], [], 0, []]);
    await expectOutcome(other.generate(), '422 not_enough_data');
    await expectOutcome(other.call(`GET /me?userId=${account.profile.id}`), '400 invalid_request');
    await expectOutcome(other.putDay({ userId: account.profile.id }), '400 invalid_request');
    assert.equal((await other.putDay({ focusMin: 2 })).body.focusMin, 2);
    assert.equal((await other.putDay({ focusMin: 1 })).body.focusMin, 2);
    await other.putDay({ focusMin: 500 });
    await other.call('PUT /me', { profile: { displayName: 'Other' }, milestones: [milestone('streak3', 1)] });
    await expectOutcome(other.generate(), '202');
    await other.settledSummary();
    await other.call('DELETE /me');

    assert.deepEqual([await accountOf(owner), await owner.summaries()], [account, [summary]]);
});

test('deletion leaves no row or job, and ends every token at once', async () => {
    // The caller's own count of sign-in calls stays, so only the counters' keys are compared.
    const rows = async () =>
        (await world.dump())
            .filter(row => !row.startsWith('pgboss.version'))
            .map(row => row.replace(/(rate_limits [^,]*).*/, '$1'));
    await world.server.askForCode();
    const before = await rows();
    const phone = await world.server.signIn();
    const second = await world.server.signIn(phone.email);
    await phone.call('PUT /me', CHANGES);
    await world.server.askForCode(phone.email);
    const finish = await world.holdSummary(phone);

    await expectOutcome(phone.call('DELETE /me'), '204');
    assert.deepEqual(await rows(), before);
    finish();
    await expectOutcome(phone.call('DELETE /me'), '401 account_deleted');
    await expectOutcome(second.putDay(), '401 account_deleted');
    await expectOutcome(second.refresh(), '401 unauthorized');
    assert.deepEqual(await rows(), before);
});

test('an address starts afresh after deletion, out of its old tokens’ reach', async () => {
    const old = await world.server.signIn();
    await fill(old);
    await old.call('DELETE /me');
    const { account } = await world.server.signIn(old.email);
    assert.notEqual(account.profile.id, old.account.profile.id);
    assert.deepEqual(account.days, []);
    await expectOutcome(old.call('GET /me'), '401 account_deleted');
});

test('uploads that race a deletion leave nothing behind', async () => {
    const phone = await world.server.signIn();
    await times(18, index =>
        index === 3 ? expectOutcome(phone.call('DELETE /me'), '204') : phone.putDay({ date: `2027-01-${10 + index}` }),
    );
    assert.doesNotMatch((await world.dump()).join(), new RegExp(phone.account.profile.id));
});
