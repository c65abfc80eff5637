import type { Range } from '../../common/limits';

export const MAX_TITLE_LENGTH = 120;
export const PLANNED_MINUTES: Range = { min: 1, max: 600 };

export interface Task {
    id: string;
    title: string;
    date: string;
    plannedMin: number | null;
    done: boolean;
    order: number;
    doneAt: string | null;
}

export type TaskDraft = Pick<Task, 'title' | 'plannedMin'>;

export const tasksOn = (tasks: Task[], date: string | undefined) =>
    tasks.filter(task => task.date === date).sort((a, b) => a.order - b.order);
