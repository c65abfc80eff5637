import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import type { Account } from '../../common/api';
import type { Services } from '../services/Services';
import type { MonthArchive } from './persistence/monthArchive';
import { toasted } from './slices/status';
import type { RootState } from './state';

/** Work of one kind runs one piece at a time. The kinds are apart, so a slow network never holds up a session. */
export const createQueues = () => ({
    /** Whatever touches the shield record or the month keys. */
    record: pLimit(1),
    sync: pLimit(1),
    summaries: pLimit(1),
    reminders: pLimit(1),
    liveActivity: pLimit(1),
});

type Queues = ReturnType<typeof createQueues>;

export interface Runtime extends Services {
    /** Empty while nobody's data is open. */
    accountId: string;
    archive: MonthArchive;
    queues: Queues;
    /** Rejects unless the state has reached the disk. */
    save(): Promise<void>;
    /** Closes this store and opens the one that is now due, with what a sign-in brought. */
    reopen(account?: Account): Promise<void>;
}

export type Effect<Result = void> = ThunkAction<Promise<Result>, RootState, Runtime, UnknownAction>;
export type Step = ThunkAction<void, RootState, Runtime, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, Runtime, UnknownAction>;

export const inTurn =
    <Result>(queue: keyof Queues, effect: Effect<Result>): Effect<Result> =>
    (dispatch, _, { queues }) =>
        queues[queue](() => dispatch(effect));

/** For what the user asked for: a failure is said in a toast. */
export const orSay =
    <Result>(failure: string, effect: Effect<Result>): Effect<Result | undefined> =>
    dispatch =>
        dispatch(effect).catch(() => {
            dispatch(toasted(failure));
            return undefined;
        });

/** For upkeep, which the next launch, return or change tries again. */
export const quietly =
    (effect: Effect<unknown>): Effect<unknown> =>
    dispatch =>
        dispatch(effect).catch(() => undefined);
