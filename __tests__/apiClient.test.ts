import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { listenOnLoopback } from '../dev/backend/loopback';
import { createPhone } from '../dev/phone';
import { createServices } from '../src/adapters/services';
import { refusal } from './support/server';

const ok = data => ({ status: 200, data });
const tokens = name => ({ accessToken: `access-${name}`, refreshToken: `refresh-${name}` });
const REFUSED = refusal(401, 'unauthorized');
const A_PAGE = ok('<html>Down for maintenance</html>');

let server, routes, requests, phone, api, signedOut;

const storedTokens = () => Object.values(phone.state.keychain).map(({ password }) => JSON.parse(password));
const requestsTo = path => requests.filter(({ url }) => url === path);

/** Gives the function that answers the next request to that path, once the request is there. */
const held = path => new Promise(arrived => (routes[path] = () => new Promise(answer => arrived(answer))));

beforeEach(async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick'] });
    requests = [];
    routes = {
        '/auth/signin': () => ok({ ...tokens('first'), account: {} }),
        '/auth/refresh': () => ok(tokens('second')),
        '/me': token => (token === 'Bearer access-second' ? ok({ days: [] }) : REFUSED),
    };
    server = createServer(async (request, response) => {
        const { url, headers } = request;
        requests.push({ url, token: headers.authorization, body: await text(request) });
        const { status, data } = await routes[url](headers.authorization);
        response.writeHead(status).end(typeof data === 'string' ? data : JSON.stringify(data));
    });
    phone = createPhone({ platform: 'android', apiUrl: `http://${await listenOnLoopback(server)}` });
    ({ api } = createServices(phone.launch()));
    api.onSignedOut((signedOut = jest.fn()));
    await api.signIn('ana@example.org', '123456');
});

async function stopServer() {
    server.closeAllConnections();
    await once(server.close(), 'close');
}
afterEach(stopServer);

describe('a call', () => {
    test('carries the token from the keychain after a relaunch', async () => {
        routes['/me'] = () => ({ status: 204 });
        expect(await createServices(phone.launch()).api.updateAccount({})).toMatchObject({ ok: true });
        expect(requestsTo('/me')).toMatchObject([{ token: 'Bearer access-first' }]);
    });

    test.each([
        [9_999, { ok: true, value: {} }],
        [10_000, { ok: false, failure: 'timeout' }],
    ])('answered after %d ms gives %j', async (wait, expected) => {
        const arrival = held('/me');
        const reply = api.readAccount();
        const answer = await arrival;
        jest.advanceTimersByTime(wait);
        answer(ok({}));
        expect(await reply).toEqual(expected);
    });

    test('that reaches no server reads as offline', async () => {
        await stopServer();
        expect(await api.readAccount()).toEqual({ ok: false, failure: 'offline' });
    });

    test('passes on the server’s reason for a refusal', async () => {
        routes['/auth/signin'] = () => refusal(429, 'rate_limited');
        expect(await api.requestCode('ana@example.org')).toEqual({ ok: false, failure: 'rate_limited' });
    });

    test.each([200, 502])('answered by a proxy’s page with status %d has failed', async status => {
        routes['/me'] = () => ({ ...A_PAGE, status });
        expect(await api.deleteAccount()).toEqual({ ok: false, failure: 'unavailable' });
    });
});

describe('a refresh', () => {
    test('is shared by calls that are refused together, and its tokens are kept', async () => {
        const replies = await Promise.all([api.readAccount(), api.readAccount(), api.updateAccount({})]);
        expect(replies.map(reply => reply.ok)).toEqual([true, true, true]);
        expect(requestsTo('/auth/refresh')).toMatchObject([{ body: '{"refreshToken":"refresh-first"}' }]);
        expect(storedTokens()).toEqual([tokens('second')]);
    });

    test('is not repeated for a refusal that arrives after it', async () => {
        const usual = routes['/me'];
        const arrival = held('/me');
        const slow = api.readAccount();
        const answer = await arrival;
        routes['/me'] = usual;
        await api.readAccount();
        answer(REFUSED);
        expect([(await slow).ok, requestsTo('/auth/refresh').length]).toEqual([true, 1]);
    });

    test.each([
        ['is refused', '/auth/refresh', REFUSED],
        ['does not help', '/me', refusal(401, 'account_deleted')],
    ])('that %s signs the user out, once', async (_, path, reply) => {
        routes[path] = () => reply;
        await Promise.all([api.readAccount(), api.readAccount()]);
        expect([signedOut.mock.calls, storedTokens()]).toEqual([[[reply.data.code]], []]);
    });

    test.each([
        ['times out', () => jest.advanceTimersByTime(10_000)],
        ['meets a server error', answer => answer(refusal(503, 'unavailable'))],
        ['is rate-limited', answer => answer(refusal(429, 'rate_limited'))],
        ['gets a proxy’s page', answer => answer(A_PAGE)],
        ['loses its connection', () => server.closeAllConnections()],
    ])('that %s signs nobody out, and is tried again', async (_, fail) => {
        const usual = routes['/auth/refresh'];
        const arrival = held('/auth/refresh');
        const reply = api.readAccount();
        fail(await arrival);
        expect([(await reply).ok, signedOut.mock.calls, storedTokens()]).toEqual([false, [], [tokens('first')]]);
        routes['/auth/refresh'] = usual;
        expect((await api.readAccount()).ok).toBe(true);
    });

    test.each([
        ['succeeds', ok(tokens('second'))],
        ['is refused', REFUSED],
    ])('that %s after someone else has signed in leaves their tokens alone', async (_, lateReply) => {
        const arrival = held('/auth/refresh');
        const reply = api.updateAccount({});
        const answer = await arrival;
        routes['/auth/signin'] = () => ok({ ...tokens('ben'), account: {} });
        await api.signIn('ben@example.org', '123456');
        answer(lateReply);
        await reply;
        expect([signedOut.mock.calls, storedTokens()]).toEqual([[], [tokens('ben')]]);
        expect(requests.map(({ token }) => token)).not.toContain('Bearer access-ben');
    });
});

test('signing out drops the tokens and revokes them, without waiting for the server', async () => {
    const arrival = held('/auth/signout');
    await api.signOut();
    expect(storedTokens()).toEqual([]);
    await arrival;
    expect(requestsTo('/auth/signout')).toMatchObject([{ body: '{"refreshToken":"refresh-first"}' }]);
});

test('a release build refuses an address without HTTPS', () => {
    const parts = phone.launch();
    const buildSettings = () => ({ ...parts.device.buildSettings(), debug: false });
    expect(() => createServices({ ...parts, device: { ...parts.device, buildSettings } })).toThrow('https://');
});
