import { weakMapMemoize } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import type { Account } from '../../common/api';
import type { Services } from '../services/Services';
import { createQueues } from './effect';
import { openStore, type OpenStore } from './openStore';

// Android can mount the app anew while JavaScript lives on. The new store must wait for the old one's last write.
const turnsOf = weakMapMemoize((_: Services) => ({ queues: createQueues(), oneAtATime: pLimit(1) }));

/** Each account gets a store of its own, so none can see another's data. Gives the function that closes the last. */
export function runStores(services: Services, onOpen: (store: OpenStore['store']) => void) {
    const { queues, oneAtATime } = turnsOf(services);
    let current: OpenStore | undefined;
    let stopped = false;

    const reopen = (account?: Account) =>
        oneAtATime(async () => {
            if (!stopped) {
                const handover = await current?.close();
                current = await openStore(services, { queues, reopen }, { ...handover, account });
                onOpen(current.store);
            }
        });

    reopen();
    return () => {
        stopped = true;
        oneAtATime(() => current?.close());
    };
}
