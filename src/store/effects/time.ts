import { dateAt, SECOND } from '../../domain/calendar';
import { stateAt } from '../../domain/session';
import { isOver } from '../../domain/shieldRecord';
import { inTurn, quietly, type Effect, type Step } from '../effect';
import { selectRecord, selectSessionState, selectToday } from '../selectors';
import { observed } from '../slices/status';
import { settingsEdited } from '../slices/user';
import { turnDay } from './history';
import { reconcile } from './record';

export const readClock =
    (): Step =>
    (dispatch, _, { clock }) => {
        const skew = Math.round((clock.now() - clock.sessionNow()) / SECOND) * SECOND;
        dispatch(observed({ clock: { skew, uses24Hours: clock.uses24Hours() } }));
        dispatch(settingsEdited({ timezone: clock.zone().name }));
    };

/** Brings the store up to the present, however much time has passed. */
export const catchUp = () =>
    inTurn('record', async dispatch => {
        await dispatch(quietly(turnDay()));
        await dispatch(quietly(reconcile()));
        dispatch(readClock());
    });

/** Runs every second, and dispatches nothing unless a deadline or midnight has passed. */
export const checkDeadlines =
    (): Effect =>
    async (dispatch, getState, { clock, queues }) => {
        const state = getState();
        const record = selectRecord(state);
        const now = clock.sessionNow();
        const behind =
            (record !== null && isOver(record, now)) ||
            stateAt(record, now) !== selectSessionState(state) ||
            dateAt(clock.now(), clock.zone()) !== selectToday(state);
        if (behind && queues.record.pendingCount === 0) {
            await dispatch(catchUp());
        }
    };
