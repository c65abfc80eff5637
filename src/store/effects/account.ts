import type { ApiFailure } from '../../services/Api';
import { inTurn, orSay, quietly, type Effect } from '../effect';
import { selectMaySync } from '../selectors';
import { accountDeleted, signedIn, signedOut } from '../slices/device';
import { completionSeen } from '../slices/session';
import { toasted } from '../slices/status';
import { deletionAwaited } from '../slices/user';
import { reconcile } from './record';
import { failureText } from './failureText';
import { endEarly } from './session';
import { upload } from './sync';

export const requestCode =
    (email: string): Effect<boolean> =>
    async (dispatch, _, { api }) => {
        const reply = await api.requestCode(email);
        if (!reply.ok) {
            dispatch(toasted(failureText(reply.failure)));
        }
        return reply.ok;
    };

export const signIn = (email: string, code: string) =>
    orSay(failureText('unsaved'), async (dispatch, _, runtime) => {
        // The last sign-out must be on disk, or a relaunch would open that account with the new tokens.
        await runtime.save();
        const reply = await runtime.api.signIn(email, code);
        if (!reply.ok) {
            dispatch(toasted(failureText(reply.failure)));
            return;
        }
        dispatch(signedIn(reply.value.profile.id));
        dispatch(quietly(async () => runtime.push?.register()));
        await runtime.reopen(reply.value);
    });

/** Closes an account that is no longer signed in, unless its session still runs. */
export const leaveAccount =
    (): Effect =>
    async (dispatch, _, { reopen }) => {
        if (!(await dispatch(inTurn('record', reconcile())))) {
            await reopen();
        }
    };

export const signOut = () =>
    orSay(
        'You couldn’t be signed out. Check that the phone has free space, then try again.',
        async (dispatch, _, { save }) => {
            // What is not on disk would go with the store.
            await save();
            await dispatch(endEarly());
            if (!(await dispatch(inTurn('record', reconcile())))) {
                dispatch(completionSeen());
                await dispatch(upload());
                dispatch(signedOut());
            }
        },
    );

/** For an account that the server has deleted. Only Lock-in makes the wipe wait. */
export const forgetAccount =
    (): Effect =>
    async (dispatch, _, { accountId }) => {
        dispatch(accountDeleted(accountId));
        await dispatch(endEarly());
        dispatch(completionSeen());
    };

/** A server whose database was lost also calls every account deleted, so only a phone that asked for it wipes. */
export const heedSignOut =
    (cause: ApiFailure): Effect<unknown> =>
    async (dispatch, getState) =>
        cause === 'account_deleted' && getState().account.user.deletionAsked
            ? dispatch(forgetAccount())
            : dispatch(signedOut());

/** Nothing on the phone changes until the server has confirmed. */
export const deleteAccount = () =>
    orSay('The account couldn’t be deleted. Try again.', async (dispatch, getState, { api, save }) => {
        if (!selectMaySync(getState())) {
            dispatch(toasted(failureText('unauthorized')));
            return;
        }
        if ((await dispatch(inTurn('record', reconcile())))?.mode === 'lockin') {
            return;
        }
        dispatch(deletionAwaited(true));
        await dispatch(quietly(save));
        const reply = await api.deleteAccount();
        if (!reply.ok && reply.failure !== 'account_deleted') {
            dispatch(deletionAwaited(reply.failure === 'timeout'));
            dispatch(toasted(failureText(reply.failure)));
            return;
        }
        await dispatch(forgetAccount());
    });

export const readStoreAgain =
    (): Effect =>
    (_, __, { reopen }) =>
        reopen();
