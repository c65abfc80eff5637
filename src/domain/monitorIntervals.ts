import { MINUTE, SECOND } from './calendar';

const SHORTEST_INTERVAL = 15 * MINUTE;

/** One DeviceActivity schedule. The monitor is woken at its start, `warningSec` before its end, and at its end. */
export interface MonitorInterval {
    name: string;
    start: number;
    end: number;
    warningSec: number;
}

/** iOS takes no interval under 15 minutes, so a nearer deadline is met by the warning. A second one backs it up. */
export function monitorIntervals(deadline: number, now: number): MonitorInterval[] {
    const due = Math.ceil(deadline / SECOND) * SECOND;
    const start = Math.floor(now / SECOND) * SECOND;
    const end = Math.max(due, start + SHORTEST_INTERVAL);
    return [
        { name: `${due}.due`, start, end, warningSec: (end - due) / SECOND },
        { name: `${due}.backup`, start: due, end: due + SHORTEST_INTERVAL, warningSec: 0 },
    ];
}
