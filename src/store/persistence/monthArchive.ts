import { MONTH_FORMAT, monthKey, type Month } from './formats';
import type { SafeStorage } from './safeStorage';
import { mergedDays } from '../../domain/days';

export type MonthArchive = ReturnType<typeof createMonthArchive>;

const mergedById = <Entry extends { id: string }>(known: Entry[], more: Entry[] = []) =>
    Array.from(new Map([...known, ...more].map(entry => [entry.id, entry])).values());

/** An account's past, one key a month, so that launch reads the same amount however long the history. */
export function createMonthArchive(storage: SafeStorage, accountId: string) {
    const read = (month: string) => storage.read(monthKey(accountId, month), MONTH_FORMAT);

    return {
        read,

        /** Adding the same entries twice changes nothing, so a kill after this loses and repeats nothing. */
        async add(month: string, more: Partial<Month>): Promise<Month> {
            const known = await read(month);
            const merged = {
                days: mergedDays(known.days, Object.values(more.days ?? {})),
                sessions: mergedById(known.sessions, more.sessions),
                exerciseSets: mergedById(known.exerciseSets, more.exerciseSets),
                tasks: mergedById(known.tasks, more.tasks),
            };
            await storage.write(monthKey(accountId, month), MONTH_FORMAT, merged);
            return merged;
        },
    };
}
