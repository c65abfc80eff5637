import { StepField } from '../../components/StepField';
import { useTyped, type Typed } from '../../components/useTyped';
import { shiftTimeOfDay } from '../../domain/calendar';
import { readTimeOfDay } from '../../domain/typed';
import { useAppSelector } from '../../hooks/store';
import { useClockText } from '../../hooks/useClockText';
import { selectSettings } from '../../store/selectors';

const STEP = 30;

export const useTypedReminder = () =>
    useTyped(useAppSelector(selectSettings).reminderTime, readTimeOfDay, { show: useClockText().ofTimeOfDay });

export const ReminderField = ({ reminder }: { reminder: Typed<string> }) => (
    <StepField
        label="Reminder time"
        typed={reminder}
        down={{ label: `${STEP} minutes earlier`, value: shiftTimeOfDay(reminder.value, -STEP) }}
        up={{ label: `${STEP} minutes later`, value: shiftTimeOfDay(reminder.value, STEP) }}
        presets={['09:00', '13:00', '18:00']}
    />
);
