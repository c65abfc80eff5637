import type { FastifyBaseLogger } from 'fastify';
import { CompiledQuery } from 'kysely';
import type { Pool } from 'pg';
import PgBoss from 'pg-boss';
import type { Database } from '../database/tables';

const NAME = 'summaries';
const MAX_WORKERS = 16;
const POLL_MS = 1000;
const TIDY_SECONDS = 5;
/** What a job may spend on the database, beside its own work, before it counts as lost. */
const MARGIN_SECONDS = 10;

interface QueueOptions {
    pool: Pool;
    log: FastifyBaseLogger;
    jobSeconds: number;
    /** A job that throws, or whose instance dies, is run again. */
    run(jobId: string, stopping: AbortSignal): Promise<void>;
    /** Runs every few seconds, on one of the instances. */
    tidy(): Promise<unknown>;
}

const within = (trx: Database): PgBoss.Db => ({
    executeSql: (text, values) => trx.executeQuery(CompiledQuery.raw(text, values)),
});

const bossOn = (pool: Pool, options: PgBoss.ConstructorOptions) =>
    new PgBoss({ db: { executeSql: (text, values) => pool.query(text, values) }, schedule: false, ...options });

export async function installQueue(pool: Pool) {
    const boss = await bossOn(pool, { supervise: false }).start();
    await boss.createQueue(NAME);
    await boss.stop();
}

/** A job is only an id, so the queue holds nothing about a user. */
export async function startQueue({ pool, log, jobSeconds, run, tidy }: QueueOptions) {
    const report = (err: unknown) => log.error({ err }, 'Background work failed');
    const boss = bossOn(pool, { migrate: false, maintenanceIntervalSeconds: TIDY_SECONDS });
    const stopping = new AbortController();
    const workers = new Set<Promise<void>>();

    // boss.work() leaves a rejection unhandled when the database drops mid-job, which would end the process.
    async function drain() {
        while (!stopping.signal.aborted) {
            const [job] = await boss.fetch(NAME);
            if (!job) {
                return;
            }
            wake();
            try {
                await run(job.id, stopping.signal);
                await boss.deleteJob(NAME, job.id);
            } catch (err) {
                log.warn({ err }, 'A job went back to the queue');
                await boss.fail(NAME, job.id);
            }
        }
    }

    function wake() {
        if (workers.size < MAX_WORKERS) {
            const worker: Promise<void> = drain()
                .catch(report)
                .finally(() => workers.delete(worker));
            workers.add(worker);
        }
    }

    boss.on('error', report).on('maintenance', () => tidy().catch(report));
    await boss.start();
    await boss.createQueue(NAME);
    const poll = setInterval(wake, POLL_MS);

    return {
        /** Starts on waiting jobs now, ahead of the next poll. */
        wake,
        add: (trx: Database, id: string) =>
            boss.send(NAME, {}, { id, db: within(trx), retryLimit: 2, expireInSeconds: jobSeconds + MARGIN_SECONDS }),
        remove: (trx: Database, id: string) => boss.deleteJob(NAME, id, { db: within(trx) }),
        async stop() {
            clearInterval(poll);
            stopping.abort();
            await Promise.all(workers);
            await boss.stop();
        },
    };
}

export type Queue = Awaited<ReturnType<typeof startQueue>>;
