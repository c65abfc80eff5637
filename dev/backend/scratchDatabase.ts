import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client } from 'pg';

// Stock installs let the system user in without a password: Debian's on its socket, Homebrew's on localhost.
const LOCAL_HOST = process.platform === 'linux' ? '/var/run/postgresql' : 'localhost';
const localUrl = () =>
    `postgres://${encodeURIComponent(userInfo().username)}@${encodeURIComponent(LOCAL_HOST)}/postgres`;

export async function runSql(connectionString: string, statement: string, values?: unknown[]) {
    const client = new Client({ connectionString, connectionTimeoutMillis: 5000 });
    await client.connect();
    const { rows } = await client.query(statement, values).finally(() => client.end());
    return rows;
}

/** Makes an empty database on the PostgreSQL at DATABASE_URL, or on the local one. */
export async function createScratchDatabase() {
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
            await runSql(clusterUrl, `drop database ${name} with (force)`);
        },
    };
}
