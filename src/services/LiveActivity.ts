import type { LiveCard } from '../domain/liveCard';

/** The session on the lock screen. `start` and `update` resolve to whether the system shows it. */
export interface LiveActivity {
    start(card: LiveCard): Promise<boolean>;
    update(card: LiveCard): Promise<boolean>;
    end(): Promise<void>;
}
