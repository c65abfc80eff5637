import type { Mode, ThemeChoice } from '../../common/kinds';
import type { Exercise } from './pose';

export const SHIELD_RECORD_VERSION = 1;

/** A time when the shield is down: from `from`, up to but not including `until`. Lifts never overlap. */
export interface Lift {
    kind: 'break' | 'unlock';
    from: number;
    until: number;
}

/** A finished set of reps and the unlock minutes that it earned. */
export interface Grant {
    id: string;
    exercise: Exercise;
    reps: number;
    grantedMin: number;
    at: number;
}

/** The one owner of a running session, kept on the native side. Times are milliseconds on the session's clock. */
export interface ShieldRecord {
    version: typeof SHIELD_RECORD_VERSION;
    sessionId: string;
    accountId: string;
    mode: Mode;
    startedAt: number;
    endsAt: number;
    /** Once this is set the session is over, whatever any clock says. */
    abandonedAt: number | null;
    lifts: Lift[];
    grants: Grant[];
    /** The local date at Start, and when that date ends. */
    startDate: string;
    midnightAt: number;
    theme: ThemeChoice;
}

export const blocks = (mode: Mode) => mode !== 'chill';

export const isOver = (record: ShieldRecord, now: number) => record.abandonedAt !== null || now >= record.endsAt;

export const liftAt = (record: ShieldRecord, now: number) =>
    isOver(record, now) ? undefined : record.lifts.find(lift => lift.from <= now && now < lift.until);
