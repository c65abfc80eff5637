import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

export const ROOT = resolve(__dirname, '../..');
export const MAIN = join(ROOT, 'android/app/src/main');
export const TESTS = join(ROOT, 'android/app/src/test');
export const CORE = join(MAIN, 'java/app/hushwall/core');
export const OUTPUT = join(ROOT, 'android/build/checks');

export const read = (path: string) => readFileSync(path, 'utf8');

export const filesUnder = (folder: string, ending: RegExp) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
        .filter(name => ending.test(name))
        .map(name => join(folder, name));

export const textUnder = (folder: string, ending: RegExp) => filesUnder(folder, ending).map(read).join('\n');

/** The groups of each match, joined by slashes. Finding none is an error, so that no check passes by seeing nothing. */
export function captured(text: string, pattern: RegExp): string[] {
    const found = [...text.matchAll(pattern)].map(match => match.slice(1).join('/'));
    if (found.length === 0) {
        throw new Error(`Nothing matches ${pattern}`);
    }
    return found;
}
