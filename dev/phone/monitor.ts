import type { ShieldRecord } from '../../src/domain/shieldRecord';
import { elapsed, isIos, wallTime, type Core } from './core';

// Like the native monitors, this file decides by itself and calls none of the app's rules.

export const storedShield = ({ state }: Core) => (state.shield === 'damaged' ? null : state.shield);

export function sessionTime(core: Core): number {
    const noted = storedShield(core)?.noted;
    return noted ? noted.trusted + elapsed(core) - noted.elapsed : wallTime(core);
}

export const readings = (core: Core, trusted: number) => ({ wall: wallTime(core), elapsed: elapsed(core), trusted });

export function unfinishedSession(core: Core) {
    const stored = storedShield(core);
    if (!stored) {
        return null;
    }
    const record: ShieldRecord = JSON.parse(stored.json);
    const now = sessionTime(core);
    if (record.abandonedAt !== null || now >= record.endsAt) {
        return null;
    }
    const lifted = record.lifts.some(({ from, until }) => now >= from && now < until);
    return { record, blocked: record.mode === 'chill' || lifted ? null : stored.selection };
}

/** A deadline whose schedules went with revoked access gets a new one, so no shield goes up without an end. */
function restoreTriggers(core: Core, { endsAt, lifts }: ShieldRecord) {
    const { intervals } = core.state;
    const now = sessionTime(core);
    for (const deadline of [endsAt, ...lifts.map(lift => lift.until)]) {
        if (deadline > now && !intervals.some(interval => interval.deadline === deadline)) {
            const start = wallTime(core) + deadline - now + 5000;
            intervals.push({ name: 'restored', deadline, start, end: start + 15 * 60_000, warningSec: 840 });
        }
    }
}

/** What every trigger does on iOS. Android needs none: it looks at the record whenever a window shows. */
export function wakeMonitor(core: Core) {
    const session = isIos(core) && core.state.access === 'approved' ? unfinishedSession(core) : null;
    core.state.managed = {
        blocked: session?.blocked ?? null,
        clockLocked: session !== null && session.record.mode !== 'chill',
        removalDenied: session?.record.mode === 'lockin',
    };
    if (session && session.record.mode !== 'chill' && !core.state.timersRefused) {
        restoreTriggers(core, session.record);
    }
}

/** The wall times, in order, at which iOS will wake its monitor. */
export const triggerTimes = (core: Core) =>
    core.state.intervals
        .flatMap(({ start, end, warningSec }) => [start, end - warningSec * 1000, end])
        .filter(at => at > core.state.triggeredUntil)
        .sort((a, b) => a - b);

/** What the phone blocks at this moment. */
export function enforced(core: Core) {
    const { managed, access, usageAccess, overlay } = core.state;
    if (isIos(core)) {
        const { typed, picked } = managed.blocked ?? {};
        // A web domain with a path in it matches nothing.
        const hosts = typed?.sites.filter(site => !site.includes('/')) ?? [];
        return picked && { ...picked, sites: [...picked.sites, ...hosts] };
    }
    const items = unfinishedSession(core)?.blocked?.typed;
    if (access === 'approved') {
        return items;
    }
    return items && usageAccess && overlay ? { ...items, sites: [] } : undefined;
}
