import pLimit from 'p-limit';
import type { Account } from '../../common/api';
import type { Services } from '../services/Services';
import { createQueues } from './effect';
import { openStore, type OpenStore } from './openStore';

/** Each account gets a store of its own, so none can see another's data. Gives the function that closes the last. */
export function runStores(services: Services, onOpen: (store: OpenStore['store']) => void) {
    const queues = createQueues();
    const oneAtATime = pLimit(1);
    let current: OpenStore | undefined;

    const reopen = (account?: Account) =>
        oneAtATime(async () => {
            const handover = await current?.close();
            current = await openStore(services, { queues, reopen }, { ...handover, account });
            onOpen(current.store);
        });

    reopen();
    return () => {
        oneAtATime(() => current?.close());
    };
}
