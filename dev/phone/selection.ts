import type { NativeCounts } from '../../src/native/NativeBlocker';
import { isIos, refusal, type Core, type Process } from './core';
import { storedShield, unfinishedSession, wakeMonitor } from './monitor';
import { noItems, type Items, type Selection } from './state';

export const maxPerKind = (core: Core) => (isIos(core) ? 50 : 5000);

export const nothingSelected = (): Selection => ({ typed: noItems(), picked: noItems() });

export const countsOf = ({ typed, picked }: Selection): NativeCounts => ({
    appCount: typed.apps.length + picked.apps.length,
    categoryCount: typed.categories.length + picked.categories.length,
    webDomainCount: typed.sites.length + picked.sites.length,
});

export const savedSelection = (core: Core, accountId: string) =>
    core.state.selections[accountId] ?? { ...nothingSelected(), token: '', voided: false };

const union = (a: Items, b: Items): Items => ({
    apps: [...new Set([...a.apps, ...b.apps])],
    categories: [...new Set([...a.categories, ...b.categories])],
    sites: [...new Set([...a.sites, ...b.sites])],
});

/** The blocker module's calls that read and edit a selection. */
export function selectionCalls(core: Core, process: Process) {
    const { state } = core;
    let draft = noItems();
    let editing: string | undefined;

    async function summariseSelection(accountId: string) {
        const saved = savedSelection(core, accountId);
        return { token: saved.token, counts: countsOf(saved), voided: saved.voided };
    }

    return {
        summariseSelection,

        async openSelection(accountId: string) {
            const { typed, picked } = savedSelection(core, accountId);
            [draft, editing] = [picked, accountId];
            return JSON.stringify(typed);
        },

        async pickSelection() {
            if (!isIos(core) || state.access !== 'approved') {
                throw refusal('The system picker is not available');
            }
            draft = await new Promise<Items>(close => (process.picker = { draft, close }));
            return countsOf({ typed: noItems(), picked: draft });
        },

        async saveSelection(accountId: string, choices: string) {
            if (isIos(core) && editing !== accountId) {
                throw refusal('No edit is under way');
            }
            const selection: Selection = { typed: JSON.parse(choices), picked: draft };
            const record = unfinishedSession(core)?.record;
            const running = record?.accountId === accountId && record.mode !== 'chill' ? storedShield(core) : null;
            const before = running?.selection ?? nothingSelected();
            const merged = { typed: union(before.typed, selection.typed), picked: union(before.picked, draft) };
            if (Object.values(countsOf(merged)).some(count => count > maxPerKind(core))) {
                throw refusal('Too many items', 'over_limit');
            }
            state.selections[accountId] = { ...selection, token: `selection-${++state.saveCount}`, voided: false };
            if (running) {
                running.selection = merged;
                wakeMonitor(core);
            }
            return summariseSelection(accountId);
        },

        async eraseSelection(accountId: string) {
            delete state.selections[accountId];
        },
    };
}
