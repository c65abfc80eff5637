import type { ButtonProps } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Field } from '../../components/Field';
import { useTyped } from '../../components/useTyped';
import { PLANNED_MINUTES, type Task } from '../../domain/tasks';
import { readMinutes, readTitle, type Reading } from '../../domain/typed';
import { useAppDispatch } from '../../hooks/store';
import { addTask } from '../../store/effects/tasks';
import { taskDeleted, taskEdited } from '../../store/slices/tasks';

const readPlanned = (text: string): Reading<number | null> =>
    text.trim() === '' ? { value: null } : readMinutes(text, PLANNED_MINUTES);

export function TaskDialog({ task, onClose }: { task?: Task; onClose(): void }) {
    const dispatch = useAppDispatch();
    const typedTitle = useTyped(task?.title ?? '', readTitle);
    const typedPlan = useTyped(task?.plannedMin ?? null, readPlanned, { show: minutes => String(minutes ?? '') });

    function save() {
        const title = typedTitle.commit();
        const plannedMin = typedPlan.commit();
        if (title !== undefined && plannedMin !== undefined) {
            dispatch(task ? taskEdited({ id: task.id, title, plannedMin }) : addTask({ title, plannedMin }));
            onClose();
        }
    }

    const actions: ButtonProps[] = [{ label: 'Save', onPress: save }];
    if (task) {
        const remove = () => {
            dispatch(taskDeleted(task.id));
            onClose();
        };
        actions.push({ label: 'Delete task', kind: 'danger', onPress: remove });
    }

    return (
        <Dialog title={task ? 'Edit task' : 'New task'} actions={actions} onClose={onClose}>
            <Field label="Title" {...typedTitle.field} autoFocus={!task} returnKeyType="done" onSubmitEditing={save} />
            <Field
                label="Planned minutes (optional)"
                {...typedPlan.field}
                inputMode="numeric"
                returnKeyType="done"
                onSubmitEditing={save}
            />
        </Dialog>
    );
}
