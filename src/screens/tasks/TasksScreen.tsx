import { useState } from 'react';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { spanText } from '../../../common/amounts';
import { Body } from '../../components/Body';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { ListChecks, Plus } from '../../components/icons';
import { Label } from '../../components/Label';
import { Notice } from '../../components/Notice';
import { useLook } from '../../context/theme';
import type { Task } from '../../domain/tasks';
import { total } from '../../domain/total';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectTodayTasks } from '../../store/selectors';
import { taskMoved } from '../../store/slices/tasks';
import { TaskDialog } from './TaskDialog';
import { TaskRow } from './TaskRow';

function progressText(tasks: Task[]) {
    const done = `${tasks.filter(task => task.done).length} of ${tasks.length} done`;
    const minutesLeft = total(tasks, task => (task.done ? 0 : (task.plannedMin ?? 0)));
    return minutesLeft > 0 ? `${done}, ${spanText(minutesLeft)} still planned` : done;
}

export function TasksScreen() {
    const { tw } = useLook();
    const dispatch = useAppDispatch();
    const tasks = useAppSelector(selectTodayTasks);
    const [editing, setEditing] = useState<Task | 'new' | null>(null);
    const add = { label: 'Add task', icon: Plus, onPress: () => setEditing('new') };

    return (
        <>
            {tasks.length === 0 ? (
                <Body>
                    <Notice
                        icon={ListChecks}
                        title="Plan your first task."
                        text="What you don’t finish carries over to tomorrow."
                        action={add}
                    />
                </Body>
            ) : (
                <>
                    <DraggableFlatList
                        data={tasks}
                        keyExtractor={task => task.id}
                        renderItem={({ item, drag, isActive }) => (
                            <TaskRow task={item} held={isActive} onDrag={drag} onEdit={setEditing} />
                        )}
                        onDragEnd={({ data, from, to }) =>
                            data[to] && dispatch(taskMoved({ id: data[to].id, places: to - from }))
                        }
                        // Less, and a slow swipe would never get to scroll the list.
                        activationDistance={20}
                        ListHeaderComponent={
                            <Label size="small" tone="quiet" tabular style={tw`pb-2`}>
                                {progressText(tasks)}
                            </Label>
                        }
                        containerStyle={tw`flex-1`}
                        contentContainerStyle={tw`px-4 py-2`}
                    />
                    <Footer>
                        <Button {...add} />
                    </Footer>
                </>
            )}
            {editing && <TaskDialog task={editing === 'new' ? undefined : editing} onClose={() => setEditing(null)} />}
        </>
    );
}
