import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Session } from '../../domain/outcome';
import { BREAK_MINUTES, type SessionPlan } from '../../domain/session';
import type { ShieldRecord } from '../../domain/shieldRecord';
import { recordMirrored, sessionFinished } from '../events';

interface SessionSlice {
    /** What Start would begin. */
    plan: SessionPlan;
    breakMin: number;
    /** A mirror of the native record, which wins. */
    record: ShieldRecord | null;
    /** The last session that went into history; its record may outlive that by a kill. */
    savedId: string | null;
    /** The session whose completion sheet is due. */
    justFinished: Session | null;
}

const initialState: SessionSlice = {
    plan: { mode: 'focus', plannedMin: 25 },
    breakMin: BREAK_MINUTES.max,
    record: null,
    savedId: null,
    justFinished: null,
};

export const sessionSlice = createSlice({
    name: 'session',
    initialState,
    reducers: {
        planEdited(state, { payload }: PayloadAction<Partial<SessionPlan>>) {
            Object.assign(state.plan, payload);
        },
        breakLengthChosen(state, { payload }: PayloadAction<number>) {
            state.breakMin = payload;
        },
        completionSeen(state) {
            state.justFinished = null;
        },
    },
    extraReducers: builder =>
        builder
            .addCase(recordMirrored, (state, { payload: record }) => {
                if (record?.sessionId !== state.savedId && JSON.stringify(record) !== JSON.stringify(state.record)) {
                    state.record = record;
                }
            })
            .addCase(sessionFinished, (state, { payload: { outcome } }) => {
                state.record = null;
                state.savedId = outcome.session.id;
                state.justFinished = outcome.session;
            }),
});

export const { planEdited, breakLengthChosen, completionSeen } = sessionSlice.actions;
