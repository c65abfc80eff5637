import { isoAt } from '../../domain/calendar';
import type { Choices } from '../../domain/selection';
import type { SelectionSummary } from '../../services/Blocker';
import { inTurn, quietly, type Effect, type Step } from '../effect';
import { selectionRead } from '../slices/selection';
import { reconcile } from './record';

const note =
    (summary: SelectionSummary): Step =>
    (dispatch, _, { accountId, clock }) => {
        dispatch(selectionRead({ ...summary, id: accountId, updatedAt: isoAt(clock.now()) }));
    };

export const readSelection =
    (): Effect =>
    async (dispatch, _, { accountId, blocker }) =>
        dispatch(note(await blocker.summariseSelection(accountId)));

export const saveSelection = (choices: Choices) =>
    inTurn('record', async (dispatch, _, { accountId, blocker }) => {
        const summary = await blocker.saveSelection(accountId, choices);
        if (summary === 'overLimit') {
            return summary;
        }
        dispatch(note(summary));
        await dispatch(quietly(reconcile()));
        return 'saved';
    });
