import { createMigrate, type MigrationManifest } from 'redux-persist';
import type { Days } from '../../domain/days';
import type { ExerciseSet, Session } from '../../domain/outcome';
import type { Task } from '../../domain/tasks';
import { deviceSlice, type DeviceState } from '../slices/device';
import { accountReducer, type AccountState } from '../state';

export interface Format<Value> {
    /** Raise it with any change of shape, and add the migration to it. */
    version: number;
    migrations: MigrationManifest;
    blank: Value;
}

export interface Month {
    days: Days;
    sessions: Session[];
    exerciseSets: ExerciseSet[];
    tasks: Task[];
}

export const DEVICE_FORMAT: Format<DeviceState> = { version: 1, migrations: {}, blank: deviceSlice.getInitialState() };

export const ACCOUNT_FORMAT: Format<AccountState> = {
    version: 1,
    migrations: {},
    blank: accountReducer(undefined, { type: 'blank' }),
};

export const MONTH_FORMAT: Format<Month> = {
    version: 1,
    migrations: {},
    blank: { days: {}, sessions: [], exerciseSets: [], tasks: [] },
};

export const DEVICE_KEY = 'device';
export const accountPrefix = (accountId: string) => `account/${accountId}/`;
export const accountKey = (accountId: string) => `${accountPrefix(accountId)}current`;
export const monthKey = (accountId: string, month: string) => accountPrefix(accountId) + month;

function fits(value: unknown, blank: unknown): boolean {
    if (blank === null) {
        return value !== undefined;
    }
    if (typeof value !== typeof blank || value === null || Array.isArray(value) !== Array.isArray(blank)) {
        return false;
    }
    const fields = typeof blank === 'object' ? Object.entries(blank) : [];
    return fields.every(([field, inner]) => fits((value as Record<string, unknown>)[field], inner));
}

export async function decode<Value>(text: string, format: Format<Value>): Promise<Value | 'damaged' | 'newer'> {
    try {
        const stored = JSON.parse(text);
        if (stored._persist.version > format.version) {
            return 'newer';
        }
        const value = await createMigrate(format.migrations)(stored, format.version);
        return fits(value, format.blank) ? (value as Value) : 'damaged';
    } catch {
        return 'damaged';
    }
}
