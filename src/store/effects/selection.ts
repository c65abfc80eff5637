import { isoAt } from '../../domain/calendar';
import type { Choices, PhoneApp, SelectionCounts } from '../../domain/selection';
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

export interface OpenSelection {
    choices: Choices;
    /** What the system picker holds, which JavaScript can only count. */
    picked: SelectionCounts;
    apps: PhoneApp[];
    unknownBrowsers: string[];
}

export const openSelection =
    (): Effect<OpenSelection> =>
    async (_, __, { accountId, blocker }) => {
        const [choices, { counts }, apps, unknownBrowsers] = await Promise.all([
            blocker.openSelection(accountId),
            blocker.summariseSelection(accountId),
            blocker.listApps(),
            blocker.listUnknownBrowsers(),
        ]);
        const picked = {
            appCount: counts.appCount - choices.apps.length,
            categoryCount: counts.categoryCount - choices.categories.length,
            webDomainCount: counts.webDomainCount - choices.sites.length,
        };
        return { choices, picked, apps, unknownBrowsers };
    };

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
