import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { FLUSH, PAUSE, PERSIST, persistStore, PURGE, REGISTER, REHYDRATE, type Persistor } from 'redux-persist';
import type { Account } from '../../common/api';
import { dateAt } from '../domain/calendar';
import type { Services } from '../services/Services';
import { quietly, type Runtime } from './effect';
import { takeAccount } from './effects/sync';
import { catchUp } from './effects/time';
import {
    ACCOUNT_FORMAT,
    accountKey,
    accountPrefix,
    DEVICE_FORMAT,
    DEVICE_KEY,
    type Format,
} from './persistence/formats';
import { createMonthArchive } from './persistence/monthArchive';
import { createPersistence } from './persistence/persisted';
import { createSafeStorage } from './persistence/safeStorage';
import { accountErased, deviceSlice, type DeviceState } from './slices/device';
import { observed, statusSlice, troubleMet, troubleOver, type Trouble } from './slices/status';
import { accountReducer } from './state';
import { watch } from './watch';

/** What one store passes to the next. The device's state travels here too, in case it could not be saved. */
export interface Handover {
    device?: DeviceState;
    account?: Account;
}

export type OpenStore = Awaited<ReturnType<typeof openStore>>;

/** Opens the data of whoever owns the running session, or else of whoever is signed in. Never rejects. */
export async function openStore(services: Services, host: Pick<Runtime, 'queues' | 'reopen'>, handover: Handover) {
    const { api, blocker, clock, push, reminders } = services;
    const troubles: Trouble[] = [];
    let report = (trouble: Trouble): unknown => troubles.push(trouble);
    const storage = createSafeStorage(services.storage, trouble => report(trouble));
    const read = <Value>(key: string, format: Format<Value>) =>
        storage.read(key, format).catch(() => {
            report('unreadable');
            return format.blank;
        });

    const [device, shield] = await Promise.all([
        handover.device ?? read(DEVICE_KEY, DEVICE_FORMAT),
        blocker.readShield().catch(() => null),
    ]);
    const accountId = shield?.status === 'present' ? shield.record.accountId : device.signedInAs;

    const { persisted, confirm } = createPersistence(storage, allSaved => {
        store.dispatch(allSaved ? troubleOver('unsaved') : troubleMet('unsaved'));
    });
    const key = accountId && accountKey(accountId);
    const runtime: Runtime = {
        ...services,
        ...host,
        accountId: accountId ?? '',
        archive: createMonthArchive(storage, accountId ?? ''),
        save: () => persistor.flush().then(confirm),
    };
    const store = configureStore({
        reducer: combineReducers({
            device: persisted(DEVICE_KEY, DEVICE_FORMAT, device, deviceSlice.reducer),
            account: key
                ? persisted(key, ACCOUNT_FORMAT, await read(key, ACCOUNT_FORMAT), accountReducer)
                : accountReducer,
            status: statusSlice.reducer,
        }),
        middleware: defaults =>
            defaults({
                thunk: { extraArgument: runtime },
                serializableCheck: { ignoredActions: [FLUSH, PAUSE, PERSIST, PURGE, REGISTER, REHYDRATE] },
            }),
    });
    const persistor = await new Promise<Persistor>(resolve => {
        const rehydrating: Persistor = persistStore(store, null, () => resolve(rehydrating));
    });

    const { dispatch } = store;
    report = trouble => dispatch(troubleMet(trouble));
    troubles.forEach(report);
    dispatch(observed({ accountId, today: dateAt(clock.now(), clock.zone()) }));

    // Tokens go with every sign-out, and with a first run: the keychain outlives an uninstall.
    if (device.signedInAs === null && !troubles.includes('unreadable')) {
        await dispatch(quietly(() => api.signOut()));
        await dispatch(quietly(() => reminders.clear()));
        dispatch(quietly(async () => push?.deregister()));
    }
    const { toErase } = device;
    if (toErase !== null && toErase !== accountId) {
        await dispatch(
            quietly(async () => {
                await blocker.eraseSelection(toErase);
                await storage.removeUnder(accountPrefix(toErase));
                await storage.removeUnder(`${DEVICE_KEY}/`);
                dispatch(accountErased());
            }),
        );
    }

    await dispatch(catchUp());
    if (handover.account?.profile.id === accountId) {
        await dispatch(quietly(takeAccount(handover.account)));
    }
    const stopWatching = watch(store, services);

    return {
        store,
        async close(): Promise<Handover> {
            stopWatching();
            await persistor.flush();
            await storage.close();
            const state = store.getState();
            // Calls still under way for this account must not go out under the next one's tokens.
            dispatch(observed({ closed: true }));
            return { device: troubles.includes('unreadable') ? undefined : state.device };
        },
    };
}
