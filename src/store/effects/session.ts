import { nanoid } from '@reduxjs/toolkit';
import type { Exercise } from '../../domain/pose';
import { itemCount } from '../../domain/selection';
import { abandoned, newRecord, resumed, withBreak, type SessionPlan } from '../../domain/session';
import { blocks, liftAt, type ShieldRecord } from '../../domain/shieldRecord';
import { withSet } from '../../domain/unlocks';
import { inTurn, orSay, quietly, type Effect } from '../effect';
import { selectCounts, selectProfile } from '../selectors';
import { observed, toasted } from '../slices/status';
import type { RootState } from '../state';
import { arrangeTriggers, follow, readAccess, reconcile } from './record';
import { readSelection } from './selection';

type StartResult = 'running' | 'noAccess' | 'nothingSelected';

const start =
    (plan: SessionPlan): Effect<StartResult> =>
    async (dispatch, getState, { accountId, blocker, clock }) => {
        if (await dispatch(reconcile())) {
            return 'running';
        }
        if (blocks(plan.mode)) {
            if (!(await dispatch(readAccess()))) {
                dispatch(toasted('Blocking is unavailable, so only Chill can start.'));
                return 'noAccess';
            }
            await dispatch(readSelection());
            if (itemCount(selectCounts(getState())) === 0) {
                return 'nothingSelected';
            }
        }

        const owner = { sessionId: nanoid(), accountId, theme: selectProfile(getState()).theme };
        const record = newRecord(plan, owner, clock.now(), clock.zone());
        try {
            if (blocks(plan.mode)) {
                await blocker.scheduleEnd(record.endsAt);
            }
            await blocker.applyShield(record);
        } catch (error) {
            // iOS holds few timers, so a failed Start leaves none behind.
            await blocker.removeShield();
            throw error;
        }
        dispatch(observed({ blocked: selectCounts(getState()) }));
        await dispatch(follow(record));
        return 'running';
    };

export const beginSession = (plan: SessionPlan) =>
    orSay('The session couldn’t be saved or its shield put up, so it didn’t start.', inTurn('record', start(plan)));

type Transition = (record: ShieldRecord, now: number, state: RootState) => ShieldRecord | null;

/** One user action is one write of the record. A lift's end is arranged before the lift begins. */
const amend = (transition: Transition) =>
    inTurn('record', async (dispatch, getState, { blocker, clock }) => {
        const record = await dispatch(reconcile());
        const now = clock.sessionNow();
        const next = record && transition(record, now, getState());
        if (!next) {
            return null;
        }
        const lift = liftAt(next, now);
        if (lift && lift !== liftAt(record, now)) {
            await dispatch(arrangeTriggers([lift.until]));
        }
        await blocker.applyShield(next);
        await dispatch(quietly(follow(next)));
        return next;
    });

export const takeBreak = (minutes: number) =>
    orSay(
        'The break couldn’t be timed, so the shield stays. No break was used.',
        amend((record, now) => withBreak(record, minutes, now)),
    );

export const resumeNow = () => orSay('The break couldn’t be ended. Try again.', amend(resumed));

export const endEarly = () => orSay('The session couldn’t be ended. Try again.', amend(abandoned));

/** Gives the minutes granted, or nothing if the set could not be recorded. */
export const finishSet =
    (exercise: Exercise): Effect<number | undefined> =>
    async dispatch => {
        const set = { id: nanoid(), exercise };
        const grant = amend((record, now, { device }) => withSet(record, set, device.unlockCharges, now));
        const next = await dispatch(
            orSay('The unlock couldn’t be timed, so the shield stays. No minutes were used.', grant),
        );
        const grantedMin = next?.grants.at(-1)?.grantedMin;
        if (grantedMin === 0) {
            dispatch(toasted('Unlock cap reached. No minutes were added.'));
        }
        return grantedMin;
    };

export const rethemeShield = () =>
    amend((record, _, state) => {
        const { theme } = selectProfile(state);
        return record.theme === theme ? null : { ...record, theme };
    });
