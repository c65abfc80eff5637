import { parseSites } from '../src/domain/sites';

test.each([
    ['bullets and emoji', '• a.com\n👉🏽b.org✅'],
    ['tick boxes', '- [x] a.com\n- [ ] b.org\n- '],
    ['numbering', '(a) a.com\n2)b.org\n3.'],
    ['numbering without spaces', '1.a.com\n2.b.org'],
    ['rare line ends', 'a.com\u2028b.org\u0085'],
    ['Markdown emphasis', '**a.com**, _b.org_.'],
    ['Markdown links', '[Other.net review](https://a.com/?q=1),[B](b.org)'],
    ['a Markdown table', '| A | a.com | 30 |\n|:--|--:|\n|b.org|'],
    ['HTML', '<li><a href="https://a.com/">A</a></li><li>b.org</li>'],
    ['sentence punctuation', '(a.com), b.org!?'],
    ['dashes and ellipses', 'a.com—b.org…'],
    ['a possessive', 'a.com’s b.org'],
    ['smart quotes', '“a.com”, ‘b.org’'],
    ['a quoted list', "['a.com/?q=1','b.org']"],
    ['full-width text', 'ａ．ｃｏｍ／？ｑ＝１，b。org。'],
    ['CJK punctuation', '视频：a.com。「b.org」、'],
    ['CSV', 'A,https://a.com,12.5,2027-01-09,$9.99\n,,,\n"B";"b.org";9,99€'],
    ['TSV', '1\ta.com\t09.01.2027\n2\tb.org\t'],
    ['a hosts file', '::1 a.com localhost\nfe80::1%lo0 a.com\n10.0.0.1\twww.b.org b.org # c.net'],
    ['an ad-block list', '[Adblock Plus 2.0]\n! Home: c.net\n||a.com^\n||b.org^$third-party,image'],
    ['dnsmasq and match patterns', 'address=/a.com/0.0.0.0\n*://*.b.org/*'],
    ['mistyped schemes', 'https//a.com http:/b.org'],
    ['links that ran together', 'https://a.comhttps://b.org'],
    ['sites within a query', 'a.com/?u=https://c.net,https://d.net;e.net|f.net&to=me@g.net b.org'],
    ['a comma after a fragment', 'a.com#top,b.org'],
])('reads %s', (_, text) => {
    expect(parseSites(text)).toEqual({ sites: ['a.com', 'b.org'], refused: [] });
});

test.each([
    ['https://me:secret@x.com:8080//A%20B/M%C3%9Cnchen/', ['x.com/a b/münchen']],
    ['https://x.com@example.org/', ['example.org']],
    ["(x.org/wiki/Ender's_Game_(film)).", ["x.org/wiki/ender's_game_(film)"]],
    ['medium.com/@user_', ['medium.com/@user_']],
    ['reddit.com/r/*', ['reddit.com/r']],
    ['x.com/100%', ['x.com/100%']],
    ['www.com www.m.x.com .y.com', ['www.com', 'x.com', 'y.com']],
    ['1.bp.example.com\n2.bp.example.com', ['1.bp.example.com', '2.bp.example.com']],
    ['163.com', ['163.com']],
    ['203.0.113.7 203.0.113.8', ['203.0.113.7', '203.0.113.8']],
    ['ПРИМЕР.рф mu\u0308nchen.de', ['xn--e1afmkfd.xn--p1ai', 'xn--mnchen-3ya.de']],
])('stores %j as %j', (text, sites) => {
    expect(parseSites(text)).toEqual({ sites, refused: [] });
});

describe.each([
    ['needs its ending', ['Name,URL,Minutes', '1. youtube', '*.com', '...']],
    ['a number', ['v1.2.3', '2.0.beta', '£9.99', '9.99€', '09.01.2027', '999.1.1.1']],
    ['e-mail', ['Jo <jo.doe@x.org>', 'mailto:me@x.org', '@user.name']],
    ['file name', ['notes.txt']],
    ['Only web addresses', ['ftp://x.com', 'C:\\a\\b.com', 'data:text/html,x.com', '(javascript:go(window.top))']],
    ['the device itself', ['127.0.0.1 localhost.localdomain', '255.255.255.255 broadcasthost', '0.0.0.0 0.0.0.0']],
    ['IPv6', ['http://[2001:db8::1]/']],
    ['Leave out the *', ['amazon.co.*', 'x.com/*/a', '||x.com^*/ads']],
    ['Put a space', ['请屏蔽youtube.com和x.com']],
    ['two dots', ['a..b.com']],
    ['spelling', ['e.g.', "mcdonald's.com", 'my–site.com', 'bad-.com', 'xn--a.com', 'm\ufffdnchen.de']],
    ['damaged', ['xn--0.com', 'x.com/%ff', 'https://%C3@x.com']],
    ['too long', [`${'a'.repeat(64)}.com`]],
    ['ad-block rule', ['@@||x.com^', 'x.com,y.com##.ad', '||x.com^$domain=y.com']],
    [
        'section',
        ['%2F', 'a%3Fb', '%2e%2e', 'a/../b', '%20', '%252F', '%E2%80%8B', '%EF%BC%8F'].map(path => `x.com/${path}`),
    ],
])('refusals that say "%s"', (cause, entries) => {
    test.each(entries)('%s', entry => {
        expect(parseSites(entry)).toEqual({ sites: [], refused: [{ entry, cause: expect.stringContaining(cause) }] });
    });
});

test('a line keeps its sites and names each of its other entries', () => {
    const { sites, refused } = parseSites('x.com, youtube, tik tok, a..b.com, me@x.org, 999.1.1.1');
    expect(sites).toEqual(['x.com']);
    expect(refused.map(({ entry }) => entry)).toEqual(['youtube', 'tik tok', 'a..b.com', 'me@x.org', '999.1.1.1']);
});
