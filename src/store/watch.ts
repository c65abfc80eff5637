import type { Store } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import { shallowEqual } from 'react-redux';
import type { Services } from '../services/Services';
import { inTurn, quietly, type AppDispatch, type Effect } from './effect';
import { checkAccess } from './effects/access';
import { forgetAccount, heedSignOut, leaveAccount } from './effects/account';
import { archivePast, awardMilestones } from './effects/history';
import { checkNotifications, showLiveActivity, updateReminders } from './effects/notifications';
import { rethemeShield } from './effects/session';
import { updateSummaries } from './effects/summaries';
import { download, upload } from './effects/sync';
import { catchUp, checkDeadlines, readClock } from './effects/time';
import {
    selectDays,
    selectDeleted,
    selectHasAccess,
    selectInSession,
    selectProfile,
    selectRecord,
    selectSettings,
    selectSignedIn,
    selectTally,
    selectToday,
    selectUnsentChanges,
} from './selectors';
import type { RootState } from './state';

export type AppStore = Pick<Store<RootState>, 'getState' | 'subscribe'> & { dispatch: AppDispatch };

const TICKS_BETWEEN_RETRIES = 30;

const refreshFromServer =
    (options?: { retry: boolean }): Effect =>
    async dispatch => {
        await dispatch(download());
        await dispatch(updateSummaries(options));
    };

/** Keeps the phone and the server in step with the store. Gives the function that stops it. */
export function watch({ dispatch, getState, subscribe }: AppStore, { api, blocker, clock, device, push }: Services) {
    const stops: (() => void)[] = [];
    const stopAll = () => stops.forEach(stop => stop());
    const run = (effect: Effect<unknown>) => dispatch(quietly(effect));

    /** Many changes in a row ask for one more run, not for one each. */
    function coalesced(effect: () => Effect<unknown>) {
        const runs = pLimit(1);
        return () => runs.pendingCount === 0 && runs(() => run(effect()));
    }

    /** Acts now, and again whenever one of the inputs changes. */
    function keep(inputsOf: (state: RootState) => unknown[], act: (state: RootState) => void) {
        let inputs: unknown[] | undefined;
        const check = () => {
            const before = inputs;
            inputs = inputsOf(getState());
            if (!shallowEqual(before, inputs)) {
                act(getState());
            }
        };
        stops.push(subscribe(check));
        check();
    }

    // Each session has a clock of its own.
    keep(
        state => [selectRecord(state)?.sessionId],
        () => dispatch(readClock()),
    );

    let cardSessionId = selectRecord(getState())?.sessionId;
    keep(
        state => [selectRecord(state), selectHasAccess(state), state.status.clock, state.status.notificationsAllowed],
        coalesced(() => {
            const shownBefore = cardSessionId;
            cardSessionId = selectRecord(getState())?.sessionId;
            return inTurn('liveActivity', showLiveActivity(cardSessionId === shownBefore ? 'update' : 'start'));
        }),
    );

    // The blank state that stands in for unread data says nothing about the user's choices.
    if (!getState().status.troubles.includes('unreadable')) {
        keep(
            state => [selectProfile(state).theme],
            state => {
                device.applyTheme(selectProfile(state).theme);
                if (selectRecord(state)) {
                    run(rethemeShield());
                }
            },
        );
        keep(
            state => [
                selectSignedIn(state),
                state.account.user.onboarded,
                selectProfile(state).notificationsOn,
                selectSettings(state),
                selectDays(state),
                selectRecord(state),
                state.status.clock,
                state.status.notificationsAllowed,
            ],
            coalesced(() => inTurn('reminders', updateReminders())),
        );
    }

    const { accountId } = getState().status;
    if (accountId === null) {
        return stopAll;
    }

    const leaveIfDue = () => !selectSignedIn(getState()) && !selectInSession(getState()) && run(leaveAccount());
    const checkPermissions = () => [checkAccess(), checkNotifications()].forEach(run);
    const uploadSoon = coalesced(upload);
    const saveAgain = () => run((_, __, { save }) => save());
    const retryWaiting = () => {
        uploadSoon();
        leaveIfDue();
    };
    let ticks = 0;

    stops.push(
        api.onSignedOut(cause => run(heedSignOut(cause))),
        blocker.onAccessChange(() => run(checkAccess())),
        clock.onChange(() => run(catchUp())),
        clock.onTick(() => {
            run(checkDeadlines());
            if (++ticks % TICKS_BETWEEN_RETRIES === 0) {
                if (getState().status.troubles.includes('unsaved')) {
                    saveAgain();
                }
                retryWaiting();
            }
        }),
        device.onForeground(() => {
            run(catchUp());
            checkPermissions();
            saveAgain();
            retryWaiting();
        }),
        ...(push ? [push.onMessage(() => run(refreshFromServer()))] : []),
    );

    if (selectDeleted(getState())) {
        run(forgetAccount());
    }
    checkPermissions();
    keep(
        state => [selectTally(state)],
        () => dispatch(awardMilestones()),
    );
    keep(
        state => [selectToday(state)],
        () => [inTurn('record', archivePast()), refreshFromServer({ retry: true })].forEach(run),
    );
    keep(state => [selectUnsentChanges(state), selectDays(state)], uploadSoon);
    keep(state => [selectSignedIn(state), selectInSession(state)], leaveIfDue);

    return stopAll;
}
