import type { Step } from '../effect';
import { selectProfile } from '../selectors';
import { onboardingFinished, profileEdited, settingsEdited } from '../slices/user';
import { judgeToday } from './history';
import { askForNotifications } from './notifications';

export const setGoal =
    (dailyGoalMin: number): Step =>
    dispatch => {
        dispatch(settingsEdited({ dailyGoalMin }));
        dispatch(judgeToday());
    };

export const setNotifications =
    (notificationsOn: boolean): Step =>
    dispatch => {
        dispatch(profileEdited({ notificationsOn }));
        if (notificationsOn) {
            dispatch(askForNotifications());
        }
    };

export const finishOnboarding =
    (dailyGoalMin: number, reminderTime: string): Step =>
    (dispatch, getState) => {
        dispatch(setGoal(dailyGoalMin));
        dispatch(settingsEdited({ reminderTime }));
        dispatch(onboardingFinished());
        if (selectProfile(getState()).notificationsOn) {
            dispatch(askForNotifications());
        }
    };
