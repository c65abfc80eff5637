import { useState } from 'react';
import { Bell, BellOff, Clock, Target } from '../../components/icons';
import { Row } from '../../components/Row';
import { Rows } from '../../components/Rows';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useClockText } from '../../hooks/useClockText';
import { mendNotifications } from '../../store/effects/notifications';
import { setNotifications } from '../../store/effects/settings';
import { selectProfile, selectSettings } from '../../store/selectors';
import { SelectionRow } from '../parts/SelectionRow';
import { GoalDialog, ReminderDialog } from './valueDialogs';

export function FocusSection() {
    const dispatch = useAppDispatch();
    const { dailyGoalMin, reminderTime } = useAppSelector(selectSettings);
    const { notificationsOn } = useAppSelector(selectProfile);
    const allowed = useAppSelector(state => state.status.notificationsAllowed);
    const { ofTimeOfDay } = useClockText();
    const [editing, setEditing] = useState<'goal' | 'reminder' | null>(null);

    return (
        <Section title="Focus">
            <Rows>
                <SelectionRow />
                <Row
                    glyph={Target}
                    title="Daily goal"
                    detail={`${dailyGoalMin} min`}
                    onPress={() => setEditing('goal')}
                />
                <Row
                    glyph={Clock}
                    title="Reminder time"
                    detail={ofTimeOfDay(reminderTime)}
                    onPress={() => setEditing('reminder')}
                />
                <SwitchRow
                    glyph={Bell}
                    title="Notifications"
                    detail="Daily and streak reminders"
                    on={notificationsOn}
                    onChange={on => dispatch(setNotifications(on))}
                />
                {notificationsOn && !allowed && (
                    <Row
                        glyph={BellOff}
                        tone="caution"
                        title="Allow notifications"
                        detail="The system is holding them back, so no reminder can reach you."
                        onPress={() => dispatch(mendNotifications())}
                    />
                )}
            </Rows>
            {editing === 'goal' && <GoalDialog onClose={() => setEditing(null)} />}
            {editing === 'reminder' && <ReminderDialog onClose={() => setEditing(null)} />}
        </Section>
    );
}
