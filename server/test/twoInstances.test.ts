import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { callerAt, expectOutcome, MONDAY, newAddress, phoneAt, tally, times, until } from './support/client';
import { says, setUpWorld } from './support/world';

const world = setUpWorld({ withServer: false });
const startPair = (settings?) => times(2, () => world.start(settings));

afterEach(async () => {
    await world.stopAll();
    await world.sql('truncate rate_limits');
});

test('two start together on an empty database and serve one user in turn', async () => {
    const [one, two] = await startPair();
    const email = newAddress();
    const signedIn = await expectOutcome(two.enterCode(email, await one.getCode(email)), '200');
    const phones = [one, two].map(({ url }) => phoneAt(url, signedIn));
    const uploads = await times(40, index => phones[index % 2].putDay({ focusMin: (index * 7) % 40 }));
    assert.deepEqual(tally(uploads), { 200: 40 });
    assert.equal((await phones[0].call('GET /me')).body.days[0].focusMin, 39);
    await phones[0].call('DELETE /me');
    await expectOutcome(phones[1].call('GET /me'), '401 account_deleted');
});

test('one generation a day holds under concurrent requests', async () => {
    const pair = await startPair();
    const phone = await pair[0].signIn();
    const weeks = [MONDAY, '2026-12-28', '2026-12-21'];
    await Promise.all(weeks.map(date => phone.putDay({ date })));
    const askEverywhere = () => times(18, index => phoneAt(pair[index % 2].url, phone).generate(weeks[index % 3]));

    let held;
    world.answerAi = response => (held = response);
    assert.deepEqual(tally(await askEverywhere()), { 202: 6, '429 daily_limit': 12 });
    says('Done.')(await until(() => held));
    await askEverywhere();
    await phone.settledSummary((await phone.summaries())[0].weekStart);
    assert.deepEqual(tally(await askEverywhere()), { '429 daily_limit': 18 });
    assert.equal(world.aiCalls.length, 1);
});

test('an address gets five codes an hour from both together', async () => {
    const pair = await startPair();
    const email = newAddress();
    const replies = await times(12, index => pair[index % 2].askForCode(index % 3 ? email : email.toUpperCase()));
    assert.deepEqual(tally(replies), { 202: 5, '429 rate_limited': 7 });
    assert.equal(world.mails.filter(({ to }) => to === email).length, 5);
    await expectOutcome(pair[0].askForCode(), '202');

    await world.sql('update rate_limits set expire = expire - 3600000');
    await expectOutcome(pair[0].askForCode(email), '202');
});

test('a caller’s sign-in calls are counted by both together, whatever it says of itself', async () => {
    const pair = await startPair({ SIGN_IN_CALLS_PER_HOUR: '4' });
    const replies = await times(10, index =>
        callerAt(pair[index % 2].url, { 'x-forwarded-for': `192.0.2.${index}` })('POST /auth/signin', {
            email: newAddress(),
        }),
    );
    assert.deepEqual(tally(replies), { 202: 4, '429 rate_limited': 6 });
    await expectOutcome(pair[0].enterCode(newAddress(), '123456'), '429 rate_limited');
});

test('behind a trusted proxy each caller, or IPv6 network, has its own count', async () => {
    const { url } = await world.start({ SIGN_IN_CALLS_PER_HOUR: '1', TRUSTED_PROXIES: '127.0.0.1' });
    for (const [caller, outcome] of [
        ['192.0.2.1', '202'],
        ['192.0.2.2', '202'],
        ['::ffff:192.0.2.1', '429 rate_limited'],
        ['2001:db8::1', '202'],
        ['2001:db8::2', '429 rate_limited'],
    ]) {
        await expectOutcome(
            callerAt(url, { 'x-forwarded-for': caller })('POST /auth/signin', { email: newAddress() }),
            outcome,
        );
    }
});
