import { outcomeOf } from '../../domain/outcome';
import { stateAt } from '../../domain/session';
import { blocks, isOver, liftAt, type ShieldRecord } from '../../domain/shieldRecord';
import { quietly, type Effect } from '../effect';
import { accessRead, recordMirrored, sessionFinished } from '../events';
import { selectDeleted, selectGoalMin, selectRecord } from '../selectors';
import { observed, troubleMet } from '../slices/status';
import { reopenMonthsOf } from './history';

// Keeps the store in step with the native record. Callers run all of this in turn.

export const readAccess =
    (): Effect<boolean> =>
    async (dispatch, _, { blocker }) => {
        const access = await blocker.readAccess();
        dispatch(accessRead(access));
        return access.status === 'approved';
    };

/** Without access there is no shield to bring back, and the system takes no timers. */
export const arrangeTriggers =
    (deadlines: number[]): Effect =>
    async (dispatch, _, { blocker }) => {
        if (await dispatch(readAccess())) {
            for (const deadline of deadlines) {
                await blocker.scheduleEnd(deadline);
            }
        }
    };

/** Hands the whole record to the device, its triggers first, so that no kill leaves a shield without an end. */
export const enforce =
    (record: ShieldRecord): Effect =>
    async (dispatch, _, { blocker, clock }) => {
        const now = clock.sessionNow();
        if (blocks(record.mode) && !isOver(record, now)) {
            const lift = liftAt(record, now);
            await dispatch(arrangeTriggers(lift ? [lift.until, record.endsAt] : [record.endsAt]));
        }
        await blocker.applyShield(record);
    };

const addToHistory =
    (record: ShieldRecord): Effect =>
    async (dispatch, getState, { clock }) => {
        const outcome = outcomeOf(record);
        await dispatch(reopenMonthsOf(outcome.shares.map(share => share.date)));
        dispatch(sessionFinished({ outcome, goalMin: selectGoalMin(getState()), now: clock.now() }));
    };

/** Mirrors the record. One that is over goes into history, once, and is removed only after that is on disk. */
export const follow =
    (record: ShieldRecord): Effect =>
    async (dispatch, getState, { blocker, clock, save }) => {
        const now = clock.sessionNow();
        dispatch(recordMirrored(record));
        if (getState().account.session.savedId !== record.sessionId) {
            dispatch(observed({ sessionState: stateAt(record, now) }));
            if (!isOver(record, now)) {
                await dispatch(quietly(save));
                return;
            }
            await dispatch(addToHistory(record));
        }
        // A full disk must not hold up the wipe of a deleted account.
        await dispatch(selectDeleted(getState()) ? quietly(save) : save);
        await blocker.removeShield();
    };

const liftEverything =
    (): Effect =>
    async (dispatch, getState, { blocker, clock }) => {
        const mirror = selectRecord(getState());
        const now = clock.sessionNow();
        await blocker.removeShield();
        dispatch(troubleMet('recordLost'));
        if (mirror) {
            const abandonedAt = Math.max(now, mirror.startedAt);
            await dispatch(addToHistory(isOver(mirror, now) ? mirror : { ...mirror, abandonedAt }));
        }
    };

/** Reads the record, rebuilding a damaged one, and gives the session that is still running. */
export const reconcile =
    (): Effect<ShieldRecord | null> =>
    async (dispatch, getState, { accountId, blocker, reopen }) => {
        let reading = await blocker.readShield();
        const mirror = selectRecord(getState());
        if (reading.status === 'damaged' && mirror) {
            await dispatch(quietly(enforce(mirror)));
            reading = await blocker.readShield();
        }

        if (reading.status === 'damaged') {
            await dispatch(liftEverything());
        } else if (reading.status === 'none') {
            dispatch(recordMirrored(null));
            dispatch(observed({ sessionState: 'scheduled' }));
        } else if (reading.record.accountId === accountId) {
            dispatch(observed({ blocked: reading.counts }));
            await dispatch(follow(reading.record));
        } else {
            // The record could not be read at launch, so the wrong account was opened.
            reopen();
            throw new Error('Another account’s session is on this phone');
        }
        return selectRecord(getState());
    };
