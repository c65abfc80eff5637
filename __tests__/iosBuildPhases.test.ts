import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

const run = (script, settings) =>
    spawnSync('sh', [`scripts/ios/${script}.sh`], { env: { PATH: process.env.PATH, ...settings }, encoding: 'utf8' });

describe('release settings', () => {
    const release = {
        CONFIGURATION: 'Release',
        HUSHWALL_API_URL: 'https://api.example.org',
        HUSHWALL_SUPPORT_EMAIL: 'help@example.org',
    };

    test.each([release, { CONFIGURATION: 'Debug' }])('a build goes ahead with %j', settings => {
        expect(run('require-release-settings', settings).status).toBe(0);
    });

    test.each([
        ['HUSHWALL_API_URL', ''],
        ['HUSHWALL_API_URL', 'http://localhost:4000'],
        // What an xcconfig leaves of an address written with plain slashes.
        ['HUSHWALL_API_URL', 'https:'],
        ['HUSHWALL_SUPPORT_EMAIL', ''],
        ['HUSHWALL_SUPPORT_EMAIL', 'example.org'],
    ])('a release stops when %s is "%s"', (name, value) => {
        const { status, stderr } = run('require-release-settings', { ...release, [name]: value });
        expect(status).toBe(1);
        expect(stderr).toContain(`error: A release build needs ${name}`);
    });
});

describe('the pose model', () => {
    let folder;
    const at = name => join(folder, name);
    const bundle = () =>
        run('bundle-pose-model', {
            DERIVED_FILE_DIR: at('derived'),
            SCRIPT_OUTPUT_FILE_0: at('bundled'),
            POSE_MODEL_URL: pathToFileURL(at('published')).href,
            POSE_MODEL_SHA256: createHash('sha256').update('weights').digest('hex'),
        });

    beforeEach(() => {
        folder = mkdtempSync(join(tmpdir(), 'hushwall model '));
    });
    afterEach(() => rmSync(folder, { recursive: true }));

    test('is downloaded once, so later builds work offline', () => {
        writeFileSync(at('published'), 'weights');
        bundle();
        rmSync(at('published'));
        rmSync(at('bundled'));
        expect(bundle().status).toBe(0);
        expect(readFileSync(at('bundled'), 'utf8')).toBe('weights');
    });

    test('stops the build if it is not the pinned file, and is fetched again by the next', () => {
        writeFileSync(at('published'), 'something else');
        expect(bundle()).toMatchObject({ status: 1, stderr: expect.stringContaining('does not match') });
        expect(existsSync(at('bundled'))).toBe(false);

        writeFileSync(at('published'), 'weights');
        expect(bundle().status).toBe(0);
    });

    test('stops the build if it cannot be downloaded', () => {
        expect(bundle().status).not.toBe(0);
        expect(existsSync(at('bundled'))).toBe(false);
    });
});
