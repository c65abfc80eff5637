import { useSyncExternalStore } from 'react';

// A press often puts another button under the finger, such as Start after Done. So that the second half of a double
// tap can't reach it, every button takes no touches for a moment.
const DOUBLE_TAP_MS = 300;

const watchers = new Set<() => void>();
let paused = false;

function setPaused(next: boolean) {
    paused = next;
    watchers.forEach(watcher => watcher());
}

function watch(watcher: () => void) {
    watchers.add(watcher);
    return () => watchers.delete(watcher);
}

export function pauseTaps() {
    setPaused(true);
    setTimeout(() => setPaused(false), DOUBLE_TAP_MS);
}

export const useTapsPaused = () => useSyncExternalStore(watch, () => paused);
