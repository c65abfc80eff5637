import type { DayStat } from '../../../common/api';
import { dateAt, isoAt, monthOf, shiftDate } from '../../domain/calendar';
import { mergedDays } from '../../domain/days';
import { milestonesReached } from '../../domain/milestones';
import { digestOf, type MonthDigests } from '../../domain/streak';
import type { Effect, Step } from '../effect';
import { dayBegan, entriesArchived } from '../events';
import { selectClosedMonths, selectDays, selectGoalMin, selectTally, selectToday } from '../selectors';
import { daysFetched, monthReopened, monthsClosed, todayJudged } from '../slices/history';
import { milestonesAwarded } from '../slices/milestones';

// Moves history between the store and the month keys. Callers run the effects in turn.

/** This month and the last stay loaded, which covers the chart and last week's summary. */
export const firstLoadedDate = (today: string) => `${monthOf(shiftDate(`${monthOf(today)}-01`, -1))}-01`;

const monthsOf = (dated: { date: string }[]) => new Set(dated.map(({ date }) => monthOf(date)));

const within = <Dated extends { date: string }>(month: string, dated: Dated[]) =>
    dated.filter(({ date }) => monthOf(date) === month);

export const reopenMonthsOf =
    (dates: string[]): Effect =>
    async (dispatch, getState, { archive }) => {
        for (const month of dates.map(monthOf)) {
            if (month in selectClosedMonths(getState())) {
                const { days } = await archive.read(month);
                dispatch(monthReopened({ month, days: Object.values(days) }));
            }
        }
    };

const closeMonthsOf =
    (days: DayStat[]): Effect =>
    async (dispatch, _, { archive }) => {
        const digests: MonthDigests = {};
        for (const month of monthsOf(days)) {
            const stored = await archive.add(month, { days: mergedDays({}, within(month, days)) });
            digests[month] = digestOf(stored.days);
        }
        dispatch(monthsClosed(digests));
    };

export const judgeToday =
    (): Step =>
    (dispatch, getState, { clock }) => {
        dispatch(todayJudged({ date: selectToday(getState()), goalMin: selectGoalMin(getState()), now: clock.now() }));
    };

export const turnDay =
    (): Effect =>
    async (dispatch, _, { clock }) => {
        const today = dateAt(clock.now(), clock.zone());
        await dispatch(reopenMonthsOf([firstLoadedDate(today), today]));
        dispatch(dayBegan(today));
        dispatch(judgeToday());
    };

export const archivePast =
    (): Effect =>
    async (dispatch, getState, { archive }) => {
        const today = selectToday(getState());
        const { history, tasks } = getState().account;
        // Travel west can make yesterday today again.
        const yesterday = shiftDate(today, -1);
        const pastSessions = history.sessions.filter(session => session.date < yesterday);
        const pastTasks = tasks.filter(task => task.done && task.date < yesterday);

        for (const month of monthsOf([...pastSessions, ...pastTasks])) {
            const sessions = within(month, pastSessions);
            const exerciseSets = history.exerciseSets.filter(set => sessions.some(({ id }) => id === set.sessionId));
            const entries = { sessions, exerciseSets, tasks: within(month, pastTasks) };
            await archive.add(month, entries);
            dispatch(entriesArchived(Object.values(entries).flatMap(kind => kind.map(({ id }) => id))));
        }

        const firstLoaded = firstLoadedDate(today);
        const unsentMonths = history.unsentDates.map(monthOf);
        const settled = ({ date }: DayStat) => date < firstLoaded && !unsentMonths.includes(monthOf(date));
        await dispatch(closeMonthsOf(Object.values(history.days).filter(settled)));
    };

/** Years of days go straight to their months' keys, so the store never holds them all. */
export const takeDays =
    (days: DayStat[]): Effect =>
    async (dispatch, getState) => {
        const today = selectToday(getState());
        const firstLoaded = firstLoadedDate(today);
        const closed = selectClosedMonths(getState());
        const open = monthsOf(Object.values(selectDays(getState())));
        const loaded = ({ date }: DayStat) =>
            open.has(monthOf(date)) || (date >= firstLoaded && !(monthOf(date) in closed));

        await dispatch(closeMonthsOf(days.filter(day => !loaded(day))));
        dispatch(daysFetched({ days: days.filter(loaded), today }));
        dispatch(judgeToday());
    };

export const awardMilestones =
    (): Step =>
    (dispatch, getState, { clock }) => {
        dispatch(
            milestonesAwarded({ kinds: milestonesReached(selectTally(getState())), earnedAt: isoAt(clock.now()) }),
        );
    };
