import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { startBackend } from '../../dev/backend';
import { callerAt, dayStat, expectOutcome, phoneAt, visitorAt } from './support/client';
import { linkToDatabase } from './support/link';
import { setUpWorld } from './support/world';

const world = setUpWorld({ withServer: false });
const printed = mock.method(console, 'log', () => {}).mock;
const lastLine = () => printed.calls.at(-1).arguments[0];

async function start(context, databaseUrl?) {
    const backend = await startBackend({ host: '127.0.0.1', port: 0, databaseUrl });
    context.after(backend.close);
    const latestMail = async email => (await callerAt(backend.url)(`GET /dev/mail?to=${email}`)).body[0];
    return { ...backend, ...visitorAt(backend.url, latestMail) };
}

for (const [form, databaseUrl] of [
    ['in-memory stand-in', () => undefined],
    ['real server', () => world.settings.DATABASE_URL],
]) {
    test(`the ${form} answers a whole journey with replies that fit the schemas`, async context => {
        const backend = await start(context, databaseUrl());
        assert.match(lastLine(), new RegExp(form));
        const phone = await backend.signIn();
        assert.match(lastLine(), /\d{6}/);

        await expectOutcome(backend.call('GET /health'), '200');
        await expectOutcome(backend.enterCode(phone.email, '000000'), '400 wrong_code');
        await expectOutcome(backend.call('GET /me'), '401 unauthorized');
        await expectOutcome(phone.refresh(), '200');
        await expectOutcome(phone.call('PUT /me', { profile: { displayName: 'Ada' } }), '204');
        await expectOutcome(phone.putDay(), '200');
        const { profile, days } = await expectOutcome(phone.call('GET /me'), '200');
        assert.deepEqual([profile.displayName, days], ['Ada', [dayStat()]]);
        assert.equal((await expectOutcome(phone.generate(), '202')).status, 'pending');
        assert.equal((await phone.settledSummary()).status, 'ready');
        await expectOutcome(phone.call('DELETE /me'), '204');
        await expectOutcome(phone.call('GET /me'), '401 account_deleted');
        await expectOutcome(phone.call('POST /auth/signout', { refreshToken: phone.refreshToken }), '204');
    });

    test(`the ${form} honours the tokens of an earlier run`, async context => {
        const phone = await (await start(context, databaseUrl())).signIn();
        const next = await start(context, databaseUrl());
        const { profile } = await expectOutcome(phoneAt(next.url, phone).call('GET /me'), '200');
        assert.equal(profile.id, phone.account.profile.id);
    });
}

test('the dev routes steer one user’s summaries and nobody else’s', async context => {
    const backend = await start(context, world.settings.DATABASE_URL);
    const [steered, other] = [await backend.signIn(), await backend.signIn()];
    const steer = behaviour => expectOutcome(backend.call('POST /dev/ai', { focusMin: 77, behaviour }), '204');
    await steered.putDay({ focusMin: 77 });
    await other.putDay();

    await steer('hold');
    await steered.generate();
    await other.generate();
    assert.equal((await other.settledSummary()).status, 'ready');
    assert.equal((await steered.summaries())[0].status, 'pending');
    await steer('fail');
    assert.equal((await steered.settledSummary()).status, 'failed');
    await steer('answer');
    await steered.generate();
    assert.equal((await steered.settledSummary()).status, 'ready');

    await backend.call('POST /dev/next-day', { email: steered.email });
    await expectOutcome(other.generate(), '429 daily_limit');
    await expectOutcome(steered.generate(), '202');
    assert.equal((await steered.settledSummary()).status, 'ready');
});

test('a database that does not answer is one clear error', async context => {
    const link = await linkToDatabase(world.settings.DATABASE_URL);
    link.cut();
    await assert.rejects(start(context, link.url), { message: /^Cannot use the PostgreSQL at DATABASE_URL: .+$/ });
});
