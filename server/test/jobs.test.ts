import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { expectOutcome, phoneAt, until } from './support/client';
import { linkToDatabase } from './support/link';
import { setUpWorld } from './support/world';

const world = setUpWorld({ withServer: false });
afterEach(world.stopAll);

const letJobsTimeOut = () => world.sql('update pgboss.job set started_on = started_on - expire_in');
const statusAt = async (server, phone) => (await phoneAt(server.url, phone).settledSummary()).status;
const isEmpty = async table => (await world.sql(`select from ${table}`)).length === 0;

async function startMidJob(settings?) {
    const server = await world.start(settings);
    const phone = await server.signIn();
    return { server, phone, finish: await world.holdSummary(phone) };
}

test('a job whose server is killed is finished by the next one', async () => {
    const { server, phone } = await startMidJob();
    await server.stop('SIGKILL');
    await letJobsTimeOut();
    assert.equal(await statusAt(await world.start(), phone), 'ready');
});

test('a server that shuts down hands its job back', async () => {
    const { server, phone } = await startMidJob();
    assert.equal(await server.stop(), 0);
    assert.deepEqual(
        await world.sql('select state, data from pgboss.job join summaries on job_id = id where user_id = $1', [
            phone.account.profile.id,
        ]),
        [{ state: 'retry', data: {} }],
    );
    assert.equal(await statusAt(await world.start(), phone), 'ready');
});

test('a job that loses the database is finished when it returns', async () => {
    const link = await linkToDatabase(world.settings.DATABASE_URL);
    const { server, phone, finish } = await startMidJob({ DATABASE_URL: link.url });
    link.cut();
    finish();
    await until(() => /went back to the queue.*Background work failed/s.test(server.output()));
    link.mend();
    await letJobsTimeOut();
    assert.equal(await statusAt(server, phone), 'ready');
});

test('one slow summary does not hold up another', async () => {
    const { server, phone, finish } = await startMidJob();
    const other = await server.signIn();
    (await world.holdSummary(other))();
    assert.equal(await statusAt(server, other), 'ready');
    assert.equal((await phone.summaries())[0].status, 'pending');
    finish();
    assert.equal(await statusAt(server, phone), 'ready');
});

test('an overdue summary fails without using up the day, and expired codes and logins are dropped', async () => {
    const { server, phone, finish } = await startMidJob();
    await server.signIn();
    await server.askForCode();
    await world.sql('update logins set expires_at = now() where user_id != $1', [phone.account.profile.id]);
    await world.sql(
        `update sign_in_codes set expires_at = now(); update summaries set requested_at = now() - interval '3 minutes'`,
    );
    assert.equal(await statusAt(server, phone), 'failed');
    await until(() => isEmpty('sign_in_codes'));
    await until(() => isEmpty('logins where expires_at < now()'));

    finish();
    await until(() => isEmpty('pgboss.job'));
    await expectOutcome(phone.generate(), '202');
    assert.equal(await statusAt(server, phone), 'ready');
});
