import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import type { Format } from './formats';
import type { SafeStorage } from './safeStorage';

/** Joins redux-persist to the safe storage. Its own `flush` resolves even after a failed write; `confirm` does not. */
export function createPersistence(storage: SafeStorage, onWritten: (allSaved: boolean) => void) {
    const lastWrites = new Map<string, { landed: Promise<boolean>; repeat(): void }>();
    const allSaved = async () =>
        (await Promise.all(Array.from(lastWrites.values(), last => last.landed))).every(Boolean);

    function write<Value>(key: string, format: Format<Value>, value: Value) {
        const landed = storage.write(key, format, value).then(
            () => true,
            () => false,
        );
        lastWrites.set(key, { landed, repeat: () => write(key, format, value) });
        return allSaved().then(onWritten);
    }

    return {
        /** `stored` is what was read from that key. */
        persisted: <Value extends object>(key: string, format: Format<Value>, stored: Value, reducer: Reducer<Value>) =>
            persistReducer(
                {
                    key,
                    version: format.version,
                    timeout: 0,
                    serialize: false,
                    getStoredState: async () => ({
                        ...stored,
                        _persist: { version: format.version, rehydrated: true },
                    }),
                    storage: {
                        getItem: () => storage.read(key, format),
                        setItem: (_: string, value: Value) => write(key, format, { ...value }),
                        removeItem: () => storage.removeUnder(key),
                    },
                },
                reducer,
            ),

        async confirm() {
            if (!(await allSaved())) {
                lastWrites.forEach(last => last.repeat());
                if (!(await allSaved())) {
                    throw new Error('Not saved');
                }
            }
        },
    };
}
