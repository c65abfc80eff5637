import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build, preview } from 'vite';
import { startBackend } from '../../dev/backend';
import { createScratchDatabase } from '../../dev/backend/scratchDatabase';
import { proxyTo } from '../../dev/proxy';

const host = '127.0.0.1';

/** Serves a production build of the dev phone over the real server until interrupted. No two runs share anything. */
async function serve() {
    const database = await createScratchDatabase();
    const outDir = await mkdtemp(join(tmpdir(), 'dev-phone-'));
    try {
        await build({ logLevel: 'warn', build: { outDir } });
        const backend = await startBackend({ host, port: 0, databaseUrl: database.url });
        const page = await preview({ build: { outDir }, preview: { host, port: 0, proxy: proxyTo(backend.url) } });
        process.stdout.write(`Dev phone: ${page.resolvedUrls?.local[0]} on ${database.url}\n`);
        await once(process, 'SIGINT');
        await page.close();
        await backend.close();
    } finally {
        await rm(outDir, { recursive: true });
        await database.drop();
    }
}

serve().catch((error: Error) => {
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
});
