import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { Client } from 'pg';
import { dayStat, expectOutcome, newAddress, tally, times, until } from './support/client';
import { linkTo, linkToDatabase } from './support/link';
import { setUpWorld } from './support/world';

const world = setUpWorld({ withServer: false });
afterEach(world.stopAll);

async function startBehindLink(setting, settings?) {
    const link = await (setting === 'DATABASE_URL' ? linkToDatabase : linkTo)(world.settings[setting]);
    return { link, server: await world.start({ [setting]: link.url, ...settings }) };
}

for (const [state, fault] of [
    ['down', 'cut'],
    ['slow', 'stall'],
]) {
    test(`with the database ${state} calls are unavailable, nobody is signed out and all works afterwards`, async () => {
        const { link, server } = await startBehindLink('DATABASE_URL');
        const phone = await server.signIn();
        const code = await server.getCode(phone.email);
        const callAll = () =>
            Promise.all([
                phone.putDay(),
                phone.refresh(),
                server.enterCode(phone.email, code),
                server.call('GET /health'),
            ]);

        link[fault]();
        assert.deepEqual(tally(await callAll()), { '503 unavailable': 4 });
        link.mend();
        assert.deepEqual(tally(await callAll()), { 200: 4 });
        assert.deepEqual((await phone.call('GET /me')).body.days, [dayStat()]);
    });

    test(`with the mail server ${state} the user is told, and keeps the earlier code and the hour’s allowance`, async () => {
        const { link, server } = await startBehindLink('SMTP_URL');
        const email = newAddress();
        const code = await server.getCode(email);

        link[fault]();
        assert.deepEqual(tally(await times(4, () => server.askForCode(email))), { '503 mail_unavailable': 4 });
        await expectOutcome(server.enterCode(email, code), '200');
        link.mend();
        await expectOutcome(server.askForCode(email), '202');
    });

    test(`with the AI endpoint ${state} a summary fails, and a retry writes it`, async () => {
        const { link, server } = await startBehindLink('AI_URL', { AI_TIMEOUT_SECONDS: '2' });
        const phone = await server.signIn();
        await phone.putDay();

        link[fault]();
        await phone.generate();
        assert.equal((await phone.settledSummary()).status, 'failed');
        link.mend();
        await phone.generate();
        assert.equal((await phone.settledSummary()).status, 'ready');
    });

    test(`a transaction caught by the database going ${state} leaves nothing open`, async context => {
        const { link, server } = await startBehindLink('DATABASE_URL');
        const phone = await server.signIn();
        const rename = displayName => phone.call('PUT /me', { profile: { displayName } });
        const rival = new Client(world.settings.DATABASE_URL);
        await rival.connect();
        context.after(() => rival.end());

        await rival.query('begin; select from users for update');
        const caught = rename('Caught');
        await until(
            async () =>
                (
                    await world.sql(
                        `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
                    )
                ).length,
        );
        link[fault]();
        await rival.query('commit');
        await expectOutcome(caught, '503 unavailable');

        link.mend();
        await expectOutcome(rename('Kept'), '204');
        assert.deepEqual(await world.sql('select display_name from users where email = $1', [phone.email]), [
            { display_name: 'Kept' },
        ]);
    });
}
