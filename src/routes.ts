import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type HomeTabs = { Today: undefined; Tasks: undefined; Progress: undefined };

export type Routes = {
    Welcome: undefined;
    Email: undefined;
    Code: { email: string };
    Legal: { page: 'terms' | 'privacy' };

    SetupAccess: undefined;
    SetupSelection: undefined;
    SetupGoal: undefined;

    Home: NavigatorScreenParams<HomeTabs> | undefined;
    Access: undefined;
    Selection: undefined;
    ActiveSession: undefined;
    SweatCamera: undefined;
    WeeklySummary: { weekStart: string };
    Settings: undefined;
    Support: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
    namespace ReactNavigation {
        interface RootParamList extends Routes {}
    }
}
