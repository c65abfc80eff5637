import type { Mode, ThemeChoice } from '../../common/kinds';
import type { Range } from '../../common/limits';
import { dateAt, instantOf, MINUTE, shiftDate, type Zone } from './calendar';
import { isOver, liftAt, SHIELD_RECORD_VERSION, type Lift, type ShieldRecord } from './shieldRecord';

export const SESSION_MINUTES: Range = { min: 5, max: 240 };
export const BREAK_MINUTES: Range = { min: 1, max: 5 };
export const MAX_BREAKS = 3;

export type State = 'scheduled' | 'running' | 'onBreak' | 'unlocked' | 'completed' | 'abandoned';

export interface SessionPlan {
    mode: Mode;
    plannedMin: number;
}

/** Until Start writes its record, a session is only scheduled. */
export function stateAt(record: ShieldRecord | null, now: number): State {
    if (!record) {
        return 'scheduled';
    }
    if (isOver(record, now)) {
        return record.abandonedAt === null ? 'completed' : 'abandoned';
    }
    const lift = liftAt(record, now);
    if (!lift) {
        return 'running';
    }
    return lift.kind === 'break' ? 'onBreak' : 'unlocked';
}

export function newRecord(
    plan: SessionPlan,
    owner: { sessionId: string; accountId: string; theme: ThemeChoice },
    now: number,
    zone: Zone,
): ShieldRecord {
    const startDate = dateAt(now, zone);
    return {
        version: SHIELD_RECORD_VERSION,
        ...owner,
        mode: plan.mode,
        startedAt: now,
        endsAt: now + plan.plannedMin * MINUTE,
        abandonedAt: null,
        lifts: [],
        grants: [],
        startDate,
        midnightAt: instantOf(shiftDate(startDate, 1), '00:00', zone),
    };
}

/** The date by the session's own reckoning, which no change of clock or zone moves. */
export const sessionDateAt = (record: ShieldRecord, at: number) =>
    at < record.midnightAt ? record.startDate : shiftDate(record.startDate, 1);

export const breaksUsed = (record: ShieldRecord) => record.lifts.filter(lift => lift.kind === 'break').length;

/** Lifts the shield for that many more minutes, on top of a lift that is running and never past the end. */
export function lifted(record: ShieldRecord, kind: Lift['kind'], minutes: number, now: number): ShieldRecord {
    const running = liftAt(record, now);
    const until = Math.min((running?.until ?? now) + minutes * MINUTE, record.endsAt);
    const earlier = record.lifts.filter(lift => lift !== running);
    return { ...record, lifts: [...earlier, { kind, from: running?.from ?? now, until }] };
}

// Each transition gives the next record, or null where the rules forbid it.

export function withBreak(record: ShieldRecord, minutes: number, now: number): ShieldRecord | null {
    const allowed =
        record.mode === 'focus' &&
        stateAt(record, now) === 'running' &&
        breaksUsed(record) < MAX_BREAKS &&
        minutes >= BREAK_MINUTES.min &&
        minutes <= BREAK_MINUTES.max;
    return allowed ? lifted(record, 'break', minutes, now) : null;
}

export function resumed(record: ShieldRecord, now: number): ShieldRecord | null {
    const running = liftAt(record, now);
    return running?.kind === 'break'
        ? { ...record, lifts: record.lifts.map(lift => (lift === running ? { ...lift, until: now } : lift)) }
        : null;
}

export function abandoned(record: ShieldRecord, now: number): ShieldRecord | null {
    const allowed = record.mode !== 'lockin' && !isOver(record, now);
    return allowed ? { ...record, abandonedAt: Math.max(now, record.startedAt) } : null;
}
