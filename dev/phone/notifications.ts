import type { Notification, NotificationSettings } from '@notifee/react-native';
import type { NotifeeLibrary } from '../../src/adapters/notifee';
import type { Spec as LiveActivitySpec } from '../../src/native/NativeLiveActivity';
import { requestPermission } from './access';
import { elapsed, isIos, wallTime, type Core, type Process } from './core';
import type { Notice, PhoneState } from './state';

const MOST_WAITING_ON_IOS = 64;

export const NOTIFEE_CONSTANTS: Omit<NotifeeLibrary, 'default'> = {
    AlarmType: { SET_AND_ALLOW_WHILE_IDLE: 1 },
    AndroidImportance: { DEFAULT: 3 },
    AndroidVisibility: { PUBLIC: 1 },
    AuthorizationStatus: { AUTHORIZED: 1 },
    TriggerType: { TIMESTAMP: 0 },
};

const without = <Item extends Notice>(list: Item[], id: string) => list.filter(notice => notice.id !== id);

function post(state: PhoneState, notice: PhoneState['shown'][number]) {
    if (state.notificationPermission === 'granted') {
        state.shown = [notice, ...without(state.shown, notice.id)];
    }
}

/** Shows what has come due, and takes away what has run out. */
export function deliverDue(core: Core) {
    const { state } = core;
    const now = wallTime(core);
    state.waiting.filter(({ at }) => at <= now).forEach(({ id, title, body }) => post(state, { id, title, body }));
    state.waiting = state.waiting.filter(({ at }) => at > now);
    state.shown = state.shown.filter(({ expiresAt = Infinity }) => expiresAt > elapsed(core));
    if (state.liveCard && state.liveCard.endsAt <= now) {
        state.liveCard = null;
    }
}

/** The running session on the lock screen: iOS's live activity, or Android's notification with a countdown. */
export function lockScreenCard(core: Core) {
    const { liveCard, shown } = core.state;
    const card = liveCard
        ? { title: liveCard.title, body: liveCard.state, countsDownTo: liveCard.endsAt }
        : shown.find(notice => notice.countsDownTo);
    return card?.countsDownTo
        ? { title: card.title, state: card.body, timeLeft: card.countsDownTo - wallTime(core) }
        : null;
}

export function notifeeCalls(core: Core, process: Process): NotifeeLibrary['default'] {
    const { state } = core;

    function noticeOf({ id = '', title = '', body = '', android }: Notification): Notice {
        if (!isIos(core) && !state.channels.includes(android?.channelId ?? '')) {
            throw new Error("'notification.android.channelId' names no channel.");
        }
        return { id, title, body };
    }

    async function getNotificationSettings() {
        // Android cannot tell a question never asked from a refusal.
        const statuses = { granted: 1, denied: 0, notDetermined: isIos(core) ? -1 : 0 };
        return { authorizationStatus: statuses[state.notificationPermission] } as NotificationSettings;
    }

    return {
        getNotificationSettings,
        requestPermission: () =>
            requestPermission(core, process, 'notificationPermission').then(getNotificationSettings),

        async createChannel({ id }) {
            state.channels = [...new Set([...state.channels, id])];
            return isIos(core) ? '' : id;
        },

        async displayNotification(notification) {
            const notice = noticeOf(notification);
            const { showChronometer, chronometerDirection, timestamp, timeoutAfter } =
                (!isIos(core) && notification.android) || {};
            post(state, {
                ...notice,
                countsDownTo: showChronometer && chronometerDirection === 'down' ? timestamp : undefined,
                expiresAt: timeoutAfter ? elapsed(core) + timeoutAfter : undefined,
            });
            return notice.id;
        },

        async createTriggerNotification(notification, trigger) {
            const notice = noticeOf(notification);
            if (!('timestamp' in trigger) || trigger.timestamp <= wallTime(core)) {
                throw new Error("'trigger.timestamp' date must be in the future.");
            }
            state.waiting = [...without(state.waiting, notice.id), { ...notice, at: trigger.timestamp }]
                .sort((a, b) => a.at - b.at)
                .slice(0, isIos(core) ? MOST_WAITING_ON_IOS : undefined);
            return notice.id;
        },

        getTriggerNotificationIds: async () => state.waiting.map(({ id }) => id),
        async cancelTriggerNotification(id) {
            state.waiting = without(state.waiting, id);
        },
        async cancelNotification(id) {
            state.waiting = without(state.waiting, id);
            state.shown = without(state.shown, id);
        },
        async cancelAllNotifications() {
            state.waiting = [];
            state.shown = [];
        },
    };
}

export function liveActivityCalls({ state }: Core): LiveActivitySpec {
    async function present(card: string) {
        state.liveCard = state.liveActivities ? JSON.parse(card) : null;
        return state.liveActivities;
    }

    return {
        start: present,
        update: present,
        async end() {
            state.liveCard = null;
        },
    };
}
