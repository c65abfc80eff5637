import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAppSelector } from '../hooks/store';
import type { Routes } from '../routes';
import { WeeklySummaryScreen } from '../screens/progress/WeeklySummaryScreen';
import { SelectionScreen } from '../screens/selection/SelectionScreen';
import { ActiveSessionScreen } from '../screens/session/ActiveSessionScreen';
import { LegalScreen } from '../screens/settings/LegalScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SupportScreen } from '../screens/settings/SupportScreen';
import { AccessScreen } from '../screens/setup/AccessScreen';
import { GoalScreen } from '../screens/setup/GoalScreen';
import { SweatCameraScreen } from '../screens/sweat/SweatCameraScreen';
import { UnreadableScreen } from '../screens/UnreadableScreen';
import { CodeScreen } from '../screens/welcome/CodeScreen';
import { EmailScreen } from '../screens/welcome/EmailScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { selectInSession, selectIsRunning } from '../store/selectors';
import type { RootState } from '../store/state';
import { Home } from './Home';

const Stack = createNativeStackNavigator<Routes>();

function selectStage(state: RootState) {
    if (selectInSession(state)) {
        return 'main';
    }
    if (state.status.troubles.includes('unreadable')) {
        return 'unreadable';
    }
    if (state.status.accountId === null) {
        return 'welcome';
    }
    return state.account.user.onboarded ? 'main' : 'setup';
}

export function Screens() {
    const stage = useAppSelector(selectStage);
    const running = useAppSelector(selectIsRunning);

    if (stage === 'unreadable') {
        return <UnreadableScreen />;
    }
    return (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
            {stage === 'welcome' && (
                <>
                    <Stack.Screen name="Welcome" component={WelcomeScreen} />
                    <Stack.Screen name="Email" component={EmailScreen} />
                    <Stack.Screen name="Code" component={CodeScreen} />
                </>
            )}
            {stage === 'setup' && (
                <>
                    <Stack.Screen name="SetupAccess" component={AccessScreen} />
                    <Stack.Screen name="SetupSelection" component={SelectionScreen} />
                    <Stack.Screen name="SetupGoal" component={GoalScreen} />
                </>
            )}
            {stage === 'main' && (
                <>
                    <Stack.Screen name="Home" component={Home} />
                    <Stack.Screen name="Access" component={AccessScreen} />
                    <Stack.Screen name="Selection" component={SelectionScreen} />
                    <Stack.Screen name="WeeklySummary" component={WeeklySummaryScreen} />
                    <Stack.Screen name="Settings" component={SettingsScreen} />
                    <Stack.Screen name="Support" component={SupportScreen} />
                </>
            )}
            {running && (
                <>
                    <Stack.Screen name="ActiveSession" component={ActiveSessionScreen} />
                    <Stack.Screen name="SweatCamera" component={SweatCameraScreen} />
                </>
            )}
            <Stack.Screen name="Legal" component={LegalScreen} navigationKey={stage} />
        </Stack.Navigator>
    );
}
