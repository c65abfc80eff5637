// Finds the entries in pasted text. No pattern here may rescan a long run, since one line can hold a megabyte.

export interface Entry {
    /** Without its query, its fragment and the punctuation around it. */
    address: string;
    start: number;
    end: number;
}

const LINE_END = /[\n\v\f\r\u0085\u2028\u2029]+/;
const INVISIBLE = /[\0\p{Cf}\p{Variation_Selector}]/gu;
const FULL_WIDTH = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;

const COMMENT = /(?:^"?|[\s,;])#.*|^(?:!(?![![])|\/\/\s|\[adblock).*/i;
const NUMBERED_HOST = /^(\d+)\.(?:[\w-]+\.)*([\w-]+\.[a-z]+)/i;

export const withoutInvisible = (text: string) => text.replace(INVISIBLE, '');

/** 1.x.com and 2.reddit.com are a numbered list, but 1.example.com and 2.example.com are two hosts. */
function withoutUnspacedNumbers(lines: string[]): string[] {
    const numbered = lines.map(line => NUMBERED_HOST.exec(line)).filter(match => match !== null);
    const countsUp = numbered.every(([, number], index) => Number(number) === index + 1);
    const isList = countsUp && new Set(numbered.map(([, , domain]) => domain)).size > 1;
    return isList ? lines.map(line => (NUMBERED_HOST.test(line) ? line.replace(/^\d+\./, '') : line)) : lines;
}

/** The lines that say something, in plain characters and without comments. */
export function linesOf(text: string): string[] {
    const lines = withoutInvisible(text)
        // These carry their own space, so they also end a link's query.
        .replace(/[，；]/g, ' $&')
        .replace(FULL_WIDTH, wide => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET))
        .split(LINE_END);
    return withoutUnspacedNumbers(lines.map(line => line.trim().replace(COMMENT, '').trim()).filter(Boolean));
}

/** Ad-block rules that allow a site, hide a part of its pages, or apply only on other sites. */
export const isPageRule = (line: string) =>
    /^@@|^[^\s#/]+#[@?$%]?#|^[^\s$?]*\$(?:[^\s$]*,)?(?:domain=|badfilter|removeparam|csp=)/.test(line);

/** What list formats put around their sites, and what is left of each. */
const WRAPPINGS: [RegExp, string][] = [
    // Ad-block and dnsmasq rules.
    [/(^|\s)\|\|([^\s^$|]+)\^?\|?(?:\$\S*)?(?=[\s,;]|$)/g, '$1$2'],
    [/^(?:address|server|local)=\/([^/]+)\/[^/]*$/, '$1'],
    // A hosts line's IPv4 or IPv6 address. Before another address it is a site like that one.
    [/^(?:\d+(?:\.\d+){3}|[\da-f]*:[\da-f]*:[\da-f:.]*(?:%\w+)?)\s+(?=[\d._*-]*[a-z\u00c0-\u1fff\u3040-\ud7af])/i, ''],
    // Tick boxes, and numbering that would pass for a word.
    [/\[[x ]\]|^\(?(?:[a-z]|[ivx]{2,5})(?:\)|\.\s)|^\d+(?:[.)]$|\.(?=www\.))/gi, ' '],
    // The text of a Markdown link, which may name another site than its target.
    [/\[[^[\]]*\]\(/g, ' ('],
    // HTML tags.
    [/<\/?[a-z]+\d?\/?>|<a href=/gi, ' '],
    // Links that have run together.
    [/((?:^|\s|\/\/)[\w.:-]+?)(?=https?:\/\/)/gi, '$1 '],
    // Marks that end an address only after its ending: in "my–site.com", site.com is not meant.
    [/((?:^|[^\w./=-])(?:https?:\/\/)?[\w-]+\.[\w.-]*\w)(?:[–—…·]|\.{3}|['’]s\b|[。｡](?![a-z]+(?![\w.-])))/gi, '$1 '],
];

/** Bullets, arrows, shapes, emoji and the private characters that word processors use as bullets. */
const SYMBOLS = '•‣⁃™®©\\u20e3\\u2190-\\u2bff\\ud83c-\\ud83e\\udc00-\\uf8ff\\ufffc';
const QUOTES = '\\s"`<>“”„‘‚«»‹›\\u3008-\\u3011';
const BREAKS = `${QUOTES}()[\\]{}|'’`;
const COMMAS = ',;、､،؛';
/** Brackets in pairs and apostrophes within a word belong to a link, as in /wiki/Ender's_Game_(film). */
const INNER = `\\([^\\s()]*\\)|\\[[^\\s[\\]]*\\]|['’](?=\\w)`;

const HOST_PART = `(?:[^${BREAKS}${COMMAS}${SYMBOLS}/?#=]+(?:['’](?=\\w))?|(?=/))+`;
const PATH_PART = `/(?:[^${BREAKS}${COMMAS}${SYMBOLS}?#。—]+|${INNER})*`;
/** A query holds commas, semicolons and apostrophes, unless they part two quoted entries. */
const QUERY_PART = `\\?(?![${COMMAS}])(?:[^${QUOTES}#、。']+|'(?![,;]'))*`;
const FRAGMENT_PART = `#[^${BREAKS}${COMMAS}]*`;
/** These are taken whole, since nothing in them is a site. */
const OTHER_LINK = '(?:javascript|data|magnet|intent):\\S+|(?:about|file|geo|mailto|package|sip|sms|tel|urn):[^\\s,;]+';
const ENTRY = new RegExp(`${OTHER_LINK}|(${HOST_PART}(?:${PATH_PART})?)(?:${QUERY_PART})?(?:${FRAGMENT_PART})?`, 'gi');

/** As in Video:youtube.com. */
const LABEL = /^(?:[^/.]*?(?=https?:\/\/)|[^/.:@]+:(?=[^/.:@\\]+\.[^/@]*(?:\/|$)))/i;
const LEADING_MARKS = /^[-+*~.!…·・–—−¡¿]+/;
/** An underscore can belong to a name, so it goes only in Markdown's pairs. */
const EMPHASIS = /^_{1,3}(?!_)(.*[^_])_{1,3}[.:!]?$/;
const TRAILING_MARKS = '.:!*~^…。｡–—';

function withoutMarks(marked: string): string {
    const word = marked.replace(EMPHASIS, '$1');
    // In amazon.co.* the star is a wildcard, and amazon.co is another site.
    const endsInWildcard = word.endsWith('.*') && !word.includes('/.*');
    let end = word.length;
    while (!endsInWildcard && end > 0 && TRAILING_MARKS.includes(word.charAt(end - 1))) {
        end--;
    }
    return word
        .slice(0, end)
        .replace(LABEL, '')
        .replace(LEADING_MARKS, '')
        .replace(/[\u2010\u2011]/g, '-');
}

export const unwrapped = (line: string) =>
    WRAPPINGS.reduce((rest, [wrapping, kept]) => rest.replace(wrapping, kept), line);

export function entriesOf(line: string): Entry[] {
    const entries: Entry[] = [];
    for (let match = ENTRY.exec(line); match; match = ENTRY.exec(line)) {
        const address = match[1] === undefined ? match[0] : withoutMarks(match[1]);
        if (/[^-:&/]/.test(address)) {
            entries.push({ address, start: match.index, end: ENTRY.lastIndex });
        }
    }
    return entries;
}
