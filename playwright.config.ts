import { defineConfig } from '@playwright/test';
import which from 'which';

const executablePath =
    process.env.CHROMIUM_PATH ||
    ['chromium', 'chromium-browser'].map(name => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath) {
    throw new Error('No Chromium on PATH. Install it, or set CHROMIUM_PATH.');
}

// Workers load this file again and inherit the name, so that runs side by side keep to their own folders.
process.env.E2E_RUN ??= String(process.pid);

export default defineConfig({
    testDir: 'e2e',
    outputDir: `test-results/${process.env.E2E_RUN}`,
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 90_000,
    expect: { timeout: 10_000 },
    webServer: {
        command: 'node --import tsx e2e/support/serve.ts',
        cwd: __dirname,
        wait: { stdout: /Dev phone: (?<e2e_url>\S+) on (?<e2e_database_url>\S+)\n/ },
        gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
        timeout: 180_000,
    },
    use: {
        baseURL: process.env.E2E_URL,
        viewport: { width: 1000, height: 1000 },
        actionTimeout: 15_000,
        screenshot: 'only-on-failure',
        launchOptions: { executablePath, args: ['--disable-gpu', '--disable-quic'] },
    },
});
