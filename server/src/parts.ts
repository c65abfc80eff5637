import type { SignInLimits } from './auth/limits';
import type { Logins } from './auth/logins';
import type { SignInCodes } from './auth/signInCodes';
import type { Database } from './database/tables';
import type { Queue } from './summaries/queue';

/** What the routes work with. */
export interface Parts {
    db: Database;
    limits: SignInLimits;
    codes: SignInCodes;
    logins: Logins;
    queue: Queue;
}
