import type { Account, AccountChanges, DayStat, Refusal, SummariesPage, WeeklySummary } from '../../common/api';

export type ApiFailure = Refusal['code'] | 'offline' | 'timeout';

export type Reply<Value> = { ok: true; value: Value } | { ok: false; failure: ApiFailure };

/** The backend. It keeps the tokens to itself, and its calls never reject. */
export interface Api {
    requestCode(email: string): Promise<Reply<unknown>>;
    signIn(email: string, code: string): Promise<Reply<Account>>;
    /** Drops the tokens at once and revokes them if the server can be reached. */
    signOut(): Promise<void>;
    /** Fires when the server has refused a refresh; the tokens are gone by then. */
    onSignedOut(listener: (cause: ApiFailure) => void): () => void;

    readAccount(since?: string): Promise<Reply<Account>>;
    updateAccount(changes: AccountChanges): Promise<Reply<unknown>>;
    /** Answers with the version of the day that won. */
    putDay(day: DayStat): Promise<Reply<DayStat>>;
    deleteAccount(): Promise<Reply<unknown>>;

    listSummaries(before?: string): Promise<Reply<SummariesPage>>;
    generateSummary(weekStart: string): Promise<Reply<WeeklySummary>>;
}
