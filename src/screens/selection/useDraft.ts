import { useState } from 'react';
import { counted, grouped } from '../../../common/amounts';
import { useServices } from '../../context/services';
import { itemCount, type Choices, type SelectionCounts } from '../../domain/selection';
import { useAppDispatch } from '../../hooks/store';
import { saveSelection, type OpenSelection } from '../../store/effects/selection';

export interface Draft extends Choices {
    picked: SelectionCounts;
}

export const toggled = <Item>(items: Item[], item: Item) =>
    items.includes(item) ? items.filter(other => other !== item) : [...items, item];

function overLimitText({ picked, sites }: Draft, maxPerKind: number): string {
    const most = grouped(maxPerKind);
    const websites = picked.webDomainCount + sites.length;
    const tooMany = [
        picked.appCount > maxPerKind && counted(picked.appCount, 'app'),
        picked.categoryCount > maxPerKind && counted(picked.categoryCount, 'category', 'categories'),
        websites > maxPerKind && counted(websites, 'website'),
    ].find(Boolean);
    return tooMany
        ? `You chose ${tooMany}, and this phone can block up to ${most}.`
        : `With what this session already blocks, that passes this phone’s limit of ${most} of each kind.`;
}

/** The selection as it is being edited. Nothing reaches the shield before `save`. */
export function useDraft({ choices, picked }: OpenSelection) {
    const { maxPerKind } = useServices().blocker.abilities;
    const dispatch = useAppDispatch();
    const [draft, setDraft] = useState<Draft>({ ...choices, picked });
    const [changed, setChanged] = useState(false);
    const [problem, setProblem] = useState<string>();

    function edit(changes: Partial<Draft>) {
        setDraft(before => ({ ...before, ...changes }));
        setChanged(true);
        setProblem(undefined);
    }

    /** Takes the sites, since some may have been added in this same press. */
    async function save(sites: string[]) {
        const { apps, categories } = draft;
        const result = await dispatch(saveSelection({ apps, categories, sites })).catch(() => 'failed' as const);
        if (result === 'saved') {
            setChanged(false);
        } else {
            setProblem(
                result === 'overLimit'
                    ? overLimitText({ ...draft, sites }, maxPerKind)
                    : 'Your selection couldn’t be saved. Try again.',
            );
        }
        return result === 'saved';
    }

    const count = draft.apps.length + draft.categories.length + draft.sites.length + itemCount(draft.picked);
    return { draft, count, changed, problem, edit, save };
}
