import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Mail } from '../backend/inbox';
import { createPhone } from '../phone';
import { wipe } from '../phone/storage';
import { createFigure } from './figure';

export const SIZES = ['320×568', '390×844', '430×932'] as const;

interface Setup {
    size: (typeof SIZES)[number];
    offline: boolean;
}

// Each platform is a phone of its own. `now` and `zone` in the address apply only to one that is new.
const query = new URLSearchParams(window.location.search);
const platform = query.get('platform') === 'ios' ? 'ios' : 'android';
const storageName = `dev-phone-${platform}`;
const kept = JSON.parse(localStorage.getItem(storageName) ?? '{}');

const watchers = new Set<() => void>();
let revision = 0;

function changed() {
    revision++;
    watchers.forEach(watcher => watcher());
}

const phone = createPhone({
    platform,
    now: Date.parse(query.get('now') ?? '') || Date.now(),
    zone: query.get('zone') ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
    systemTheme: window.matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light',
    prompts: 'ask',
    realTime: Date.now,
    saved: kept.state,
    disk: createAsyncStorage(storageName),
    onChange: changed,
});

/** The phone and what lies around it. It lives outside the app's iframe, so it outlives the app. */
export const desk = {
    phone,
    figure: createFigure(),
    setup: { size: '390×844', offline: false, ...kept.setup } as Setup,
    parts: phone.launch(),
    launchCount: 1,
    mail: undefined as Mail | undefined,

    revision: () => revision,
    watch(watcher: () => void) {
        watchers.add(watcher);
        return () => watchers.delete(watcher);
    },

    arrange(changes: Partial<Setup>) {
        Object.assign(desk.setup, changes);
        changed();
    },
    openHushwall() {
        if (phone.isRunning()) {
            phone.foreground();
        } else {
            desk.launchCount++;
            desk.parts = phone.launch();
        }
    },
    async checkMail() {
        const reply = await fetch('/api/dev/mail').catch(() => null);
        [desk.mail] = reply?.ok ? await reply.json() : [];
        changed();
    },
    async erase() {
        phone.kill();
        await wipe(phone.disk);
        clearInterval(ticking);
        window.removeEventListener('pagehide', save);
        localStorage.removeItem(storageName);
        window.location.reload();
    },
};

function save() {
    localStorage.setItem(storageName, JSON.stringify({ state: phone.state, setup: desk.setup }));
}

const ticking = setInterval(() => {
    phone.passTime(0);
    save();
}, 1000);
window.addEventListener('pagehide', save);

declare global {
    interface Window {
        desk: typeof desk;
    }
}
window.desk = desk;
