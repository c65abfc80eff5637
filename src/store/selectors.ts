import { createSelector } from '@reduxjs/toolkit';
import type { AccountChanges } from '../../common/api';
import { blankDay } from '../domain/days';
import type { Tally } from '../domain/milestones';
import { NOTHING_SELECTED } from '../domain/selection';
import { blocks } from '../domain/shieldRecord';
import { allFocusMin, streakOn } from '../domain/streak';
import { mergedSummaries } from '../domain/summaries';
import { tasksOn } from '../domain/tasks';
import { changedFields } from './slices/user';
import type { RootState } from './state';

export const selectSignedIn = ({ device, status }: RootState) =>
    status.accountId !== null && status.accountId === device.signedInAs;

/** The server has deleted the open account, and this phone has yet to wipe it. */
export const selectDeleted = (state: RootState) =>
    !selectSignedIn(state) && state.status.accountId !== null && state.status.accountId === state.device.toErase;

/** The tokens in the keychain are this account's. */
export const selectMaySync = (state: RootState) => selectSignedIn(state) && !state.status.closed;

export const selectProfile = (state: RootState) => state.account.user.profile;
export const selectSettings = (state: RootState) => state.account.user.settings;
export const selectGoalMin = (state: RootState) => selectSettings(state).dailyGoalMin;
export const selectHasAccess = (state: RootState) => selectSettings(state).screenTimeAuth === 'approved';
export const selectCounts = (state: RootState) => state.account.selection.saved ?? NOTHING_SELECTED;

export const selectRecord = (state: RootState) => state.account.session.record;
export const selectIsRunning = (state: RootState) => selectRecord(state) !== null;
export const selectSessionState = (state: RootState) => state.status.sessionState;
export const selectJustFinished = (state: RootState) => state.account.session.justFinished;

export function selectIsBlocking(state: RootState) {
    const record = selectRecord(state);
    return record !== null && blocks(record.mode);
}

/** From Start until the completion sheet is closed. */
export const selectInSession = (state: RootState) => selectIsRunning(state) || selectJustFinished(state) !== null;

export const selectToday = (state: RootState) => state.status.today;
export const selectDays = (state: RootState) => state.account.history.days;
export const selectClosedMonths = (state: RootState) => state.account.history.closedMonths;
export const selectMilestones = (state: RootState) => state.account.milestones.earned;

export const selectTodayStat = createSelector(
    [selectDays, selectToday, selectGoalMin],
    (days, today, goalMin) => days[today] ?? blankDay(today, goalMin),
);

export const selectStreak = createSelector([selectToday, selectDays, selectClosedMonths], streakOn);

export const selectAllFocusMin = createSelector([selectDays, selectClosedMonths], allFocusMin);

export const selectTally = createSelector([selectStreak, selectAllFocusMin], (streak, focusMin): Tally => ({
    streakDays: streak.best,
    focusHours: Math.floor(focusMin / 60),
}));

export const selectTodaySessions = createSelector(
    [(state: RootState) => state.account.history.sessions, selectToday],
    (sessions, today) => sessions.filter(session => session.date === today).reverse(),
);

export const selectTodayTasks = createSelector([(state: RootState) => state.account.tasks, selectToday], tasksOn);

export const selectSummaries = createSelector(
    [(state: RootState) => state.status.earlierSummaries.summaries, (state: RootState) => state.account.summaries],
    mergedSummaries,
);

/** Null when the server has it all. */
export const selectUnsentChanges = createSelector(
    [(state: RootState) => state.account.user, selectStreak, selectMilestones],
    ({ profile, settings, onServer }, streak, milestones): AccountChanges | null => {
        const differs = (now: object, before: object) => Object.keys(changedFields(now, before)).length > 0;
        const changes = {
            ...(differs(profile, onServer.profile) && { profile: changedFields(profile, onServer.profile) }),
            ...(differs(settings, onServer.settings) && { settings: changedFields(settings, onServer.settings) }),
            ...(differs(streak, onServer.streak) && { streak }),
            ...(milestones.length > onServer.milestones.length && { milestones }),
        };
        return Object.keys(changes).length > 0 ? changes : null;
    },
);
