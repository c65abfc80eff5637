import { blocks } from '../../domain/shieldRecord';
import type { AccessKind } from '../../services/Blocker';
import { inTurn, quietly, type Effect } from '../effect';
import { selectRecord } from '../selectors';
import { toasted } from '../slices/status';
import { enforce, readAccess, reconcile } from './record';
import { readSelection } from './selection';

/** Access may have gone and come back unseen, taking the system's timers with it, so they are always set again. */
const restoreShield = () =>
    inTurn('record', async dispatch => {
        const record = await dispatch(reconcile());
        if (record && blocks(record.mode)) {
            await dispatch(enforce(record));
        }
    });

export const checkAccess = (): Effect => async (dispatch, getState) => {
    if ((await dispatch(readAccess())) && selectRecord(getState())) {
        await dispatch(restoreShield());
    }
    await dispatch(readSelection());
};

export const requestAccess =
    (kind?: AccessKind): Effect =>
    async (dispatch, _, { blocker }) => {
        // The system's own words name the cause, such as a missing passcode.
        await blocker
            .requestAuth(kind)
            .catch((error: Error) => dispatch(toasted(`Access couldn’t be requested. ${error.message}`)));
        await dispatch(quietly(checkAccess()));
    };
