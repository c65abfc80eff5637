import { useMemo, useState } from 'react';
import { Field } from '../../components/Field';
import { GlyphButton } from '../../components/GlyphButton';
import { Plus } from '../../components/icons';
import { RowList } from '../../components/RowList';
import { useLook } from '../../context/theme';
import { hostOf, isCovered, shownSite } from '../../domain/sites';
import { LinkDialog } from './LinkDialog';
import { Refusals } from './Refusals';
import { Suggestions } from './Suggestions';
import type { TabProps } from './tabProps';
import { useSearch } from './useSearch';
import type { SiteEntry } from './useSiteEntry';

const SEARCH_FROM = 8;

export function WebsitesTab({ header, draft, onEdit, entry }: TabProps & { entry: SiteEntry }) {
    const { tw } = useLook();
    // An unticked site keeps its row for now, so that a slip of the finger can be undone.
    const [unticked, setUnticked] = useState<string[]>([]);
    const chosen = useMemo(() => new Set(draft.sites), [draft.sites]);
    const listed = useMemo(
        () => [...chosen, ...new Set(unticked.filter(site => !isCovered(chosen, site)))].sort(),
        [chosen, unticked],
    );
    const search = useSearch(listed, shownSite);

    const remove = (sites: string[]) => onEdit({ sites: draft.sites.filter(site => !sites.includes(site)) });

    function untick(site: string) {
        setUnticked([...unticked, site]);
        remove([site]);
    }

    return (
        <>
            <RowList
                header={
                    <>
                        {header}
                        <Field
                            label="Add a website, or paste a list"
                            value={entry.text}
                            problem={entry.problem}
                            onChangeText={entry.edit}
                            placeholder="example.com"
                            inputMode="url"
                            autoCapitalize="none"
                            autoCorrect={false}
                            // A single line would drop a pasted list's line ends.
                            multiline
                            blurOnSubmit
                            returnKeyType="done"
                            onSubmitEditing={entry.submit}
                            style={tw`max-h-32`}
                            after={<GlyphButton icon={Plus} label="Add" onPress={entry.submit} />}
                        />
                        <Refusals refused={entry.refused} />
                        {(listed.length >= SEARCH_FROM || search.searching) && (
                            <Field label="Search your websites" placeholder="Website name" {...search.field} />
                        )}
                    </>
                }
                items={search.found}
                keyOf={String}
                rowOf={site => ({
                    title: shownSite(site),
                    detail: site === hostOf(site) ? undefined : 'This section only',
                    glyph: Array.from(shownSite(site))[0]?.toUpperCase(),
                    checked: chosen.has(site),
                    onPress: () => (chosen.has(site) ? untick(site) : entry.add([site])),
                })}
                emptyText={
                    search.searching
                        ? 'None of your websites matches.'
                        : 'No websites yet. Type one, or tap a suggestion.'
                }
                footer={!search.searching && <Suggestions chosen={chosen} onAdd={entry.add} onRemove={remove} />}
            />
            {entry.link !== null && (
                <LinkDialog link={entry.link} onChoose={site => entry.addTyped([site])} onClose={entry.dropLink} />
            )}
        </>
    );
}
