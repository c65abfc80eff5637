import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isoAt } from '../../domain/calendar';
import { tasksOn, type Task, type TaskDraft } from '../../domain/tasks';
import { dayBegan, entriesArchived, taskTicked } from '../events';

const initialState: Task[] = [];

const withChanges = (tasks: Task[], id: string, changes: Partial<Task>) =>
    tasks.map(task => (task.id === id ? { ...task, ...changes } : task));

export const tasksSlice = createSlice({
    name: 'tasks',
    initialState,
    reducers: {
        taskAdded(tasks, { payload }: PayloadAction<TaskDraft & Pick<Task, 'id' | 'date'>>) {
            const order = Math.max(-1, ...tasks.map(task => task.order)) + 1;
            tasks.push({ ...payload, order, done: false, doneAt: null });
        },
        taskEdited: (tasks, { payload }: PayloadAction<TaskDraft & Pick<Task, 'id'>>) =>
            withChanges(tasks, payload.id, payload),
        taskDeleted: (tasks, { payload: id }: PayloadAction<string>) => tasks.filter(task => task.id !== id),
        taskMoved(tasks, { payload: { id, places } }: PayloadAction<{ id: string; places: number }>) {
            const date = tasks.find(task => task.id === id)?.date;
            const list = tasksOn(tasks, date);
            const from = list.findIndex(task => task.id === id);
            list.splice(Math.max(0, from + places), 0, ...list.splice(from, 1));
            list.forEach((task, order) => (task.order = order));
        },
    },
    extraReducers: builder =>
        builder
            .addCase(taskTicked, (tasks, { payload: { id, done, now } }) =>
                withChanges(tasks, id, { done, doneAt: done ? isoAt(now) : null }),
            )
            .addCase(dayBegan, (tasks, { payload: today }) => {
                for (const unfinished of tasks.filter(task => !task.done)) {
                    unfinished.date = today;
                }
            })
            .addCase(entriesArchived, (tasks, { payload: ids }) => tasks.filter(task => !ids.includes(task.id))),
});

export const { taskAdded, taskEdited, taskDeleted, taskMoved } = tasksSlice.actions;
