import { mondayOf, SECOND } from '../../domain/calendar';
import { hadSession, weekBefore } from '../../domain/summaries';
import { inTurn, type Effect } from '../effect';
import { selectDays, selectMaySync, selectRecord, selectSummaries, selectToday } from '../selectors';
import { observed, toasted } from '../slices/status';
import { summariesFetched, summaryRequested, summaryWithdrawn, waitingGivenUp } from '../slices/summaries';
import { failureText, type Failure } from './failureText';
import { upload } from './sync';

const POLL_EVERY = 1.5 * SECOND;

/** Reads the newest page, again and again while the server is still writing one of its summaries. */
const fetchUntilSettled =
    (): Effect =>
    async (dispatch, getState, { api }) => {
        while (selectMaySync(getState())) {
            const reply = await api.listSummaries();
            if (!reply.ok) {
                break;
            }
            const { summaries, hasMore } = reply.value;
            dispatch(summariesFetched(summaries));
            if (getState().status.earlierSummaries.summaries.length === 0) {
                dispatch(observed({ earlierSummaries: { summaries: [], hasMore } }));
            }
            if (summaries.every(summary => summary.status !== 'pending')) {
                break;
            }
            await new Promise<void>(resolve => setTimeout(resolve, POLL_EVERY));
        }
        dispatch(waitingGivenUp());
    };

const generate =
    (weekStart: string): Effect<Failure | null> =>
    async (dispatch, _, { api }) => {
        dispatch(summaryRequested(weekStart));
        let failure = await dispatch(upload());
        if (!failure) {
            const reply = await api.generateSummary(weekStart);
            failure = reply.ok ? null : reply.failure;
        }
        if (failure === 'not_enough_data') {
            dispatch(summaryWithdrawn(weekStart));
        } else if (failure === null || failure === 'daily_limit') {
            await dispatch(fetchUntilSettled());
        } else {
            dispatch(waitingGivenUp());
        }
        return failure;
    };

/** Asks for last week's summary if there is none yet. At launch, one that failed is tried again too. */
export const updateSummaries = ({ retry = false } = {}) =>
    inTurn('summaries', async (dispatch, getState) => {
        await dispatch(fetchUntilSettled());
        const state = getState();
        const { summaries } = state.account;
        const lastWeek = weekBefore(selectToday(state));
        const record = selectRecord(state);
        const stillCounting = record !== null && mondayOf(record.startDate) === lastWeek;
        const missing =
            !stillCounting &&
            hadSession(selectDays(state), lastWeek) &&
            summaries.every(known => known.weekStart !== lastWeek);
        const due = missing ? lastWeek : retry && summaries.find(known => known.status === 'failed')?.weekStart;
        if (due) {
            await dispatch(generate(due));
        }
    });

export const requestSummary = (weekStart: string) =>
    inTurn('summaries', async dispatch => {
        const failure = await dispatch(generate(weekStart));
        if (failure) {
            dispatch(toasted(failureText(failure)));
        }
    });

export const fetchEarlierSummaries =
    (): Effect =>
    async (dispatch, getState, { api }) => {
        if (!selectMaySync(getState())) {
            dispatch(toasted(failureText('unauthorized')));
            return;
        }
        const known = selectSummaries(getState());
        const reply = await api.listSummaries(known.at(-1)?.weekStart);
        dispatch(
            reply.ok
                ? observed({ earlierSummaries: { ...reply.value, summaries: [...known, ...reply.value.summaries] } })
                : toasted(failureText(reply.failure)),
        );
    };
