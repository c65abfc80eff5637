import { combineSlices } from '@reduxjs/toolkit';
import type { DeviceState } from './slices/device';
import { historySlice } from './slices/history';
import { milestonesSlice } from './slices/milestones';
import { selectionSlice } from './slices/selection';
import { sessionSlice } from './slices/session';
import type { statusSlice } from './slices/status';
import { summariesSlice } from './slices/summaries';
import { tasksSlice } from './slices/tasks';
import { userSlice } from './slices/user';

/** These slices are stored as one value, so an action that touches several is saved whole or not at all. */
export const accountReducer = combineSlices(
    userSlice,
    selectionSlice,
    sessionSlice,
    historySlice,
    milestonesSlice,
    tasksSlice,
    summariesSlice,
);

export type AccountState = ReturnType<typeof accountReducer>;

export interface RootState {
    device: DeviceState;
    account: AccountState;
    status: ReturnType<typeof statusSlice.reducer>;
}
