import { useState } from 'react';
import { counted, grouped } from '../../../common/amounts';
import { useServices } from '../../context/services';
import { addSites, hostOf, isCovered, parseSites, type RefusedSite } from '../../domain/sites';

/** A paste this long is added at once: it is slow to lay out, and too long to edit in the field. */
const LONG_PASTE = 2000;

export type SiteEntry = ReturnType<typeof useSiteEntry>;

/** The field in which sites are typed or pasted, and what came of the last try. */
export function useSiteEntry(chosen: string[], onChange: (sites: string[]) => void) {
    const { abilities } = useServices().blocker;
    const [text, setText] = useState('');
    const [problem, setProblem] = useState<string>();
    const [refused, setRefused] = useState<RefusedSite[]>([]);
    /** One link with a path, while the user decides between its site and its section. */
    const [link, setLink] = useState<string | null>(null);

    function show(typed: string) {
        setText(typed);
        setProblem(undefined);
    }

    function add(more: string[]) {
        const sites = addSites(chosen, more);
        if (sites.length > abilities.maxPerKind) {
            const most = grouped(abilities.maxPerKind);
            setProblem(`That would make ${counted(sites.length, 'website')}, and this phone can block up to ${most}.`);
            return null;
        }
        onChange(sites);
        return sites;
    }

    function addTyped(more: string[]) {
        const sites = add(more);
        if (sites) {
            show('');
        }
        setLink(null);
        return sites;
    }

    /** Gives the sites now chosen, or null if there is something for the user to see first. */
    function take(typed: string) {
        if (typed.trim() === '') {
            return chosen;
        }
        const oneLink = /^\S+$/.test(typed.trim()) && parseSites(typed, { ...abilities, sections: true });
        const [only, ...others] = oneLink && oneLink.refused.length === 0 ? oneLink.sites : [];
        if (only && others.length === 0 && only !== hostOf(only) && !isCovered(new Set(chosen), only)) {
            setLink(only);
            return null;
        }

        const parsed = parseSites(typed, abilities);
        const loneRefusal = parsed.sites.length === 0 && parsed.refused.length <= 1;
        setRefused(loneRefusal ? [] : parsed.refused);
        if (parsed.sites.length === 0) {
            setProblem((loneRefusal && parsed.refused[0]?.cause) || 'There is no website in this text.');
            return null;
        }
        const sites = addTyped(parsed.sites);
        return parsed.refused.length === 0 ? sites : null;
    }

    function edit(typed: string) {
        show(typed);
        if (typed.length - text.length > LONG_PASTE) {
            take(typed);
        }
    }

    return {
        text,
        problem,
        refused,
        link,
        edit,
        add,
        addTyped,
        submit: () => take(text),
        dropLink: () => setLink(null),
    };
}
