import { SECOND } from '../../domain/calendar';
import { daysAfter, mergedDays } from '../../domain/days';
import { outcomeOf } from '../../domain/outcome';
import { upcomingReminders } from '../../domain/reminders';
import { describeSession } from '../describeSession';
import { quietly, type Effect } from '../effect';
import { selectDays, selectRecord, selectSignedIn } from '../selectors';
import { observed } from '../slices/status';

/** A reminder this near could be in the past by the time the system gets it, and would then be refused. */
const SCHEDULING_MARGIN = 5 * SECOND;

export const checkNotifications =
    (): Effect =>
    async (dispatch, _, { reminders }) => {
        dispatch(observed({ notificationsAllowed: await reminders.isAllowed() }));
    };

export const askForNotifications = () =>
    quietly(async (dispatch, _, { reminders }) => {
        dispatch(observed({ notificationsAllowed: await reminders.requestPermission() }));
    });

/** The system asks only once or twice; after that, only its settings can allow them. */
export const mendNotifications =
    (): Effect =>
    async (dispatch, getState, { device }) => {
        await dispatch(askForNotifications());
        if (!getState().status.notificationsAllowed) {
            await device.openSettings();
        }
    };

export const updateReminders =
    (): Effect =>
    (_, getState, { clock, reminders }) => {
        const state = getState();
        const { profile, settings, onboarded } = state.account.user;
        if (!selectSignedIn(state) || !onboarded || !profile.notificationsOn) {
            return reminders.replace([]);
        }

        const now = clock.now();
        const record = selectRecord(state);
        const days = selectDays(state);
        const goalMin = settings.dailyGoalMin;
        return reminders.replace(
            upcomingReminders({
                zone: clock.zone(),
                now,
                quietUntil: Math.max(now + SCHEDULING_MARGIN, record ? record.endsAt + state.status.clock.skew : 0),
                reminderTime: settings.reminderTime,
                goalMin,
                days: record ? mergedDays(days, daysAfter(days, outcomeOf(record), goalMin, now)) : days,
            }),
        );
    };

export const showLiveActivity =
    (call: 'start' | 'update'): Effect =>
    async (dispatch, getState, { clock, liveActivity }) => {
        const state = getState();
        const record = selectRecord(state);
        if (!record) {
            dispatch(observed({ liveActivityShown: null }));
            return liveActivity.end();
        }

        const card = describeSession(record, state, clock);
        dispatch(observed({ liveActivityShown: await liveActivity[call](card).catch(() => false) }));
    };
