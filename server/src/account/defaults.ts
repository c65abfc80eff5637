import type { Settings } from '../../../common/api';
import { DEFAULT_GOAL_MIN, DEFAULT_REMINDER_TIME } from '../../../common/limits';

export const FIRST_PROFILE = { displayName: '', theme: 'system', notificationsOn: true } as const;

export const FIRST_SETTINGS: Settings = {
    dailyGoalMin: DEFAULT_GOAL_MIN,
    reminderTime: DEFAULT_REMINDER_TIME,
    screenTimeAuth: 'notDetermined',
    timezone: 'UTC',
};
