import type { Zone } from '../domain/calendar';

export interface Clock {
    /** The wall clock, which the user can set. */
    now(): number;
    /** The running session's clock, which they cannot. */
    sessionNow(): number;
    zone(): Zone;
    uses24Hours(): boolean;
    /** Fires every second, and at once when the clock or the zone is set. */
    onTick(listener: () => void): () => void;
    /** Fires when the clock or the zone is set. */
    onChange(listener: () => void): () => void;
}
