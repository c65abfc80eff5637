import axios, { AxiosError, isAxiosError } from 'axios';
import type { Refusal, SignedIn } from '../../common/api';
import { SECOND } from '../domain/calendar';
import type { Api, ApiFailure, Reply } from '../services/Api';
import type { SecureStore } from '../services/SecureStore';
import { createCredentials } from './credentials';

const TIMEOUT = 10 * SECOND;

function failureOf(error: unknown): ApiFailure {
    if (!isAxiosError<Partial<Refusal> | null>(error)) {
        return 'unavailable';
    }
    if (error.response) {
        return error.response.data?.code ?? 'unavailable';
    }
    return error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline';
}

const replyTo = <Value>(call: Promise<{ data: Value }>): Promise<Reply<Value>> =>
    call.then(
        ({ data }) => ({ ok: true, value: data }),
        (error: unknown) => ({ ok: false, failure: failureOf(error) }),
    );

export function createApi(baseURL: string, secureStore: SecureStore): Api {
    const http = axios.create({
        baseURL,
        timeout: TIMEOUT,
        // A proxy's page must not pass for an answer, whatever its status.
        responseType: 'json',
        transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
    });
    const credentials = createCredentials(http, secureStore);
    const { send } = credentials;

    async function signIn(email: string, code: string) {
        const { account, ...tokens } = (await http.post<SignedIn>('/auth/signin', { email, code })).data;
        await credentials.keep(tokens);
        return { data: account };
    }

    return {
        requestCode: email => replyTo(http.post('/auth/signin', { email })),
        signIn: (email, code) => replyTo(signIn(email, code)),
        async signOut() {
            const tokens = await credentials.tokens().catch(() => undefined);
            await credentials.drop();
            if (tokens) {
                // Not awaited: signing out must not wait for a connection.
                replyTo(http.post('/auth/signout', { refreshToken: tokens.refreshToken }));
            }
        },
        onSignedOut: listener => credentials.onSignedOut(refusal => listener(failureOf(refusal))),

        readAccount: since => replyTo(send({ url: '/me', params: { since } })),
        updateAccount: data => replyTo(send({ method: 'put', url: '/me', data })),
        putDay: data => replyTo(send({ method: 'put', url: '/stats/day', data })),
        deleteAccount: () => replyTo(send({ method: 'delete', url: '/me' })),

        listSummaries: before => replyTo(send({ url: '/summaries', params: { before } })),
        generateSummary: weekStart =>
            replyTo(send({ method: 'post', url: '/summaries/generate', data: { weekStart } })),
    };
}
