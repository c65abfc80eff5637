import type { Settings } from './api';

export const FIRST_PROFILE = { displayName: '', theme: 'system', notificationsOn: true } as const;

export const FIRST_SETTINGS: Settings = {
    dailyGoalMin: 120,
    reminderTime: '09:00',
    screenTimeAuth: 'notDetermined',
    timezone: 'UTC',
};
