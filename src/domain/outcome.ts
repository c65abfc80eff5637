import type { Mode } from '../../common/kinds';
import { isoAt, MINUTE } from './calendar';
import type { Exercise } from './pose';
import { breaksUsed, sessionDateAt, stateAt, type State } from './session';
import { blocks, type Lift, type ShieldRecord } from './shieldRecord';
import { total } from './total';
import { chargedOn, chargesOf, earnedMin } from './unlocks';

export const MIN_ABANDONED_MINUTES = 10;

export interface Session {
    id: string;
    mode: Mode;
    plannedMin: number;
    startedAt: string;
    endedAt: string;
    /** The day on which it ended, and so counts. */
    date: string;
    state: State;
    breaksUsed: number;
    breakMinUsed: number;
    earnedUnlockMin: number;
    focusMinCounted: number;
}

export interface ExerciseSet {
    id: string;
    sessionId: string;
    exercise: Exercise;
    reps: number;
    grantedMin: number;
    createdAt: string;
}

/** What a session adds to one day. */
export interface DayShare {
    date: string;
    minutes: number;
    unlockMin: number;
}

export interface Outcome {
    session: Session;
    exerciseSets: ExerciseSet[];
    shares: DayShare[];
}

const liftedMs = (lifts: Lift[], upTo: number) =>
    total(lifts, lift => Math.max(0, Math.min(lift.until, upTo) - lift.from));

const wholeMinutes = (ms: number) => Math.max(0, Math.round(ms / MINUTE));

export const wouldCount = (record: ShieldRecord, abandonedAt: number) =>
    abandonedAt - record.startedAt >= MIN_ABANDONED_MINUTES * MINUTE;

/** What the record comes to, taking one that still runs to its planned end. */
export function outcomeOf(record: ShieldRecord): Outcome {
    const end = record.abandonedAt ?? record.endsAt;
    const counts = record.abandonedAt === null || wouldCount(record, end);
    const minutesUpTo = (at: number) => (counts ? wholeMinutes(at - record.startedAt - liftedMs(record.lifts, at)) : 0);
    const share = (date: string, minutes: number) => ({ date, minutes, unlockMin: chargedOn(chargesOf(record), date) });

    const date = sessionDateAt(record, end);
    const allMinutes = minutesUpTo(end);
    const first = share(record.startDate, minutesUpTo(Math.min(end, record.midnightAt)));
    const breaks = record.lifts.filter(lift => lift.kind === 'break');

    return {
        session: {
            id: record.sessionId,
            mode: record.mode,
            plannedMin: wholeMinutes(record.endsAt - record.startedAt),
            startedAt: isoAt(record.startedAt),
            endedAt: isoAt(end),
            date,
            state: stateAt(record, end),
            breaksUsed: breaksUsed(record),
            breakMinUsed: wholeMinutes(liftedMs(breaks, end)),
            earnedUnlockMin: earnedMin(record),
            focusMinCounted: blocks(record.mode) ? allMinutes : 0,
        },
        exerciseSets: record.grants.map(({ at, ...grant }) => ({
            ...grant,
            sessionId: record.sessionId,
            createdAt: isoAt(at),
        })),
        shares: date === first.date ? [first] : [first, share(date, allMinutes - first.minutes)],
    };
}
