import { z } from 'zod';
import { MILESTONE_KINDS, MODES, SCREEN_TIME_AUTHS, THEME_CHOICES } from './kinds';
import { GOAL_MINUTES, MAX_DISPLAY_NAME_LENGTH, SIGN_IN_CODE_LENGTH } from './limits';
import { cleanCode, cleanEmail, isEmail } from './signIn';

// Only the distant past is refused: a phone's clock may be anywhere ahead of the server's.
const notAncient = z.refine<string>(value => value >= '1900', 'Before 1900');
const isoDate = z.iso.date({ abort: true }).check(notAncient);
const isoDateTime = z.iso.datetime({ abort: true }).max(30).check(notAncient);
const monday = isoDate.refine(date => new Date(date).getUTCDay() === 1, 'Not a Monday');
const count = z.int().min(0).max(100_000);
const goalMin = z.int().min(GOAL_MINUTES.min).max(GOAL_MINUTES.max);

export const userProfileSchema = z.strictObject({
    id: z.string(),
    authSubject: z.string(),
    email: z.string(),
    displayName: z
        .string()
        .overwrite(name => name.replace(/\p{Cc}+/gu, ' '))
        .trim()
        .max(MAX_DISPLAY_NAME_LENGTH),
    createdAt: isoDateTime,
    theme: z.enum(THEME_CHOICES),
    notificationsOn: z.boolean(),
});

export const settingsSchema = z.strictObject({
    dailyGoalMin: goalMin,
    reminderTime: z.iso.time({ precision: -1 }),
    screenTimeAuth: z.enum(SCREEN_TIME_AUTHS),
    timezone: z.string().regex(/^[\w+\-/:]{1,64}$/),
});

export const dayStatSchema = z.strictObject({
    date: isoDate,
    focusMin: count,
    goalMin,
    goalMet: z.boolean(),
    sessionCount: count,
    sessionsCompleted: count,
    tasksDone: count,
    unlockMinUsed: count,
    /** Minutes counted in each blocking mode, and minutes spent in Chill. */
    modeMin: z.record(z.enum(MODES), count),
    updatedAt: isoDateTime,
});

export const streakSchema = z.strictObject({ current: count, best: count, lastMetDate: isoDate.nullable() });

export const milestoneSchema = z.strictObject({
    /** Each kind is earned once, so it serves as its own id. */
    id: z.enum(MILESTONE_KINDS),
    kind: z.enum(MILESTONE_KINDS),
    earnedAt: isoDateTime,
});

export const weeklySummarySchema = z.strictObject({
    weekStart: isoDate,
    /** The last text that was written; it stays while a later try is pending or has failed. */
    markdown: z.string(),
    generatedAt: isoDateTime.nullable(),
    status: z.enum(['pending', 'ready', 'failed']),
    inputHash: z.string(),
});

export const accountSchema = z.strictObject({
    profile: userProfileSchema,
    settings: settingsSchema,
    streak: streakSchema,
    milestones: z.array(milestoneSchema),
    days: z.array(dayStatSchema),
});

export const accountChangesSchema = z
    .strictObject({
        profile: userProfileSchema.pick({ displayName: true, theme: true, notificationsOn: true }).partial(),
        settings: settingsSchema.partial(),
        streak: streakSchema,
        milestones: z
            .array(milestoneSchema.refine(({ id, kind }) => id === kind, 'Its id is not its kind'))
            .refine(list => new Set(list.map(({ kind }) => kind)).size === list.length, 'A kind is repeated'),
    })
    .partial();

export const signInRequestSchema = z.strictObject({
    email: z
        .string()
        .overwrite(cleanEmail)
        .refine(email => isEmail(email) && !/[\p{Cc}\p{Cs}]/u.test(email), 'Not an e-mail address'),
    code: z
        .string()
        .overwrite(cleanCode)
        .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `Not a ${SIGN_IN_CODE_LENGTH}-digit code`)
        .optional(),
});

export const tokensSchema = z.strictObject({ accessToken: z.string(), refreshToken: z.string().max(256) });
export const signedInSchema = tokensSchema.extend({ account: accountSchema });
export const refreshRequestSchema = tokensSchema.pick({ refreshToken: true });
export const accountQuerySchema = z.strictObject({ since: isoDate.optional() });
export const summariesQuerySchema = z.strictObject({ before: isoDate.optional() });
export const summariesPageSchema = z.strictObject({ summaries: z.array(weeklySummarySchema), hasMore: z.boolean() });
export const generateRequestSchema = z.strictObject({ weekStart: monday });

export const refusalSchema = z.strictObject({
    code: z.enum([
        'invalid_request',
        'wrong_code',
        'rate_limited',
        'mail_unavailable',
        'unauthorized',
        'account_deleted',
        'not_enough_data',
        'daily_limit',
        'not_found',
        'unavailable',
    ]),
    message: z.string(),
});

export type UserProfile = z.infer<typeof userProfileSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type DayStat = z.infer<typeof dayStatSchema>;
export type Streak = z.infer<typeof streakSchema>;
export type Milestone = z.infer<typeof milestoneSchema>;
export type WeeklySummary = z.infer<typeof weeklySummarySchema>;
export type Account = z.infer<typeof accountSchema>;
export type AccountChanges = z.infer<typeof accountChangesSchema>;
export type Tokens = z.infer<typeof tokensSchema>;
export type SignedIn = z.infer<typeof signedInSchema>;
export type SummariesPage = z.infer<typeof summariesPageSchema>;
export type Refusal = z.infer<typeof refusalSchema>;
