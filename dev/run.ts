import { existsSync } from 'node:fs';
import { createServer } from 'vite';
import { startBackend } from './backend';
import { proxyTo } from './proxy';

const PAGE_PORT = 5173;
/** Where debug builds on a phone look for the API. */
const PHONE_API_PORT = 4000;

async function run() {
    if (existsSync('.env')) {
        process.loadEnvFile();
    }
    const { HOST, PORT, API_PORT, DATABASE_URL } = process.env;
    const host = HOST || '127.0.0.1';
    const port = Number(PORT || PAGE_PORT);
    // A copy on another port leaves the usual API port to the first, and takes any free one.
    const apiPort = Number(API_PORT || (port === PAGE_PORT ? PHONE_API_PORT : 0));

    const accountsFile = `build/stand-in-${port}.json`;
    const backend = await startBackend({ host, port: apiPort, databaseUrl: DATABASE_URL, accountsFile });
    const page = await createServer({
        clearScreen: false,
        server: { host, port, strictPort: true, proxy: proxyTo(backend.url) },
    });
    const { resolvedUrls } = await page.listen();
    console.log(`Dev phone: ${[resolvedUrls?.local, resolvedUrls?.network].flat().join(' ')}`);
}

run().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
});
