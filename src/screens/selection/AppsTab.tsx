import { useState } from 'react';
import { Field } from '../../components/Field';
import { LayoutGrid } from '../../components/icons';
import { RowList } from '../../components/RowList';
import type { PhoneApp } from '../../domain/selection';
import { CATEGORIES } from './categories';
import type { TabProps } from './tabProps';
import { toggled } from './useDraft';
import { useSearch } from './useSearch';

type ListedApp = PhoneApp & { missing?: boolean };

const nameOf = (app: PhoneApp) => app.name;

/** A chosen app that was uninstalled stays chosen, so that installing it again is no way around the shield. */
function chosenFirst(installed: PhoneApp[], chosenIds: string[]): ListedApp[] {
    const installedIds = new Set(installed.map(app => app.id));
    const missing = chosenIds
        .filter(id => !installedIds.has(id))
        .map(id => ({ id, name: id, icon: '', category: null, missing: true }));
    const chosen = new Set(chosenIds);
    const collator = new Intl.Collator();
    return [...installed, ...missing].sort(
        (a, b) => Number(chosen.has(b.id)) - Number(chosen.has(a.id)) || collator.compare(a.name, b.name),
    );
}

export function AppsTab({ header, draft, onEdit, apps }: TabProps & { apps: PhoneApp[] }) {
    // Sorted once, so that no row moves from under the finger.
    const [listed] = useState(() => chosenFirst(apps, draft.apps));
    const search = useSearch(listed, nameOf);

    function detailOf({ category, missing }: ListedApp) {
        if (!category) {
            return missing ? 'Not installed' : undefined;
        }
        const { name } = CATEGORIES[category];
        return draft.categories.includes(category) ? `Blocked with ${name}` : name;
    }

    return (
        <RowList
            header={
                <>
                    {header}
                    <Field label="Search apps" placeholder="App name" {...search.field} />
                </>
            }
            items={search.found}
            keyOf={app => app.id}
            rowOf={app => ({
                title: app.name,
                detail: detailOf(app),
                glyph: app.icon ? { uri: app.icon } : LayoutGrid,
                checked: draft.apps.includes(app.id),
                onPress: () => onEdit({ apps: toggled(draft.apps, app.id) }),
            })}
            emptyText="No app has that name. Calls, alarms and system settings are never blocked."
        />
    );
}
