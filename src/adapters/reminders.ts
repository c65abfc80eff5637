import type { Reminder } from '../domain/reminders';
import type { Reminders } from '../services/Reminders';
import { allows, ANDROID_LOOK, type NotifeeLibrary } from './notifee';

export function createReminders(library: NotifeeLibrary): Reminders {
    const notifee = library.default;
    // Begins empty at each launch: a force stop erases Android's alarms while Notifee still lists them.
    const armed = new Set<string>();

    async function arm({ id, at, title, body }: Reminder, channelId: string) {
        await notifee.createTriggerNotification(
            { id, title, body, android: { ...ANDROID_LOOK, channelId }, ios: { sound: 'default' } },
            {
                type: library.TriggerType.TIMESTAMP,
                timestamp: at,
                // The one kind of alarm that fires in Doze without a permission of its own.
                alarmManager: { type: library.AlarmType.SET_AND_ALLOW_WHILE_IDLE },
            },
        );
        armed.add(id);
    }

    return {
        isAllowed: async () => allows(library, await notifee.getNotificationSettings()),
        requestPermission: async () => allows(library, await notifee.requestPermission()),

        async replace(reminders) {
            for (const id of await notifee.getTriggerNotificationIds()) {
                if (!reminders.some(reminder => reminder.id === id)) {
                    armed.delete(id);
                    await notifee.cancelTriggerNotification(id);
                }
            }
            const channelId = await notifee.createChannel({ id: 'reminders', name: 'Reminders', sound: 'default' });
            const waiting = await notifee.getTriggerNotificationIds();
            const missing = reminders.filter(({ id }) => !armed.has(id) || !waiting.includes(id));
            // Notifee refuses a time that has passed meanwhile. That must not cost the later reminders.
            await Promise.allSettled(missing.map(reminder => arm(reminder, channelId)));
        },

        clear: () => notifee.cancelAllNotifications(),
    };
}
