import { GOAL_MINUTES } from '../../../common/limits';
import { MinutesField, useMinutes } from '../../components/MinutesField';
import { useAppSelector } from '../../hooks/store';
import { selectGoalMin } from '../../store/selectors';

export const useTypedGoal = () => useMinutes(useAppSelector(selectGoalMin), GOAL_MINUTES);

export const GoalField = ({ goal }: { goal: ReturnType<typeof useTypedGoal> }) => (
    <MinutesField label="Daily goal in minutes" minutes={goal} presets={[30, 60, 120, 180, 240]} />
);
