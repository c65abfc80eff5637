import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** A missing file reads as empty, so that one problem does not hide the rest. */
export const textOf = (path: string) => (existsSync(path) ? readFileSync(path, 'utf8') : '');

export const filesIn = (folder: string) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' }).map(name => join(folder, name));

/** The first group of every match. */
export const captures = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map(match => match[1] ?? '');

export const ownFiles = readdirSync('ios', { withFileTypes: true })
    .filter(entry => entry.isDirectory() && !/^(Pods|build|DerivedData)$|\.xc/.test(entry.name))
    .flatMap(entry => filesIn(join('ios', entry.name)));
