import type { Account } from '../../../common/api';
import { inTurn } from '../effect';
import { accountFetched } from '../events';
import { selectDays, selectMaySync, selectProfile, selectToday, selectUnsentChanges } from '../selectors';
import { dayUploaded, goalLearned } from '../slices/history';
import { changesUploaded } from '../slices/user';
import type { Failure } from './failureText';
import { firstLoadedDate, judgeToday, takeDays } from './history';

export const takeAccount = ({ days, ...account }: Account) =>
    inTurn('record', (dispatch, getState) => {
        if (selectProfile(getState()).id === '') {
            dispatch(goalLearned(account.settings.dailyGoalMin));
        }
        dispatch(accountFetched(account));
        return dispatch(takeDays(days));
    });

/** Asks for all days only the first time, and afterwards for those that another phone may have changed. */
export const download = () =>
    inTurn('sync', async (dispatch, getState, { api }) => {
        if (!selectMaySync(getState())) {
            return;
        }
        const { fetchedOn } = getState().account.history;
        const today = selectToday(getState());
        const reply = await api.readAccount(
            fetchedOn ? firstLoadedDate(fetchedOn < today ? fetchedOn : today) : undefined,
        );
        if (reply.ok) {
            await dispatch(takeAccount(reply.value));
        }
    });

/** Sends whatever waits, and gives the failure that stopped it, if one did. */
export const upload = () =>
    inTurn<Failure | null>('sync', async (dispatch, getState, { api, save }) => {
        while (selectMaySync(getState())) {
            const [date = ''] = getState().account.history.unsentDates;
            const day = selectDays(getState())[date];
            const changes = selectUnsentChanges(getState());

            if (day) {
                try {
                    // A session that reached the server but not the disk would be added to its day a second time.
                    await save();
                } catch {
                    return 'unsaved';
                }
                const reply = await api.putDay(day);
                // A day that the server will never take must not hold up the rest.
                if (!reply.ok && reply.failure !== 'invalid_request') {
                    return reply.failure;
                }
                dispatch(dayUploaded({ sent: day, winner: reply.ok ? reply.value : day }));
                dispatch(judgeToday());
            } else if (changes) {
                const reply = await api.updateAccount(changes);
                if (!reply.ok) {
                    return reply.failure;
                }
                dispatch(changesUploaded(changes));
            } else {
                return null;
            }
        }
        return 'unauthorized';
    });
