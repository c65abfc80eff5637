import type * as Keychain from 'react-native-keychain';
import type { SecureStore } from '../services/SecureStore';

export interface KeychainLibrary extends Pick<
    typeof Keychain,
    'getGenericPassword' | 'setGenericPassword' | 'resetGenericPassword'
> {
    ACCESSIBLE: Pick<typeof Keychain.ACCESSIBLE, 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY'>;
}

const service = 'app.hushwall.tokens';

export function createSecureStore(keychain: KeychainLibrary): SecureStore {
    return {
        async read() {
            const entry = await keychain.getGenericPassword({ service });
            return entry ? JSON.parse(entry.password) : null;
        },
        async write(tokens) {
            const accessible = keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
            await keychain.setGenericPassword('tokens', JSON.stringify(tokens), { service, accessible });
        },
        async clear() {
            await keychain.resetGenericPassword({ service });
        },
    };
}
