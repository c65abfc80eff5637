import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import type { Account } from '../../common/api';

export const readAccounts = (file: string): Account[] =>
    existsSync(file) ? JSON.parse(readFileSync(file, 'utf8') || '[]') : [];

export function writeAccounts(file: string, accounts: Account[]) {
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(file, JSON.stringify(accounts));
}
