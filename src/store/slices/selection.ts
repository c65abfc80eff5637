import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { BlockSelection } from '../../domain/selection';
import type { SelectionSummary } from '../../services/Blocker';

interface SelectionState {
    saved: BlockSelection | null;
    /** The phone no longer has all that the user chose: access was granted anew, or a backup was restored. */
    lost: boolean;
}

const initialState: SelectionState = { saved: null, lost: false };

export const selectionSlice = createSlice({
    name: 'selection',
    initialState,
    reducers: {
        selectionRead(state, { payload }: PayloadAction<SelectionSummary & { id: string; updatedAt: string }>) {
            const { id, token, counts, voided, updatedAt } = payload;
            state.lost = token ? voided : state.lost || state.saved !== null;
            if (!token) {
                state.saved = null;
            } else if (state.saved?.opaqueToken === token) {
                Object.assign(state.saved, counts);
            } else {
                state.saved = { id, opaqueToken: token, ...counts, updatedAt };
            }
        },
    },
});

export const { selectionRead } = selectionSlice.actions;
