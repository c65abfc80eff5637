import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client } from 'pg';

// Stock installs let the system user in without a password: Debian's on its socket, Homebrew's on localhost.
const LOCAL_HOST = process.platform === 'linux' ? '/var/run/postgresql' : 'localhost';
const localUrl = () =>
    `postgres://${encodeURIComponent(userInfo().username)}@${encodeURIComponent(LOCAL_HOST)}/postgres`;

const END_OWN_CONNECTIONS =
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user';

export async function runSql(connectionString: string, statement: string, values?: unknown[]) {
    const client = new Client({ connectionString, connectionTimeoutMillis: 5000 });
    await client.connect();
    const { rows } = await client.query(statement, values).finally(() => client.end());
    return rows;
}

/** Makes an empty database on the PostgreSQL at DATABASE_URL, or on the local one. */
export async function createScratchDatabase() {
    if (existsSync('.env')) {
        process.loadEnvFile();
    }
    const clusterUrl = process.env.DATABASE_URL || localUrl();
    const name = `hushwall_scratch_${randomBytes(6).toString('hex')}`;
    await runSql(clusterUrl, `create database ${name}`).catch((error: NodeJS.ErrnoException) => {
        throw new Error(
            `No PostgreSQL to make a test database on (${error.message || error.code}). Set DATABASE_URL, or start ` +
                'the local one and, on Debian, run: sudo -u postgres createuser --createdb "$(whoami)"',
        );
    });
    const url = new URL(clusterUrl);
    url.pathname = name;
    return {
        url: url.href,
        async drop() {
            // `with (force)` fails for an ordinary role whenever autovacuum is at work in the database.
            await runSql(clusterUrl, END_OWN_CONNECTIONS, [name]);
            await runSql(clusterUrl, `drop database ${name}`);
        },
    };
}
