import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DayStat } from '../../../common/api';
import { monthOf } from '../../domain/calendar';
import { blankDay, daysAfter, mergedDays, revisedDay, type Days } from '../../domain/days';
import type { ExerciseSet, Session } from '../../domain/outcome';
import type { MonthDigests } from '../../domain/streak';
import { entriesArchived, sessionFinished, taskTicked } from '../events';
import { troubleMet } from './status';

/** The recent past. A month's days are either all in `days` or all under its own key, with a digest here. */
interface HistoryState {
    days: Days;
    closedMonths: MonthDigests;
    sessions: Session[];
    exerciseSets: ExerciseSet[];
    unsentDates: string[];
    /** The date on which days last came from the server. */
    fetchedOn: string | null;
}

const initialState: HistoryState = {
    days: {},
    closedMonths: {},
    sessions: [],
    exerciseSets: [],
    unsentDates: [],
    fetchedOn: null,
};

function put(state: HistoryState, day: DayStat) {
    state.days[day.date] = day;
    if (!state.unsentDates.includes(day.date)) {
        state.unsentDates.push(day.date);
    }
}

export const historySlice = createSlice({
    name: 'history',
    initialState,
    reducers: {
        /** Even an empty day notes its goal, which a session that runs past midnight is later judged by. */
        todayJudged(state, { payload }: PayloadAction<{ date: string; goalMin: number; now: number }>) {
            const { date, goalMin, now } = payload;
            const day = (state.days[date] ??= blankDay(date, goalMin));
            if (day.goalMin !== goalMin) {
                put(state, revisedDay(day, { goalMin }, now));
            }
        },
        /** A new or rebuilt store judges its days by the default goal until it has seen the account's. */
        goalLearned(state, { payload: goalMin }: PayloadAction<number>) {
            for (const day of Object.values(state.days)) {
                state.days[day.date] = revisedDay(day, { goalMin }, 0);
            }
        },
        dayUploaded(state, { payload: { sent, winner } }: PayloadAction<{ sent: DayStat; winner: DayStat }>) {
            if (state.days[sent.date]?.updatedAt === sent.updatedAt) {
                state.unsentDates = state.unsentDates.filter(date => date !== sent.date);
                state.days = mergedDays(state.days, [winner]);
            }
        },
        daysFetched(state, { payload }: PayloadAction<{ days: DayStat[]; today: string }>) {
            state.days = mergedDays(state.days, payload.days);
            state.fetchedOn = payload.today;
        },
        monthsClosed(state, { payload: digests }: PayloadAction<MonthDigests>) {
            Object.assign(state.closedMonths, digests);
            for (const date of Object.keys(state.days).filter(known => monthOf(known) in digests)) {
                delete state.days[date];
            }
        },
        monthReopened(state, { payload }: PayloadAction<{ month: string; days: DayStat[] }>) {
            delete state.closedMonths[payload.month];
            state.days = mergedDays(state.days, payload.days);
        },
    },
    extraReducers: builder =>
        builder
            .addCase(sessionFinished, (state, { payload: { outcome, goalMin, now } }) => {
                state.sessions.push(outcome.session);
                state.exerciseSets.push(...outcome.exerciseSets);
                daysAfter(state.days, outcome, goalMin, now).forEach(day => put(state, day));
            })
            .addCase(taskTicked, (state, { payload: { date, done, goalMin, now } }) => {
                const day = state.days[date] ?? blankDay(date, goalMin);
                put(state, revisedDay(day, { tasksDone: Math.max(0, day.tasksDone + (done ? 1 : -1)) }, now));
            })
            .addCase(troubleMet, (state, { payload }) => {
                // Only a download of all days brings back a month that was set aside.
                if (payload === 'damaged') {
                    state.fetchedOn = null;
                }
            })
            .addCase(entriesArchived, (state, { payload: ids }) => {
                state.sessions = state.sessions.filter(session => !ids.includes(session.id));
                state.exerciseSets = state.exerciseSets.filter(set => !ids.includes(set.id));
            }),
});

export const { todayJudged, goalLearned, dayUploaded, daysFetched, monthsClosed, monthReopened } = historySlice.actions;
