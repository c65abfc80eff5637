import type { ReactNode } from 'react';
import { MAX_DISPLAY_NAME_LENGTH } from '../../../common/limits';
import { Dialog } from '../../components/Dialog';
import { Field } from '../../components/Field';
import { useTyped, type Typed } from '../../components/useTyped';
import { readLine } from '../../domain/typed';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { setGoal } from '../../store/effects/settings';
import { selectProfile } from '../../store/selectors';
import { profileEdited, settingsEdited } from '../../store/slices/user';
import { GoalField, useTypedGoal } from '../parts/GoalField';
import { ReminderField, useTypedReminder } from '../parts/ReminderField';

interface Closable {
    onClose(): void;
}

interface Props<Value> extends Closable {
    title: string;
    typed: Typed<Value>;
    onSave(value: Value): void;
    children(save: () => void): ReactNode;
}

function ValueDialog<Value>({ typed, onSave, children, ...dialog }: Props<Value>) {
    function save() {
        const value = typed.commit();
        if (value !== undefined) {
            onSave(value);
            dialog.onClose();
        }
    }
    return (
        <Dialog {...dialog} actions={[{ label: 'Save', onPress: save }]}>
            {children(save)}
        </Dialog>
    );
}

export function GoalDialog({ onClose }: Closable) {
    const dispatch = useAppDispatch();
    const goal = useTypedGoal();
    return (
        <ValueDialog
            title="Change your goal"
            typed={goal}
            onSave={minutes => dispatch(setGoal(minutes))}
            onClose={onClose}>
            {() => <GoalField goal={goal} />}
        </ValueDialog>
    );
}

export function ReminderDialog({ onClose }: Closable) {
    const dispatch = useAppDispatch();
    const reminder = useTypedReminder();
    return (
        <ValueDialog
            title="Change your reminder"
            typed={reminder}
            onSave={reminderTime => dispatch(settingsEdited({ reminderTime }))}
            onClose={onClose}>
            {() => <ReminderField reminder={reminder} />}
        </ValueDialog>
    );
}

export function NameDialog({ onClose }: Closable) {
    const dispatch = useAppDispatch();
    const name = useTyped(useAppSelector(selectProfile).displayName, text => readLine(text, MAX_DISPLAY_NAME_LENGTH));
    return (
        <ValueDialog
            title="Change your name"
            typed={name}
            onSave={displayName => dispatch(profileEdited({ displayName }))}
            onClose={onClose}>
            {save => (
                <Field
                    label="Display name"
                    {...name.field}
                    autoComplete="name"
                    autoFocus
                    returnKeyType="done"
                    onSubmitEditing={save}
                />
            )}
        </ValueDialog>
    );
}
