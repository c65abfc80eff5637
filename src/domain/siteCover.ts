export function hostOf(site: string): string {
    const slash = site.indexOf('/');
    return slash < 0 ? site : site.slice(0, slash);
}

/** a.b.com gives a.b.com and b.com. */
function hostsAbove(host: string): string[] {
    const hosts = [];
    for (let rest = host; rest.includes('.'); rest = rest.slice(rest.indexOf('.') + 1)) {
        hosts.push(rest);
    }
    return hosts;
}

/** /a/b gives the empty path, /a/b and /a. */
function pathsAbove(path: string): string[] {
    const paths = [''];
    for (let rest = path; rest !== ''; rest = rest.slice(0, rest.lastIndexOf('/'))) {
        paths.push(rest);
    }
    return paths;
}

const pathOf = (site: string) => site.slice(hostOf(site).length);

/** Whether the site, or one that would cover it, passes the test. */
function anyAbove(site: string, test: (host: string, path: string) => boolean): boolean {
    const paths = pathsAbove(pathOf(site));
    return hostsAbove(hostOf(site)).some(host => paths.some(path => test(host, path)));
}

/** Whether the chosen sites already block this one, by holding it or a wider one. */
export const isCovered = (chosen: ReadonlySet<string>, site: string): boolean =>
    anyAbove(site, (host, path) => chosen.has(host + path));

/** The sorted union, without the sites that another one covers. */
export function addSites(chosen: string[], more: string[]): string[] {
    const all = [...new Set(chosen.concat(more))];
    const pathsByHost = new Map<string, Set<string>>();
    for (const site of all) {
        const host = hostOf(site);
        pathsByHost.set(host, (pathsByHost.get(host) ?? new Set<string>()).add(pathOf(site)));
    }
    const hasWider = (site: string) =>
        anyAbove(site, (host, path) => host.length + path.length < site.length && !!pathsByHost.get(host)?.has(path));
    return all.filter(site => !hasWider(site)).sort();
}
