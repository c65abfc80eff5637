const QUARTER_HOUR = 15 * 60_000;

const zones = new Map<string, { format: Intl.DateTimeFormat; offsets: Map<number, number> }>();

/** Minutes east of UTC. Intl is slow, and offsets change only on a quarter hour, so answers are kept. */
export function utcOffsetAt(timeZone: string, at: number): number {
    const zone = zones.get(timeZone) ?? {
        format: new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' }),
        offsets: new Map<number, number>(),
    };
    zones.set(timeZone, zone);

    const quarter = Math.floor(at / QUARTER_HOUR);
    let offset = zone.offsets.get(quarter);
    if (offset === undefined) {
        const [, sign, hours = 0, minutes = 0] = /GMT([+-])(\d\d):(\d\d)/.exec(zone.format.format(at)) ?? [];
        offset = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
        zone.offsets.set(quarter, offset);
    }
    return offset;
}

export const zoneNamed = (name: string) => ({ name, offsetAt: (at: number) => utcOffsetAt(name, at) });
