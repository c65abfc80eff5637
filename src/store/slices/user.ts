import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account, AccountChanges, Settings, UserProfile } from '../../../common/api';
import { FIRST_PROFILE, FIRST_SETTINGS } from '../../../common/defaults';
import { accessRead, accountFetched } from '../events';

interface UserState {
    profile: UserProfile;
    settings: Settings;
    onboarded: boolean;
    /** This phone asked the server to delete the account, and has had no answer yet. */
    deletionAsked: boolean;
    /** The server's copy as last seen. Whatever differs from it is waiting to be uploaded. */
    onServer: Omit<Account, 'days'>;
}

const profile: UserProfile = { id: '', authSubject: '', email: '', createdAt: '', ...FIRST_PROFILE };

const initialState: UserState = {
    profile,
    settings: FIRST_SETTINGS,
    onboarded: false,
    deletionAsked: false,
    onServer: { profile, settings: FIRST_SETTINGS, streak: { current: 0, best: 0, lastMetDate: null }, milestones: [] },
};

export const changedFields = <Fields extends object>(now: Fields, before: Fields) =>
    Object.fromEntries(
        Object.entries(now).filter(([field, value]) => value !== before[field as keyof Fields]),
    ) as Partial<Fields>;

export const userSlice = createSlice({
    name: 'user',
    initialState,
    reducers: {
        profileEdited(state, { payload }: PayloadAction<AccountChanges['profile']>) {
            Object.assign(state.profile, payload);
        },
        settingsEdited(state, { payload }: PayloadAction<Partial<Settings>>) {
            Object.assign(state.settings, payload);
        },
        onboardingFinished(state) {
            state.onboarded = true;
        },
        deletionAwaited(state, { payload }: PayloadAction<boolean>) {
            state.deletionAsked = payload;
        },
        changesUploaded({ onServer }, { payload }: PayloadAction<AccountChanges>) {
            Object.assign(onServer.profile, payload.profile);
            Object.assign(onServer.settings, payload.settings);
            Object.assign(onServer.streak, payload.streak);
            onServer.milestones = payload.milestones ?? onServer.milestones;
        },
    },
    extraReducers: builder =>
        builder
            .addCase(accessRead, (state, { payload }) => {
                state.settings.screenTimeAuth = payload.status;
            })
            .addCase(accountFetched, (state, { payload }) => {
                // Access and zone describe this phone, so another phone's never replace them.
                const { screenTimeAuth, timezone } = state.settings;
                const waiting = changedFields(state.settings, state.onServer.settings);
                state.settings = { ...payload.settings, ...waiting, screenTimeAuth, timezone };
                state.profile = { ...payload.profile, ...changedFields(state.profile, state.onServer.profile) };
                state.onServer = payload;
            }),
});

export const { profileEdited, settingsEdited, onboardingFinished, deletionAwaited, changesUploaded } =
    userSlice.actions;
