import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isoAt } from '../../domain/calendar';
import type { Task, TaskDraft } from '../../domain/tasks';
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
        tasksReordered: (tasks, { payload: ids }: PayloadAction<string[]>) =>
            tasks.map(task => ({ ...task, order: ids.indexOf(task.id) })),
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

export const { taskAdded, taskEdited, taskDeleted, tasksReordered } = tasksSlice.actions;
