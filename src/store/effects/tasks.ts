import { nanoid } from '@reduxjs/toolkit';
import type { TaskDraft } from '../../domain/tasks';
import type { Step } from '../effect';
import { taskTicked } from '../events';
import { selectGoalMin, selectToday } from '../selectors';
import { taskAdded } from '../slices/tasks';

export const addTask =
    (draft: TaskDraft): Step =>
    (dispatch, getState) => {
        dispatch(taskAdded({ ...draft, id: nanoid(), date: selectToday(getState()) }));
    };

export const tickTask =
    (id: string): Step =>
    (dispatch, getState, { clock }) => {
        const task = getState().account.tasks.find(known => known.id === id);
        if (task) {
            const goalMin = selectGoalMin(getState());
            dispatch(taskTicked({ id, done: !task.done, date: task.date, goalMin, now: clock.now() }));
        }
    };
