import type { Exercise } from './pose';
import { lifted, sessionDateAt } from './session';
import { isOver, type ShieldRecord } from './shieldRecord';
import { total } from './total';

export const REPS_PER_SET = 20;
export const MINUTES_PER_SET = 5;
const SESSION_CAP_MIN = 15;
const DAILY_CAP_MIN = 30;

/** Ten full days, so that moving the date away and back does not clear a day. */
const CHARGES_KEPT = (10 * DAILY_CAP_MIN) / MINUTES_PER_SET;

/** Unlock minutes granted on this phone, to whichever account. */
export interface Charge {
    grantId: string;
    date: string;
    minutes: number;
}

export const earnedMin = (record: ShieldRecord) => total(record.grants, grant => grant.grantedMin);

export const chargesOf = (record: ShieldRecord): Charge[] =>
    record.grants
        .filter(grant => grant.grantedMin > 0)
        .map(grant => ({ grantId: grant.id, date: sessionDateAt(record, grant.at), minutes: grant.grantedMin }));

export const chargedOn = (charges: Charge[], date: string) =>
    total(charges, charge => (charge.date === date ? charge.minutes : 0));

/** Adds the record's grants that are not there yet, so it is safe to repeat. */
export function withCharges(charges: Charge[], record: ShieldRecord): Charge[] {
    const missing = chargesOf(record).filter(({ grantId }) => !charges.some(known => known.grantId === grantId));
    return missing.length === 0 ? charges : [...charges, ...missing].slice(-CHARGES_KEPT);
}

export function unlockMinLeft(record: ShieldRecord, charges: Charge[], now: number) {
    const session = SESSION_CAP_MIN - earnedMin(record);
    const day = DAILY_CAP_MIN - chargedOn(withCharges(charges, record), sessionDateAt(record, now));
    return { session, day, available: Math.min(session, day) };
}

/** A set done at the cap is kept too, with no minutes. */
export function withSet(
    record: ShieldRecord,
    set: { id: string; exercise: Exercise },
    charges: Charge[],
    now: number,
): ShieldRecord | null {
    if (record.mode !== 'sweat' || isOver(record, now)) {
        return null;
    }
    const grantedMin = Math.min(MINUTES_PER_SET, unlockMinLeft(record, charges, now).available);
    const next = { ...record, grants: [...record.grants, { ...set, reps: REPS_PER_SET, grantedMin, at: now }] };
    return grantedMin > 0 ? lifted(next, 'unlock', grantedMin, now) : next;
}
