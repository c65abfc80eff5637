import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { View } from 'react-native';
import { GlyphButton } from '../components/GlyphButton';
import { Cog } from '../components/icons';
import { Screen } from '../components/Screen';
import { SegmentBar } from '../components/SegmentBar';
import { PRODUCT } from '../constants/product';
import { useLook } from '../context/theme';
import { dateText } from '../domain/wording';
import { useAppSelector } from '../hooks/store';
import type { HomeTabs, ScreenProps } from '../routes';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { TasksScreen } from '../screens/tasks/TasksScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { selectIsRunning, selectToday } from '../store/selectors';

const Tabs = createBottomTabNavigator<HomeTabs>();

function TabBar({ state, navigation }: BottomTabBarProps) {
    const { tw } = useLook();
    return (
        <View style={tw`px-4 pb-2 pt-1`}>
            <SegmentBar
                tabs
                label="Home"
                values={state.routeNames}
                chosen={state.routeNames[state.index] ?? ''}
                onChoose={name => navigation.navigate(name)}
            />
        </View>
    );
}

const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function Home({ navigation }: ScreenProps<'Home'>) {
    const today = useAppSelector(selectToday);
    const running = useAppSelector(selectIsRunning);

    // The session's route exists only once a session does.
    useEffect(() => {
        if (running) {
            navigation.navigate('ActiveSession', undefined, { pop: true });
        }
    }, [running, navigation]);

    return (
        <Screen
            title={PRODUCT}
            caption={dateText(today, 'dddd, MMMM D')}
            action={<GlyphButton icon={Cog} label="Settings" onPress={() => navigation.navigate('Settings')} />}>
            <Tabs.Navigator
                tabBar={tabBar}
                screenOptions={{ headerShown: false, tabBarPosition: 'top', freezeOnBlur: true }}>
                <Tabs.Screen name="Today" component={TodayScreen} />
                <Tabs.Screen name="Tasks" component={TasksScreen} />
                <Tabs.Screen name="Progress" component={ProgressScreen} />
            </Tabs.Navigator>
        </Screen>
    );
}
