import { isAxiosError, type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { Tokens } from '../../common/api';
import type { SecureStore } from '../services/SecureStore';

/** One sign-in. A call keeps to the one that it began under, so it can never go out as the next account. */
interface Login {
    tokens: Tokens;
    refreshing?: Promise<void>;
}

const isRefused = (error: unknown) => isAxiosError(error) && error.response?.status === 401;

/** Keeps the tokens and sends calls with them, refreshing once when they are refused. */
export function createCredentials(http: AxiosInstance, secureStore: SecureStore) {
    const signedOutListeners = new Set<(refusal: unknown) => void>();
    let current: Login | null | undefined;

    async function load() {
        if (current === undefined) {
            const tokens = await secureStore.read();
            current = current === undefined ? tokens && { tokens } : current;
        }
        return current;
    }

    function drop() {
        current = null;
        return secureStore.clear();
    }

    async function expire(login: Login | null, refusal?: unknown) {
        if (login === current) {
            await drop().finally(() => signedOutListeners.forEach(listener => listener(refusal)));
        }
    }

    async function refresh(login: Login) {
        try {
            const { data } = await http.post<Tokens>('/auth/refresh', { refreshToken: login.tokens.refreshToken });
            if (login === current) {
                await secureStore.write(data);
            }
            login.tokens = data;
        } finally {
            login.refreshing = undefined;
        }
    }

    async function send<Value>(request: AxiosRequestConfig): Promise<AxiosResponse<Value>> {
        const login = await load();
        if (!login) {
            await expire(login);
            throw new Error('Not signed in');
        }
        const attempt = () =>
            http.request<Value>({ ...request, headers: { Authorization: `Bearer ${login.tokens.accessToken}` } });

        const firstTokens = login.tokens;
        return attempt().catch(async (firstError: unknown) => {
            if (!isRefused(firstError)) {
                throw firstError;
            }
            try {
                if (login.tokens === firstTokens) {
                    await (login.refreshing ??= refresh(login));
                }
                return await attempt();
            } catch (error) {
                if (!isRefused(error)) {
                    throw error;
                }
                // The first refusal is the one that says why, such as a deleted account.
                await expire(login, firstError);
                throw firstError;
            }
        });
    }

    return {
        send,
        drop,
        tokens: async () => (await load())?.tokens,
        async keep(tokens: Tokens) {
            await secureStore.write(tokens);
            current = { tokens };
        },
        onSignedOut(listener: (refusal: unknown) => void) {
            signedOutListeners.add(listener);
            return () => {
                signedOutListeners.delete(listener);
            };
        },
    };
}
