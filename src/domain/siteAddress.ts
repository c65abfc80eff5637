// The trailing slash picks the package over Node's built-in of the same name.
import { toASCII, toUnicode } from 'punycode/';
import parseUrl from 'url-parse';
import { withoutInvisible } from './siteEntries';

export const CAUSES = {
    noAddress: 'A website needs its ending, as in example.com.',
    number: 'This looks like a number, not a website.',
    mail: 'This is an e-mail address or a user name, not a website.',
    file: 'This looks like a file name, not a website.',
    scheme: 'Only web addresses can be blocked.',
    ownDevice: 'This stands for the device itself, not a website.',
    ipv6: 'An IPv6 address can’t be blocked. Use the website’s name.',
    wildcard: 'Leave out the *. A website already covers everything under it.',
    unspaced: 'Put a space between the address and the words around it.',
    dots: 'This address has two dots in a row.',
    spelling: 'This isn’t a valid website name. Check the spelling.',
    damaged: 'This address is damaged. Try copying it again.',
    length: 'This address is too long.',
    path: 'This section can’t be blocked by itself. Use a shorter link.',
} as const;

export type Reading = { site: string; cause?: never } | { site?: never; cause: string };

const MAX_ADDRESS_LENGTH = 2048;
/** A host's 253 characters, and room for what is dropped from it. */
const MAX_TYPED_HOST_LENGTH = 260;
const MAX_SEGMENTS = 32;

/** Also as mistyped (`https//`, `http:/`) and as browser extensions write it (`*://`). */
const WEB_SCHEME = /^(?:https?(?::\/*|\/\/)|\*?:\/\/|\/\/)/i;
/** Another scheme, or a file's path. */
const NOT_ON_THE_WEB = /^(?:[a-z][a-z\d+-]*:(?!\d+(?:\/|$))|[^/:]+:\/\/|[/\\])/i;
const IPV6 = /^\[?[\da-f]*:[\da-f]*:[\da-f:]*(?:[\]%]|$)/i;
const IPV4 = /^(?:(?:25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)(?:\.(?!$)|$)){4}$/;
const OWN_DEVICE = /^(?:0\.0\.0\.0|127(?:\.\d+){3}|broadcasthost|ip6-[a-z]+|localhost\d?(?:\.localdomain\d?)?)$/;
const DROPPED_PREFIXES = /^(?:(?:www|m|\*)?\.(?=[^.]+\.[^.]))+/;
/** Chinese, Japanese and Korean put no space between an address and the next word. */
const UNSPACED = /^[^/]*(?:[a-z][\u3040-\u9fff\uac00-\ud7af]|[\u3040-\u9fff\uac00-\ud7af][a-z])/i;

/** Also a price, a date or a version. */
const NUMBER = /^[v$¢-¥₠-₿]?\d[\d$%.:¢-¥₠-₿-]*(?:[.-](?:alpha|beta|rc|release|snapshot)\d*)*$/;
const NOT_IN_NAMES = /[^\p{L}\p{M}\p{N}_.*·・-]/u;

/** Why a host in ASCII is no website's name. The first that matches is the cause. */
const NAME_FAULTS: [RegExp, string][] = [
    [/\*/, CAUSES.wildcard],
    [/\.\./, CAUSES.dots],
    [/(?:^|\.)[^.]{64}|^.{254}/, CAUSES.length],
    [/\.(?:txt|csv|tsv|pdf|rtf|docx?|xlsx?|pptx?|html?|php|js|json|xml|css|png|jpe?g|gif|svg|exe|apk)$/, CAUSES.file],
    [/[^\w.-]|(?:-\.|\.-[^.]*\.)[^.]*$|\.(?![a-z]{2,}$|xn--)[^.]*$/, CAUSES.spelling],
];

/** The spelling in which the Android service compares hosts and paths. */
const comparable = (text: string) =>
    (/[^ -~]/.test(text) ? withoutInvisible(text).normalize('NFKC') : text).toLowerCase();

/** Null for an international name that holds more than letters and digits, or that could not be shown again. */
function asciiName(name: string): string | null {
    if (!/[^ -~]|xn--/.test(name)) {
        return name;
    }
    const ascii = toASCII(name);
    const unicode = toUnicode(ascii);
    return toASCII(unicode) === ascii && !NOT_IN_NAMES.test(unicode) ? ascii : null;
}

function readHost(typed: string): Reading {
    if (typed.length > MAX_TYPED_HOST_LENGTH) {
        return { cause: CAUSES.length };
    }
    const name = comparable(typed).replace(/。/g, '.').replace(/\.$/, '').replace(DROPPED_PREFIXES, '');
    if (OWN_DEVICE.test(name)) {
        return { cause: CAUSES.ownDevice };
    }
    if (NUMBER.test(name)) {
        return IPV4.test(name) ? { site: name } : { cause: CAUSES.number };
    }
    if (/^\*?\.?[^.]*$/.test(name)) {
        return { cause: CAUSES.noAddress };
    }
    const host = asciiName(name);
    if (host === null) {
        return { cause: CAUSES.spelling };
    }
    const fault = NAME_FAULTS.find(([pattern]) => pattern.test(host));
    return fault ? { cause: fault[1] } : { site: host };
}

/** A decoded segment like this would read as another path than the one typed, and maybe a wider one. */
const MISLEADING_SEGMENT = /[/\\?#*]|[^ -~\u00a0-\uffff]|%[\da-f]{2}|^\.*$|^\s|\s$/;

const decodedSegment = (segment: string) => comparable(segment.replace(/(?:%[\da-f]{2})+/gi, decodeURIComponent));

function readSection(host: string, path: string): Reading {
    if (path.includes('*')) {
        return { cause: CAUSES.wildcard };
    }
    const segments = path.split('/').filter(Boolean);
    if (segments.length > MAX_SEGMENTS) {
        return { cause: CAUSES.length };
    }
    const decoded = segments.map(decodedSegment);
    const isMisleading = decoded.some(segment => MISLEADING_SEGMENT.test(segment));
    return isMisleading ? { cause: CAUSES.path } : { site: [host, ...decoded].join('/') };
}

function readLink(link: string): Reading {
    const address = link.replace(WEB_SCHEME, '');
    if (IPV6.test(address)) {
        return { cause: CAUSES.ipv6 };
    }
    const { auth, hostname, pathname } = parseUrl(`https://${address}`, {});
    const hasWebScheme = address !== link;
    if (!hasWebScheme && (auth !== '' || address.startsWith('@'))) {
        return { cause: CAUSES.mail };
    }
    if (!hasWebScheme && NOT_ON_THE_WEB.test(address)) {
        return { cause: CAUSES.scheme };
    }
    const host = readHost(hostname);
    return host.site === undefined ? host : readSection(host.site, pathname);
}

/** Turns one entry of a list into a site in its stored form, or says why it is none. */
export function readAddress(entry: string): Reading {
    if (entry.length > MAX_ADDRESS_LENGTH) {
        return { cause: CAUSES.length };
    }
    if (UNSPACED.test(entry) && entry.includes('.')) {
        return { cause: CAUSES.unspaced };
    }
    try {
        return /[/\\:@]/.test(entry) ? readLink(entry) : readHost(entry);
    } catch {
        // Decoding throws on a broken percent escape or xn-- label.
        return { cause: CAUSES.damaged };
    }
}
