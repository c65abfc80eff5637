import { createAction } from '@reduxjs/toolkit';
import type { Account } from '../../common/api';
import type { Outcome } from '../domain/outcome';
import type { ShieldRecord } from '../domain/shieldRecord';
import type { Access } from '../services/Blocker';

// What more than one slice answers to.

export const recordMirrored = createAction<ShieldRecord | null>('recordMirrored');

export const sessionFinished = createAction<{ outcome: Outcome; goalMin: number; now: number }>('sessionFinished');

export const accessRead = createAction<Access>('accessRead');

export const dayBegan = createAction<string>('dayBegan');

export const taskTicked = createAction<{ id: string; done: boolean; date: string; goalMin: number; now: number }>(
    'taskTicked',
);

export const accountFetched = createAction<Omit<Account, 'days'>>('accountFetched');

/** These sessions, exercise sets and tasks now live under their month's key. */
export const entriesArchived = createAction<string[]>('entriesArchived');
