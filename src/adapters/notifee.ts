import type * as Notifee from '@notifee/react-native';
import { light } from '../theme/light';

/** The part of Notifee that the app uses. */
export interface NotifeeLibrary {
    default: Pick<
        typeof Notifee.default,
        | 'getNotificationSettings'
        | 'requestPermission'
        | 'createChannel'
        | 'displayNotification'
        | 'createTriggerNotification'
        | 'getTriggerNotificationIds'
        | 'cancelTriggerNotification'
        | 'cancelNotification'
        | 'cancelAllNotifications'
    >;
    AlarmType: Pick<typeof Notifee.AlarmType, 'SET_AND_ALLOW_WHILE_IDLE'>;
    AndroidImportance: Pick<typeof Notifee.AndroidImportance, 'DEFAULT'>;
    AndroidVisibility: Pick<typeof Notifee.AndroidVisibility, 'PUBLIC'>;
    AuthorizationStatus: Pick<typeof Notifee.AuthorizationStatus, 'AUTHORIZED'>;
    TriggerType: Pick<typeof Notifee.TriggerType, 'TIMESTAMP'>;
}

export const ANDROID_LOOK = { smallIcon: 'ic_notification', color: light.accent, pressAction: { id: 'default' } };

export const allows = (library: NotifeeLibrary, settings: Notifee.NotificationSettings) =>
    settings.authorizationStatus >= library.AuthorizationStatus.AUTHORIZED;
