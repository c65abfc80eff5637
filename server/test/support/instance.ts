import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// pg takes from these whatever an address leaves out.
const pgDefaults = Object.fromEntries(Object.entries(process.env).filter(([name]) => /^(PG|USER$|HOME$)/.test(name)));

/** Runs the production build as a process of its own, in a folder that holds nothing else. */
export async function startInstance(settings: Record<string, string>) {
    const folder = mkdtempSync(join(tmpdir(), 'hushwall-server-'));
    copyFileSync(join(__dirname, '../../dist/server.cjs'), join(folder, 'server.cjs'));
    const child = spawn(process.execPath, ['server.cjs'], {
        cwd: folder,
        env: { ...pgDefaults, ...settings, PORT: '0', LOG_LEVEL: 'info' },
    });
    const exitCode = once(child, 'close').then(([code]) => {
        rmSync(folder, { recursive: true });
        return code;
    });

    let output = '';
    const url = await new Promise<string>((resolve, reject) => {
        function watchForAddress() {
            const address = output.match(/listening at (http:[^"]+)"/)?.[1];
            if (address) {
                child.stdout.off('data', watchForAddress);
                resolve(address);
            }
        }
        [child.stdout, child.stderr].forEach(stream => stream.on('data', text => (output += text)));
        child.stdout.on('data', watchForAddress);
        exitCode.then(code => reject(new Error(`Exit code ${code}: ${output}`)));
    });

    return {
        url,
        output: () => output,
        stop(signal: NodeJS.Signals = 'SIGTERM') {
            child.kill(signal);
            return exitCode;
        },
    };
}
