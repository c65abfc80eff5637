import type { Step } from '../effect';
import { settingsEdited } from '../slices/user';
import { judgeToday } from './history';

export const setGoal =
    (dailyGoalMin: number): Step =>
    dispatch => {
        dispatch(settingsEdited({ dailyGoalMin }));
        dispatch(judgeToday());
    };
