export const MODES = ['chill', 'focus', 'lockin', 'sweat'] as const;
export type Mode = (typeof MODES)[number];

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export const SCREEN_TIME_AUTHS = ['notDetermined', 'approved', 'denied'] as const;
export type ScreenTimeAuth = (typeof SCREEN_TIME_AUTHS)[number];

export const MILESTONE_KINDS = ['streak3', 'streak7', 'streak30', 'hours10', 'hours50', 'hours100'] as const;
export type MilestoneKind = (typeof MILESTONE_KINDS)[number];
