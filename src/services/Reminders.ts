import type { Reminder } from '../domain/reminders';

export interface Reminders {
    isAllowed(): Promise<boolean>;
    requestPermission(): Promise<boolean>;
    /** Leaves exactly these reminders waiting. */
    replace(reminders: Reminder[]): Promise<void>;
    /** Removes reminders that already show, too. */
    clear(): Promise<void>;
}
