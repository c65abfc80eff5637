import { emit, isIos, show, type Core, type Process, type PromptKind } from './core';
import { storedShield, wakeMonitor } from './monitor';
import { noItems, type PhoneState } from './state';

function voidTokens(core: Core) {
    for (const selection of Object.values(core.state.selections)) {
        selection.voided ||= Object.values(selection.picked).some(tokens => tokens.length > 0);
        selection.picked = noItems();
    }
    const stored = storedShield(core);
    if (stored) {
        stored.selection = { ...stored.selection, picked: noItems() };
    }
}

export function setAccess(core: Core, access: PhoneState['access']) {
    const { state } = core;
    if (state.access === access || (access === 'stalled' && isIos(core))) {
        return;
    }
    state.access = access;
    if (access !== 'approved') {
        voidTokens(core);
        state.intervals = [];
        wakeMonitor(core);
    }
    emit(core, 'access');
}

function ask(core: Core, process: Process, kind: PromptKind, onAnswer: (allowed: boolean) => void) {
    const { prompts } = core.state;
    return new Promise<void>(resolve => {
        const answer = (allowed: boolean) => resolve(onAnswer(allowed));
        if (prompts === 'ask') {
            process.prompts.push({ kind, answer });
        } else if (prompts !== 'never') {
            answer(prompts === 'allow');
        }
    });
}

/** The system asks once. After that, only its settings change the answer. */
export async function requestPermission(core: Core, process: Process, kind: Exclude<PromptKind, 'screenTime'>) {
    if (core.state[kind] === 'notDetermined') {
        await ask(core, process, kind, allowed => (core.state[kind] = allowed ? 'granted' : 'denied'));
    }
    return core.state[kind] === 'granted';
}

/** Android has no prompt: the user goes to Settings, and may or may not flip the switch before coming back. */
function visitSettings(core: Core, kind: string) {
    const { state } = core;
    if (state.prompts === 'never') {
        return;
    }
    show(core, 'settings');
    if (kind === 'shield' && state.access === 'notDetermined') {
        state.access = 'denied';
    }
    if (state.prompts === 'allow' && kind === 'shield') {
        setAccess(core, 'approved');
    } else if (state.prompts === 'allow') {
        state[kind === 'usage' ? 'usageAccess' : 'overlay'] = true;
    }
    if (state.prompts !== 'ask') {
        show(core, 'hushwall');
    }
}

export async function requestAuth(core: Core, process: Process, kind: string) {
    if (!isIos(core)) {
        visitSettings(core, kind);
    } else if (kind === 'shield' && core.state.access !== 'approved') {
        await ask(core, process, 'screenTime', allowed => setAccess(core, allowed ? 'approved' : 'denied'));
    }
}
