import { sql } from 'kysely';
import { accountRoutes } from './account/routes';
import { createDigest } from './auth/digest';
import { createSignInLimits } from './auth/limits';
import { createLogins } from './auth/logins';
import { createCodeSender } from './auth/mail';
import { authRoutes } from './auth/routes';
import { createSignInCodes } from './auth/signInCodes';
import type { Config } from './config';
import { openDatabase } from './database/connection';
import { migrate } from './database/migrate';
import { createHttpApp } from './http/app';
import type { Parts } from './parts';
import { createCoach } from './summaries/coach';
import { failOverdueSummaries, writeSummary } from './summaries/job';
import { startQueue } from './summaries/queue';
import { summaryRoutes } from './summaries/routes';

/** Migrates the database, starts the job queue and gives the API, ready to listen. */
export async function createServer(config: Config) {
    const app = createHttpApp(config);
    await migrate(config.DATABASE_URL);

    const { db, pool } = openDatabase(config.DATABASE_URL, app.log);
    const digest = createDigest(config.TOKEN_SECRET);
    const limits = createSignInLimits(pool, digest, config.SIGN_IN_CALLS_PER_HOUR);
    const codes = createSignInCodes(db, digest, limits, createCodeSender(config, app.log));
    const logins = await createLogins(db, digest);
    const coach = createCoach(config, app.log);
    const queue = await startQueue({
        pool,
        log: app.log,
        jobSeconds: config.AI_TIMEOUT_SECONDS,
        run: (jobId, stopping) => writeSummary(db, jobId, week => coach(week, stopping)),
        tidy: () => Promise.all([failOverdueSummaries(db), codes.dropExpired(), logins.dropExpired()]),
    });
    app.addHook('onClose', async () => {
        await queue.stop();
        await pool.end();
    });

    const parts: Parts = { db, limits, codes, logins, queue };
    authRoutes(app, parts);
    accountRoutes(app, parts);
    summaryRoutes(app, parts);
    app.get('/health', async () => {
        await sql`select 1`.execute(db);
        return { status: 'ok' };
    });
    return app;
}
