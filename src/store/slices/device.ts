import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { withCharges, type Charge } from '../../domain/unlocks';
import { recordMirrored } from '../events';

/** What belongs to the phone, whoever is signed in. */
export interface DeviceState {
    signedInAs: string | null;
    /** An account that the server has deleted and this phone has yet to wipe. */
    toErase: string | null;
    unlockCharges: Charge[];
}

const initialState: DeviceState = { signedInAs: null, toErase: null, unlockCharges: [] };

export const deviceSlice = createSlice({
    name: 'device',
    initialState,
    reducers: {
        signedIn(state, { payload }: PayloadAction<string>) {
            state.signedInAs = payload;
        },
        signedOut(state) {
            state.signedInAs = null;
        },
        accountDeleted(state, { payload }: PayloadAction<string>) {
            state.signedInAs = null;
            state.toErase = payload;
        },
        accountErased(state) {
            state.toErase = null;
            state.unlockCharges = [];
        },
    },
    extraReducers: builder =>
        builder.addCase(recordMirrored, (state, { payload: record }) => {
            if (record) {
                state.unlockCharges = withCharges(state.unlockCharges, record);
            }
        }),
});

export const { signedIn, signedOut, accountDeleted, accountErased } = deviceSlice.actions;
