import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SummariesPage } from '../../../common/api';
import { NOTHING_SELECTED, type SelectionCounts } from '../../domain/selection';
import type { State } from '../../domain/session';
import type { Access } from '../../services/Blocker';
import { accessRead, dayBegan, sessionFinished } from '../events';

export type Trouble = 'unreadable' | 'damaged' | 'unsaved' | 'recordLost';

/** What holds for this launch only; none of it is stored. */
interface StatusState {
    /** Whose data is open. After a forced sign-out it outlasts the sign-in until the session is over. */
    accountId: string | null;
    /** Another store has taken this one's place. */
    closed: boolean;
    today: string;
    /** `skew` is the wall clock's lead over the session's. A new object whenever clock or zone may have changed. */
    clock: { skew: number; uses24Hours: boolean };
    sessionState: State;
    blocked: SelectionCounts;
    access: Access | null;
    liveActivityShown: boolean | null;
    notificationsAllowed: boolean;
    earlierSummaries: SummariesPage;
    troubles: Trouble[];
    toast: { text: string } | null;
}

const initialState: StatusState = {
    accountId: null,
    closed: false,
    today: '',
    clock: { skew: 0, uses24Hours: false },
    sessionState: 'scheduled',
    blocked: NOTHING_SELECTED,
    access: null,
    liveActivityShown: null,
    notificationsAllowed: true,
    earlierSummaries: { summaries: [], hasMore: false },
    troubles: [],
    toast: null,
};

export const statusSlice = createSlice({
    name: 'status',
    initialState,
    reducers: {
        observed(state, { payload }: PayloadAction<Partial<StatusState>>) {
            Object.assign(state, payload);
        },
        toasted(state, { payload: text }: PayloadAction<string>) {
            state.toast = { text };
        },
        troubleMet(state, { payload }: PayloadAction<Trouble>) {
            if (!state.troubles.includes(payload)) {
                state.troubles.push(payload);
            }
        },
        troubleOver(state, { payload }: PayloadAction<Trouble>) {
            if (state.troubles.includes(payload)) {
                state.troubles = state.troubles.filter(trouble => trouble !== payload);
            }
        },
    },
    extraReducers: builder =>
        builder
            .addCase(accessRead, (state, { payload }) => {
                state.access = payload;
            })
            .addCase(dayBegan, (state, { payload }) => {
                state.today = payload;
            })
            .addCase(sessionFinished, state => {
                state.sessionState = 'scheduled';
            }),
});

export const { observed, toasted, troubleMet, troubleOver } = statusSlice.actions;
