import { memo } from 'react';
import { Pressable } from 'react-native';
import { spanText } from '../../../common/amounts';
import { Card } from '../../components/Card';
import { GripVertical } from '../../components/icons';
import { Label } from '../../components/Label';
import { Tick } from '../../components/Tick';
import { Touchable } from '../../components/Touchable';
import { useLook } from '../../context/theme';
import type { Task } from '../../domain/tasks';
import { useAppDispatch } from '../../hooks/store';
import { tickTask } from '../../store/effects/tasks';
import { taskMoved } from '../../store/slices/tasks';

const MOVES = [
    { name: 'moveUp', label: 'Move up' },
    { name: 'moveDown', label: 'Move down' },
];

interface Props {
    task: Task;
    held: boolean;
    onDrag(): void;
    onEdit(task: Task): void;
}

export const TaskRow = memo(({ task, held, onDrag, onEdit }: Props) => {
    const { tw, colors } = useLook();
    const dispatch = useAppDispatch();
    const { id, title, done, plannedMin } = task;
    const end = tw`w-13 items-center justify-center`;

    return (
        <Card style={tw.style('mb-2 min-h-14 flex-row gap-0 p-0', held && 'border-accent bg-raised')}>
            <Touchable
                role="checkbox"
                aria-checked={done}
                aria-label={title}
                onPress={() => dispatch(tickTask(id))}
                style={end}>
                <Tick checked={done} />
            </Touchable>
            <Touchable
                accessibilityHint="Edits the task"
                onPress={() => onEdit(task)}
                onLongPress={onDrag}
                style={tw`flex-1 justify-center py-2.5`}>
                <Label weight="mid" tone={done ? 'quiet' : 'ink'} style={done && tw`line-through`}>
                    {title}
                </Label>
                {plannedMin !== null && (
                    <Label size="small" tone="quiet" tabular>
                        {spanText(plannedMin)}
                    </Label>
                )}
            </Touchable>
            <Pressable
                role="button"
                aria-label={`Reorder ${title}`}
                accessibilityActions={MOVES}
                onAccessibilityAction={({ nativeEvent }) =>
                    dispatch(taskMoved({ id, places: nativeEvent.actionName === 'moveUp' ? -1 : 1 }))
                }
                onPressIn={onDrag}
                style={end}>
                <GripVertical size={18} color={colors.quiet} />
            </Pressable>
        </Card>
    );
});
