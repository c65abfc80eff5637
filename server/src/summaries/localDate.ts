const dateIn = (timeZone: string) => new Date().toLocaleDateString('sv-SE', { timeZone });

/** Today as YYYY-MM-DD. A phone may know a zone that this server does not yet; its day then follows UTC. */
export function localDate(timezone: string) {
    try {
        return dateIn(timezone);
    } catch {
        return dateIn('UTC');
    }
}
