import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Milestone } from '../../../common/api';
import type { MilestoneKind } from '../../../common/kinds';
import { accountFetched } from '../events';
import { completionSeen } from './session';

interface MilestonesState {
    earned: Milestone[];
    /** Those that the next completion sheet names. */
    unannounced: MilestoneKind[];
}

const initialState: MilestonesState = { earned: [], unannounced: [] };

const isNew = (state: MilestonesState, kind: MilestoneKind) => !state.earned.some(known => known.kind === kind);

export const milestonesSlice = createSlice({
    name: 'milestones',
    initialState,
    reducers: {
        milestonesAwarded(state, { payload }: PayloadAction<{ kinds: MilestoneKind[]; earnedAt: string }>) {
            for (const kind of payload.kinds.filter(reached => isNew(state, reached))) {
                state.earned.push({ id: kind, kind, earnedAt: payload.earnedAt });
                state.unannounced.push(kind);
            }
        },
    },
    extraReducers: builder =>
        builder
            .addCase(accountFetched, (state, { payload }) => {
                state.earned.push(...payload.milestones.filter(({ kind }) => isNew(state, kind)));
            })
            .addCase(completionSeen, state => {
                state.unannounced = [];
            }),
});

export const { milestonesAwarded } = milestonesSlice.actions;
