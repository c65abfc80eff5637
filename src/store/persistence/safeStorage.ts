import { nanoid } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import type { KeyValueStore } from '../../services/KeyValueStore';
import type { Trouble } from '../slices/status';
import { decode, type Format } from './formats';

export type SafeStorage = ReturnType<typeof createSafeStorage>;

/** Storage that never writes over what it could not read, and that says when a write did not land. */
export function createSafeStorage(storage: KeyValueStore, onTrouble: (trouble: Trouble) => void) {
    const unreadable = new Set<string>();
    const inOrder = pLimit(1);
    let closed = false;

    const whileOpen = (write: () => Promise<void>) =>
        inOrder(() => (closed ? Promise.reject(new Error('This account is no longer open')) : write()));

    async function setAside(key: string, text: string) {
        await storage.setItem(`${key}/damaged-${nanoid(8)}`, text);
        await storage.removeItem(key);
        onTrouble('damaged');
    }

    return {
        /** Gives the blank value where there is none, or where a damaged one has been set aside. */
        async read<Value>(key: string, format: Format<Value>): Promise<Value> {
            unreadable.add(key);
            const text = await storage.getItem(key);
            let value = format.blank;
            if (text !== null) {
                const decoded = await decode(text, format);
                if (decoded === 'newer') {
                    throw new Error('Stored by a newer release');
                } else if (decoded === 'damaged') {
                    await whileOpen(() => setAside(key, text));
                } else {
                    value = decoded;
                }
            }
            unreadable.delete(key);
            return value;
        },

        write: <Value>(key: string, { version }: Format<Value>, value: Value) =>
            unreadable.has(key)
                ? Promise.reject(new Error('Not read, so not overwritten'))
                : whileOpen(() => storage.setItem(key, JSON.stringify({ ...value, _persist: { version } }))),

        removeUnder: (prefix: string) =>
            whileOpen(async () => {
                const keys = await storage.getAllKeys();
                await Promise.all(keys.filter(key => key.startsWith(prefix)).map(key => storage.removeItem(key)));
            }),

        /** Resolves once the writes under way have landed; later ones are refused. */
        close: () =>
            inOrder(() => {
                closed = true;
            }),
    };
}
