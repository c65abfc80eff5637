import { Kysely, Migrator, PostgresDialect } from 'kysely';
import { Pool } from 'pg';
import { installQueue } from '../summaries/queue';
import { PATIENCE_MS } from './connection';
import * as accounts from './migrations/001-accounts';

const MIGRATIONS = { '001-accounts': accounts };

/** Uses a connection of its own, since a migration may take longer than a request is allowed to. */
export async function migrate(connectionString: string) {
    const pool = new Pool({ connectionString, connectionTimeoutMillis: PATIENCE_MS, max: 1 });
    const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
    const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
    try {
        // Held until the connection closes. Instances that install the queue at the same moment deadlock.
        await pool.query(`select pg_advisory_lock(hashtext('hushwall migrations'))`);
        const { error } = await migrator.migrateToLatest();
        if (error) {
            throw error;
        }
        await installQueue(pool);
    } catch (error) {
        const { message, code } = error as NodeJS.ErrnoException;
        throw new Error(`Cannot use the PostgreSQL at DATABASE_URL: ${message || code}`);
    } finally {
        await pool.end();
    }
}
