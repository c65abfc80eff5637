import type { STORAGE_TYPE } from 'react-native-keychain';
import type { KeychainLibrary } from '../../src/adapters/secureStore';
import type { KeyValueStore } from '../../src/services/KeyValueStore';
import type { Core } from './core';

export function memoryDisk(): KeyValueStore {
    const values = new Map<string, string>();
    return {
        getItem: async key => values.get(key) ?? null,
        getAllKeys: async () => [...values.keys()],
        async setItem(key, value) {
            values.set(key, value);
        },
        async removeItem(key) {
            values.delete(key);
        },
    };
}

export const storeCalls = ({ disk, state }: Core): KeyValueStore => ({
    getItem: key => disk.getItem(key),
    getAllKeys: () => disk.getAllKeys(),
    setItem: (key, value) =>
        state.storageFull ? Promise.reject(new Error('database or disk is full')) : disk.setItem(key, value),
    removeItem: key => disk.removeItem(key),
});

/** Cuts values off in the middle, as an interrupted write would. */
export async function damage(disk: KeyValueStore, keys: RegExp) {
    for (const key of (await disk.getAllKeys()).filter(name => keys.test(name))) {
        const value = (await disk.getItem(key)) ?? '';
        await disk.setItem(key, value.slice(0, Math.ceil(value.length / 2)));
    }
}

export async function wipe(disk: KeyValueStore) {
    await Promise.all((await disk.getAllKeys()).map(key => disk.removeItem(key)));
}

export const KEYCHAIN_CONSTANTS = {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
} as Pick<KeychainLibrary, 'ACCESSIBLE'>;

export function keychainCalls({ state }: Core): Omit<KeychainLibrary, 'ACCESSIBLE'> {
    const storage = 'KeystoreAESGCM_NoAuth' as STORAGE_TYPE;
    return {
        async getGenericPassword({ service = '' } = {}) {
            const entry = state.keychain[service];
            return entry ? { ...entry, service, storage } : false;
        },
        async setGenericPassword(username, password, { service = '' } = {}) {
            state.keychain[service] = { username, password };
            return { service, storage };
        },
        resetGenericPassword: async ({ service = '' } = {}) => delete state.keychain[service],
    };
}
