import type { FastifyBaseLogger } from 'fastify';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types, type PoolClient } from 'pg';
import type { Tables } from './tables';

/** Waiting this long for a connection and again for its answer still ends before the app gives up. */
export const PATIENCE_MS = 4500;

/** Dates and times come back as the API spells them. By default a date would shift with the server's zone. */
function isoTypes() {
    const { DATE, TIMESTAMPTZ } = types.builtins;
    const overrides = new TypeOverrides();
    overrides.setTypeParser(DATE, text => text);
    overrides.setTypeParser(TIMESTAMPTZ, text => types.getTypeParser(TIMESTAMPTZ)(text).toISOString());
    return overrides;
}

/** pg's own query_timeout would put a stalled connection back in the pool with its transaction still open. */
function endStalledConnections(pool: Pool) {
    const timers = new WeakMap<PoolClient, NodeJS.Timeout>();
    pool.on('acquire', client =>
        timers.set(
            client,
            setTimeout(() => client.end(), PATIENCE_MS),
        ),
    );
    pool.on('release', (_error, client) => clearTimeout(timers.get(client)));
}

export function openDatabase(connectionString: string, log: FastifyBaseLogger) {
    const pool = new Pool({
        connectionString,
        types: isoTypes(),
        connectionTimeoutMillis: PATIENCE_MS,
        statement_timeout: PATIENCE_MS,
        idle_in_transaction_session_timeout: PATIENCE_MS,
    });
    const reportLoss = (err: Error) => log.warn({ err }, 'A database connection was lost');
    // The pool hears only idle connections, and an error that nobody hears ends the process.
    pool.on('error', reportLoss).on('connect', client => client.on('error', reportLoss));
    endStalledConnections(pool);

    const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];
    return { pool, db: new Kysely<Tables>({ dialect: new PostgresDialect({ pool }), plugins }) };
}
