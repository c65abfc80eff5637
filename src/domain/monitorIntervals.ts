import { MINUTE, SECOND } from './calendar';

const SHORTEST_INTERVAL = 15 * MINUTE;
/** A wake just before the deadline would find nothing to do. */
const MARGIN = SECOND;
const BACKUP_DELAY = 4 * SECOND;

/** One DeviceActivity schedule. The monitor is woken at its start, `warningSec` before its end, and at its end. */
export interface MonitorInterval {
    name: string;
    start: number;
    end: number;
    /** Always whole minutes. */
    warningSec: number;
}

/**
 * iOS takes no interval under 15 minutes, so a nearer deadline is met by the warning. That wake can be lost, so
 * a second interval starts just after it and warns a minute later.
 */
export function monitorIntervals(deadline: number, now: number): MonitorInterval[] {
    const due = Math.ceil(Math.max(deadline, now) / SECOND) * SECOND + MARGIN;
    const start = Math.floor(now / SECOND) * SECOND;
    const padding = Math.max(0, Math.ceil((start + SHORTEST_INTERVAL - due) / MINUTE)) * MINUTE;
    const backup = due + BACKUP_DELAY;
    return [
        { name: `${due}.due`, start, end: due + padding, warningSec: padding / SECOND },
        {
            name: `${due}.backup`,
            start: backup,
            end: backup + SHORTEST_INTERVAL,
            warningSec: (SHORTEST_INTERVAL - MINUTE) / SECOND,
        },
    ];
}
