import type { LiveCard } from '../domain/liveCard';
import type { Spec } from '../native/NativeLiveActivity';
import type { Clock } from '../services/Clock';
import type { LiveActivity } from '../services/LiveActivity';
import { allows, ANDROID_LOOK, type NotifeeLibrary } from './notifee';

export function createActivityKitCard(native: Spec): LiveActivity {
    // Every call replaces the card, with a flicker, so one that already shows is left alone.
    let showing: string | null = null;

    async function show(call: 'start' | 'update', card: LiveCard) {
        const json = JSON.stringify(card);
        if (json !== showing) {
            showing = null;
            showing = (await native[call](json)) ? json : null;
        }
        return showing !== null;
    }

    return {
        start: card => show('start', card),
        update: card => show('update', card),
        end() {
            showing = null;
            return native.end();
        },
    };
}

const id = 'session';

export function createOngoingNotification(library: NotifeeLibrary, clock: Clock): LiveActivity {
    const notifee = library.default;

    async function show(card: LiveCard) {
        if (!allows(library, await notifee.getNotificationSettings())) {
            return false;
        }
        const visibility = library.AndroidVisibility.PUBLIC;
        // Many lock screens hide anything below default importance. With no sound named, the channel is silent.
        const importance = library.AndroidImportance.DEFAULT;
        const channelId = await notifee.createChannel({ id, name: 'Running session', importance, vibration: false });
        await notifee.displayNotification({
            id,
            title: card.title,
            body: card.state,
            android: {
                ...ANDROID_LOOK,
                channelId,
                visibility,
                ongoing: true,
                autoCancel: false,
                onlyAlertOnce: true,
                // The system counts down and takes the notification away, with the app alive or not.
                timestamp: card.endsAt,
                showChronometer: true,
                chronometerDirection: 'down',
                timeoutAfter: Math.max(1, card.endsAt - clock.now()),
            },
        });
        return true;
    }

    return { start: show, update: show, end: () => notifee.cancelNotification(id) };
}
