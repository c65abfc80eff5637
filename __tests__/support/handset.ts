import { setImmediate as nextTurn } from 'node:timers/promises';
import axios, { AxiosError } from 'axios';
import { createPhone } from '../../dev/phone';
import { createServices } from '../../src/adapters/services';
import { runStores } from '../../src/store/runStores';
import { createServer } from './server';

jest.useFakeTimers();

/** The real store and adapters on a simulated phone. Each step resolves once the app has nothing left to do. */
export function createHandset({ platform = 'android', at = '2026-03-10T10:00+01:00', ...options } = {}) {
    const { server = createServer(), alterParts = parts => parts, ...switches } = options;
    const phone = createPhone({ platform, now: Date.parse(at), ...switches });
    const calls = [];
    const toasts = [];
    let interfere = null;
    let store;
    let launches = 0;

    function beforeCall(name) {
        interfere?.(name);
        if (phone.isRunning()) {
            calls.push(name);
        }
    }
    phone.beforeEachCall(beforeCall);

    const networkOf = launch => async config => {
        const route = `${config.method} ${config.url}`;
        const alive = () => launch === launches && phone.isRunning();
        if (alive()) {
            beforeCall(route);
        }
        if (!alive()) {
            return new Promise(() => {});
        }
        if (!server.online) {
            throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
        }
        const input = config.data ? JSON.parse(config.data) : (config.params ?? {});
        const { status, data } = await server.answer(route, input, config.headers.Authorization?.split(' ')[1]);
        const response = { status, data: JSON.stringify(data) };
        if (status >= 400) {
            throw new AxiosError('Refused', AxiosError.ERR_BAD_REQUEST, config, null, response);
        }
        return response;
    };

    async function settle() {
        await nextTurn();
        for (let before = -1; before !== calls.length; await nextTurn()) {
            before = calls.length;
            jest.advanceTimersByTime(0);
        }
    }

    /** Kills the app if it runs, and gives the services of its next run. */
    function freshServices() {
        jest.clearAllTimers();
        axios.defaults.adapter = networkOf(++launches);
        const parts = alterParts(phone.launch());
        return { ...createServices(parts), push: parts.push };
    }

    return {
        phone,
        server,
        /** Every native and network call that went through, by name. */
        calls,
        toasts,
        settle,
        freshServices,
        state: () => store.getState(),

        /** Kills the app first if it runs. */
        async launch() {
            runStores(freshServices(), opened => {
                let lastToast = null;
                store = opened;
                opened.subscribe(() => {
                    const { toast } = opened.getState().status;
                    if (toast !== lastToast) {
                        lastToast = toast;
                        toasts.push(toast.text);
                    }
                });
            });
            await settle();
        },

        /** Dispatches them all at once, and gives the first one's result unless the app died on the way. */
        async run(...effects) {
            const results = Promise.all(effects.map(effect => store.dispatch(effect)));
            await settle();
            return (await Promise.race([results, []]))[0];
        },

        /** Moves the phone's time on, and lets the app's own timers run for one second. */
        async pass(minutes) {
            phone.passTime(Math.round(minutes * 60_000));
            jest.advanceTimersByTime(1000);
            await settle();
        },

        /** Runs `act` with a hook before each call, which may throw or kill the app. Gives the calls made. */
        async during(act, hook = null) {
            const from = calls.length;
            interfere = hook;
            await act();
            await settle();
            interfere = null;
            return calls.slice(from);
        },
    };
}
