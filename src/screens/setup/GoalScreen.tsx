import { Body } from '../../components/Body';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Footer } from '../../components/Footer';
import { Label } from '../../components/Label';
import { Screen } from '../../components/Screen';
import { useAppDispatch } from '../../hooks/store';
import type { ScreenProps } from '../../routes';
import { finishOnboarding } from '../../store/effects/settings';
import { GoalField, useTypedGoal } from '../parts/GoalField';
import { ReminderField, useTypedReminder } from '../parts/ReminderField';

export function GoalScreen({ navigation }: ScreenProps<'SetupGoal'>) {
    const dispatch = useAppDispatch();
    const goal = useTypedGoal();
    const reminder = useTypedReminder();

    function finish() {
        const goalMin = goal.commit();
        const reminderTime = reminder.commit();
        if (goalMin && reminderTime) {
            dispatch(finishOnboarding(goalMin, reminderTime));
        }
    }

    return (
        <Screen title="Your daily goal" caption="Step 3 of 3" onBack={navigation.goBack}>
            <Body>
                <Card>
                    <GoalField goal={goal} />
                    <Label size="small" tone="quiet">
                        Each day that you meet it adds to your streak.
                    </Label>
                </Card>
                <Card>
                    <ReminderField reminder={reminder} />
                    <Label size="small" tone="quiet">
                        The reminder comes only on days when the goal isn’t met yet.
                    </Label>
                </Card>
            </Body>
            <Footer>
                <Button label="Finish" onPress={finish} />
            </Footer>
        </Screen>
    );
}
