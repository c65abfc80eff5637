import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { expectOutcome, until } from './support/client';
import { startInstance } from './support/instance';
import { linkTo, linkToDatabase } from './support/link';
import { setUpWorld } from './support/world';

const world = setUpWorld({ withServer: false });
afterEach(world.stopAll);

test('a start without settings names each missing one, in one line', async () => {
    const missing = ['DATABASE_URL', 'TOKEN_SECRET', 'SMTP_URL', 'MAIL_FROM', 'AI_URL', 'AI_MODEL'];
    await assert.rejects(startInstance({ AI_MODEL: '' }), {
        message: `Exit code 1: Check the server's settings. ${missing.map(name => `${name}: Missing`).join('; ')}\n`,
    });
});

test('a bad setting is named, and its value is not shown', async () => {
    const bad = {
        TOKEN_SECRET: 'hunter2',
        SMTP_URL: 'me:hunter2@127.0.0.1',
        AI_TIMEOUT_SECONDS: 'soon',
        TRUSTED_PROXIES: 'true',
    };
    const { message } = await world.start(bad).catch(error => error);
    assert.match(message, new RegExp(Object.keys(bad).join('.*')));
    assert.doesNotMatch(message, /hunter2/);
});

test('a database that does not answer stops the start with one line', async () => {
    const link = await linkToDatabase(world.settings.DATABASE_URL);
    link.cut();
    await assert.rejects(world.start({ DATABASE_URL: link.url }), {
        message: /^Exit code 1: Cannot use the PostgreSQL at DATABASE_URL: .+\n$/,
    });
});

test('a shutdown first answers the requests under way', async () => {
    const link = await linkTo(world.settings.SMTP_URL);
    const server = await world.start({ SMTP_URL: link.url });
    link.stall();
    const underWay = server.askForCode();
    await until(() => server.output().includes('/auth/signin'));
    const exitCode = server.stop();
    await until(() =>
        server.call('GET /health').then(
            () => false,
            () => true,
        ),
    );
    link.mend();
    await expectOutcome(underWay, '202');
    assert.equal(await exitCode, 0);
});

test('the log holds no code, token, key or address, also when things fail', async () => {
    const server = await world.start({ AI_KEY: 'the-ai-key' });
    const phone = await server.signIn();
    const refreshed = await expectOutcome(phone.refresh(), '200');
    await phone.call(`GET /me?since=${phone.email}`);
    await phone.call(`GET /${phone.email}`);
    await phone.call(`GET /%zz${phone.email}`);
    await phone.call('POST /auth/signin', `{"email": ${phone.email}}`);

    world.answerAi = response => response.writeHead(401).end('Wrong key: the-ai-key');
    await phone.putDay();
    await phone.generate();
    await phone.settledSummary();

    await world.sql(`alter table users add check (display_name != 'Refused')`);
    await expectOutcome(phone.call('PUT /me', { profile: { displayName: 'Refused' } }), '503 unavailable');

    world.deliver = mail => {
        world.mails.push(mail);
        throw new Error(`No mailbox ${mail.to} for "${mail.subject}"`);
    };
    await expectOutcome(server.askForCode(), '503 mail_unavailable');
    await server.stop();

    const log = server.output().replace(/.*listening at.*|"(pid|responseTime)":[\d.]+/g, '');
    assert.match(log, /AI endpoint gave no summary.*request failed.*mail was not sent/s);
    const codes = world.mails.map(({ text }) => `\\b${text.match(/\d{6}/)[0]}\\b`);
    const secrets = [phone.accessToken, phone.refreshToken, ...Object.values(refreshed), ...codes];
    assert.doesNotMatch(log, new RegExp([...secrets, 'the-ai-key', 'example.org', '127\\.0\\.0\\.1'].join('|')));
});
