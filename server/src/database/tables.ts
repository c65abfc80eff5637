import type { Generated, Kysely } from 'kysely';
import type { DayStat, Milestone, Settings, UserProfile, WeeklySummary } from '../../../common/api';

type WithDefaults<Row> = { [Column in keyof Row]: Generated<Row[Column]> };
type Assigned = 'id' | 'authSubject' | 'createdAt';
type Owned = { userId: string };

export interface Tables {
    users: Omit<UserProfile, Assigned> &
        WithDefaults<Pick<UserProfile, Assigned>> &
        Settings & {
            streakCurrent: Generated<number>;
            streakBest: Generated<number>;
            streakLastMetDate: string | null;
            /** The user's local date when a summary was last written. */
            lastSummaryDate: string | null;
        };
    days: Owned & DayStat;
    milestones: Owned & Omit<Milestone, 'id'>;
    summaries: Owned & WithDefaults<WeeklySummary> & { jobId: string; requestedAt: string };
    logins: Owned & { id: string; tokenHash: string; expiresAt: string };
    signInCodes: { addressHash: string; codeHash: string; triesLeft: number; expiresAt: string };
    rateLimits: { key: string };
}

export type Database = Kysely<Tables>;
