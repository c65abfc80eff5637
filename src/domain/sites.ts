import { toUnicode } from 'punycode/';
import { counted, grouped } from '../../common/amounts';
import { CAUSES, readAddress, type Reading } from './siteAddress';
import { addSites, hostOf } from './siteCover';
import { entriesOf, isPageRule, linesOf, unwrapped, type Entry } from './siteEntries';

export { addSites, hostOf, isCovered } from './siteCover';

export interface SiteLimits {
    maxPerKind: number;
    /** Whether a site may have a path. */
    sections: boolean;
}

export interface RefusedSite {
    entry: string;
    cause: string;
}

export interface ParsedSites {
    sites: string[];
    refused: RefusedSite[];
}

type Leftover = Entry & { cause: string };

const ANDROID_LIMITS: SiteLimits = { maxPerKind: 5000, sections: true };
const MAX_TEXT_BYTES = 1024 * 1024;
const MAX_SHOWN_LENGTH = 80;

function refusal(typed: string, cause: string): RefusedSite {
    if (typed.length <= MAX_SHOWN_LENGTH) {
        return { entry: typed, cause };
    }
    return { entry: `${typed.slice(0, MAX_SHOWN_LENGTH - 1).replace(/[\ud800-\udbff]$/, '')}…`, cause };
}

const wholeListRefused = (cause: string): ParsedSites => ({ sites: [], refused: [{ entry: 'This list', cause }] });

function isTooLarge(text: string): boolean {
    const countWithout = (narrower: RegExp) => text.replace(narrower, '').length;
    // UTF-8 takes a second byte from U+0080 and a third from U+0800; each half of a surrogate pair takes two.
    const extraBytes = () => countWithout(/[^\u0080-\uffff]+/g) + countWithout(/[^\u0800-\ud7ff\ue000-\uffff]+/g);
    return text.length > MAX_TEXT_BYTES || text.length + extraBytes() > MAX_TEXT_BYTES;
}

function readWithin({ sections }: SiteLimits, address: string): Reading {
    const reading = readAddress(address);
    return !sections && reading.site?.includes('/')
        ? { cause: `This phone blocks whole websites only. Type ${shownSite(hostOf(reading.site))} instead.` }
        : reading;
}

/** Refuses what stands beside a line's sites, but for what loses nothing: numbers, and the sites' own names. */
function refusalsBeside(sites: string[], leftovers: Leftover[], line: string): RefusedSite[] {
    const names = new Set(sites.flatMap(site => shownSite(hostOf(site)).split('.')));
    const isHarmless = ({ address, cause }: Leftover) =>
        names.has(address.toLowerCase()) ||
        cause === CAUSES.ownDevice ||
        (cause === CAUSES.number && !/^\d+(?:\.\d+){3}/.test(address));

    const phrases: Leftover[] = [];
    for (const next of leftovers.filter(leftover => !isHarmless(leftover))) {
        const last = phrases[phrases.length - 1];
        const bothWords = last?.cause === CAUSES.noAddress && next.cause === CAUSES.noAddress;
        if (bothWords && line.slice(last.end, next.start) === ' ') {
            last.end = next.end;
        } else {
            phrases.push(next);
        }
    }
    return phrases.map(({ start, end, cause }) => refusal(line.slice(start, end), cause));
}

/** The one cause given for a line with no site. Words and numbers often just surround what was meant as one. */
function mostTelling(leftovers: Leftover[]): string {
    const causes = leftovers.map(({ cause }) => cause);
    const unnumbered = causes.filter(cause => cause !== CAUSES.number);
    return unnumbered.find(cause => cause !== CAUSES.noAddress) ?? unnumbered[0] ?? causes[0] ?? CAUSES.noAddress;
}

function readLine(typed: string, limits: SiteLimits): ParsedSites {
    if (isPageRule(typed)) {
        return { sites: [], refused: [refusal(typed, 'This ad-block rule doesn’t block a website.')] };
    }
    const line = unwrapped(typed);
    const sites: string[] = [];
    const leftovers: Leftover[] = [];
    for (const { address, start, end } of entriesOf(line)) {
        const { site, cause } = readWithin(limits, address);
        if (site === undefined) {
            leftovers.push({ address, start, end, cause });
        } else {
            sites.push(site);
        }
    }
    if (sites.length > 0) {
        return { sites, refused: leftovers.length > 0 ? refusalsBeside(sites, leftovers, line) : [] };
    }
    // An empty bullet, an empty row or a ruled line.
    const isLayout = leftovers.length === 0 && !/[.?!/]/.test(line);
    return { sites, refused: isLayout ? [] : [refusal(typed, mostTelling(leftovers))] };
}

/** Reads a typed site or a pasted list. Past a limit it keeps nothing, so that a list is never cut. */
export function parseSites(text: string, limits: SiteLimits = ANDROID_LIMITS): ParsedSites {
    if (isTooLarge(text)) {
        return wholeListRefused('It is over 1 MB of text. Paste a shorter list.');
    }
    const lines = linesOf(text).map(line => readLine(line, limits));
    const sites = addSites(
        [],
        lines.flatMap(line => line.sites),
    );
    if (sites.length > limits.maxPerKind) {
        const most = grouped(limits.maxPerKind);
        return wholeListRefused(`It has ${counted(sites.length, 'website')}, and this phone can block up to ${most}.`);
    }
    return { sites, refused: lines.flatMap(line => line.refused) };
}

/** The site with its host in Unicode, for display and search. */
export function shownSite(site: string): string {
    const host = hostOf(site);
    return host.includes('xn--') ? toUnicode(host) + site.slice(host.length) : site;
}
