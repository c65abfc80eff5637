import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { createAccessTokens } from '../src/auth/accessTokens';
import { createDigest } from '../src/auth/digest';
import { expectOutcome, newAddress, phoneAt, tally, times } from './support/client';
import { setUpWorld } from './support/world';

const world = setUpWorld();
const otherThan = code => (code === '000000' ? '000001' : '000000');
const readAccountWith = accessToken => phoneAt(world.server.url, { accessToken }).call('GET /me');

test('an address and a code work as people paste them', async () => {
    const first = await world.server.signIn('name@example.org');
    await world.server.askForCode(' Name@Example.org ');
    const { to, text } = world.mails.at(-1);
    const [, head, tail] = text.match(/(\d{3})(\d{3})/);
    const { account } = await expectOutcome(world.server.enterCode('NAME@example.org\n', ` ${head} ${tail} `), '200');
    assert.equal(to, 'name@example.org');
    assert.deepEqual(account, first.account);
});

test('replies are the same with and without an account', async () => {
    const { email: known } = await world.server.signIn();
    const repliesFor = async email => [
        await world.server.enterCode(email, '123456'),
        await world.server.askForCode(email),
        await world.server.enterCode(email, otherThan(await world.server.getCode(email))),
    ];
    assert.deepEqual(await repliesFor(known), await repliesFor(newAddress()));
});

test('codes differ, and each works only for its own address', async () => {
    const emails = await times(4, newAddress);
    const codes = await Promise.all(emails.map(world.server.getCode));
    const anothers = codes.find(code => code !== codes[0]);
    await expectOutcome(world.server.enterCode(emails[0], anothers), '400 wrong_code');
});

test('a code works once, also when sent many times at once', async () => {
    const email = newAddress();
    const code = await world.server.getCode(email);
    assert.deepEqual(tally(await times(4, () => world.server.enterCode(email, code))), { 200: 1, '400 wrong_code': 3 });
});

for (const [wrongTries, outcome] of [
    [4, '200'],
    [5, '400 wrong_code'],
]) {
    test(`after ${wrongTries} wrong tries the right code gets ${outcome}`, async () => {
        const email = newAddress();
        const code = await world.server.getCode(email);
        await times(wrongTries, () => world.server.enterCode(email, otherThan(code)));
        await expectOutcome(world.server.enterCode(email, code), outcome);
    });
}

for (const [age, outcome] of [
    ['9 minutes', '200'],
    ['10 minutes', '400 wrong_code'],
]) {
    test(`after ${age} the right code gets ${outcome}`, async () => {
        const email = newAddress();
        const code = await world.server.getCode(email);
        await world.sql('update sign_in_codes set expires_at = expires_at - $1::interval', [age]);
        await expectOutcome(world.server.enterCode(email, code), outcome);
    });
}

test('the database holds no code, no token and no address without an account', async () => {
    const phone = await world.server.signIn();
    const code = await world.server.getCode('stranger@example.org');
    const stored = (await world.dump()).join('\n');
    assert.doesNotMatch(
        stored,
        new RegExp(`[(,]${code}[,)]|stranger|127\\.0\\.0\\.1|${phone.refreshToken.split('.')[1]}`),
    );
});

test('refresh tokens rotate, and a lost reply can be asked for again', async () => {
    const phone = await world.server.signIn();
    const lost = await expectOutcome(phone.refresh(), '200');
    const repeats = await times(5, () => expectOutcome(phone.refresh(), '200'));
    assert.notEqual(lost.refreshToken, phone.refreshToken);
    assert.deepEqual(new Set(repeats.map(tokens => tokens.refreshToken)), new Set([lost.refreshToken]));
    await expectOutcome(readAccountWith(repeats[0].accessToken), '200');
    await expectOutcome(phone.refresh(repeats[0].refreshToken), '200');
});

test('a refresh token whose successor was used ends the login', async () => {
    const phone = await world.server.signIn();
    const second = await expectOutcome(phone.refresh(), '200');
    const third = await expectOutcome(phone.refresh(second.refreshToken), '200');
    await expectOutcome(phone.refresh(), '401 unauthorized');
    await expectOutcome(phone.refresh(third.refreshToken), '401 unauthorized');
});

test('an unknown or long unused refresh token is refused', async () => {
    const phone = await world.server.signIn();
    await expectOutcome(phone.refresh('nonsense'), '401 unauthorized');
    await world.sql(`update logins set expires_at = expires_at - interval '181 days'`);
    await expectOutcome(phone.refresh(), '401 unauthorized');
});

test('signing out ends both tokens of that phone and leaves other phones alone', async () => {
    const phone = await world.server.signIn();
    const other = await world.server.signIn(phone.email);
    const signOut = () => world.server.call('POST /auth/signout', { refreshToken: phone.refreshToken });
    assert.deepEqual(tally(await times(2, signOut)), { 204: 2 });
    await expectOutcome(phone.call('GET /me'), '401 unauthorized');
    await expectOutcome(phone.refresh(), '401 unauthorized');
    await expectOutcome(other.refresh(), '200');
});

test('an access token lasts 15 minutes, and later still tells of a deleted account', async context => {
    const phone = await world.server.signIn();
    const { sign } = await createAccessTokens(createDigest(world.settings.TOKEN_SECRET));
    async function issued(minutesAgo) {
        context.mock.timers.enable({ apis: ['Date'], now: Date.now() - minutesAgo * 60_000 });
        return sign(decodeJwt(phone.accessToken)).finally(() => context.mock.timers.reset());
    }
    await expectOutcome(readAccountWith(await issued(14)), '200');
    await expectOutcome(readAccountWith(await issued(16)), '401 unauthorized');
    await phone.call('DELETE /me');
    await expectOutcome(readAccountWith(await issued(16)), '401 account_deleted');
});

test('a token that this server did not sign is refused', async () => {
    const claims = decodeJwt((await world.server.signIn()).accessToken);
    const elsewhere = await createAccessTokens(createDigest('the secret of another server'));
    for (const token of [await elsewhere.sign(claims), new UnsecuredJWT(claims).encode(), 'nonsense']) {
        await expectOutcome(readAccountWith(token), '401 unauthorized');
    }
});

test('every route to a user’s data needs a token', async () => {
    for (const route of [
        'GET /me',
        'PUT /me',
        'DELETE /me',
        'PUT /stats/day',
        'GET /summaries',
        'POST /summaries/generate',
    ]) {
        await expectOutcome(world.server.call(route), '401 unauthorized');
    }
});
