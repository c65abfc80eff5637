import { Kysely, Migrator, PostgresDialect } from 'kysely';
import { Pool } from 'pg';
import { PATIENCE_MS } from './connection';
import * as accounts from './migrations/001-accounts';

const MIGRATIONS = { '001-accounts': accounts };

/** Uses a connection of its own, since a migration may take longer than a request is allowed to. */
export async function migrate(connectionString: string) {
    const pool = new Pool({ connectionString, connectionTimeoutMillis: PATIENCE_MS });
    const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
    const { error } = await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateToLatest();
    await db.destroy();
    if (error) {
        const { message, code } = error as NodeJS.ErrnoException;
        throw new Error(`Cannot use the PostgreSQL at DATABASE_URL: ${message || code}`);
    }
}
