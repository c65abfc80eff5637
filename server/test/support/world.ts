import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { after, before, beforeEach } from 'node:test';
import { listenOnLoopback } from '../../../dev/backend/loopback';
import { createScratchDatabase, runSql } from '../../../dev/backend/scratchDatabase';
import { startSurroundings } from '../../../dev/backend/surroundings';
import { until, visitorAt } from './client';
import { startInstance } from './instance';

export const says = content => response => response.end(JSON.stringify({ choices: [{ message: { content } }] }));

/** Gives a test file its own database, inbox, scripted AI endpoint and, unless told not to, a running server. */
export function setUpWorld({ withServer = true } = {}) {
    const instances = [];
    let database, surroundings;

    const aiEndpoint = createServer(async (request, response) => {
        world.aiCalls.push({ headers: request.headers, body: await json(request) });
        world.answerAi(response);
    });

    const world = {
        mails: [],
        sql: (statement, values?) => runSql(database.url, statement, values),

        async start(settings = {}) {
            const instance = await startInstance({ ...world.settings, ...settings });
            instances.push(instance);
            return { ...instance, ...visitorAt(instance.url, email => world.mails.findLast(({ to }) => to === email)) };
        },

        stopAll: () => Promise.all(instances.splice(0).map(instance => instance.stop('SIGKILL'))),

        /** Starts a summary and keeps its AI call waiting. Gives the function that lets it finish. */
        async holdSummary(phone) {
            const usual = world.answerAi;
            let held;
            world.answerAi = response => (held = response);
            await phone.putDay();
            await phone.generate();
            await until(() => held);
            world.answerAi = usual;
            return () => usual(held);
        },

        /** Every row of every table, the queue's included. */
        async dump() {
            const tables = await world.sql(
                `select schemaname || '.' || tablename as name from pg_tables where schemaname in ('public', 'pgboss')`,
            );
            const rows = await world.sql(
                tables.map(({ name }) => `select '${name} ' || t::text as row from ${name} t`).join(' union '),
            );
            return rows.map(({ row }) => row).sort();
        },
    };

    before(async () => {
        database = await createScratchDatabase();
        surroundings = await startSurroundings(database.url, mail => world.deliver(mail));
        // A zone far from UTC shows any date that passes through the server's local time.
        world.settings = {
            ...surroundings.settings,
            AI_URL: `http://${await listenOnLoopback(aiEndpoint)}`,
            TZ: 'Asia/Tokyo',
        };
        world.server = withServer && (await world.start());
    });
    beforeEach(() => {
        world.aiCalls = [];
        world.answerAi = says('Keep going.');
        world.deliver = mail => world.mails.push(mail);
    });
    after(async () => {
        await world.stopAll();
        aiEndpoint.close().closeAllConnections();
        await surroundings?.close();
        await database?.drop();
    });
    return world;
}
