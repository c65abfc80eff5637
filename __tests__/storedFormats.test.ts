import { memoryDisk } from '../dev/phone/storage';
import { ACCOUNT_FORMAT, decode, DEVICE_FORMAT, MONTH_FORMAT } from '../src/store/persistence/formats';
import { createSafeStorage } from '../src/store/persistence/safeStorage';
import { selectAllFocusMin, selectStreak, selectTodayTasks } from '../src/store/selectors';
// Phones hold these values, so this file is never edited. A new version gets a file of its own.
import version1 from './cases/stored-v1.json';
import { installApp, TODAY } from './support/app';

describe('what version 1 stored', () => {
    test.each([
        ['device', DEVICE_FORMAT],
        ['account/user-1/current', ACCOUNT_FORMAT],
        ['account/user-1/2026-01', MONTH_FORMAT],
    ])('under %s is read whole', async (key, format) => {
        const stored = version1.storage[key];
        expect(await decode(JSON.stringify(stored), format)).toMatchObject(stored);
    });

    test('opens in the middle of its unlock, and carries on', async () => {
        const app = installApp({ at: version1.at });
        app.server.online = false;
        for (const [key, value] of Object.entries(version1.storage)) {
            await app.phone.disk.setItem(key, JSON.stringify(value));
        }
        const { blocker, keychain } = app.phone.launch();
        const tokens = '{"accessToken":"a","refreshToken":"r"}';
        await keychain.setGenericPassword('tokens', tokens, { service: 'app.hushwall.tokens' });
        await blocker.applyShield(JSON.stringify(version1.shieldRecord));

        await app.launch();
        expect([app.sessionState(), app.minutesLeft(), app.phone.state.appTheme]).toEqual(['unlocked', 55, 'dark']);
        expect(selectTodayTasks(app.state())).toMatchObject([{ title: 'Draft report', plannedMin: 45 }]);
        await app.pass(55);
        expect(app.day(TODAY)).toMatchObject({ focusMin: 77, sessionCount: 2, unlockMinUsed: 5 });
        expect([selectStreak(app.state()).best, selectAllFocusMin(app.state())]).toEqual([3, 172]);

        await app.shiftClock(-49 * 24 * 60);
        expect(app.day()).toEqual(version1.storage['account/user-1/2026-01'].days['2026-01-20']);
        expect([app.troubles(), app.state().device.signedInAs]).toEqual([[], 'user-1']);
    });

    test('as a shield record needs no store to open', async () => {
        const app = installApp({ at: version1.at });
        await app.phone.launch().blocker.applyShield(JSON.stringify(version1.shieldRecord));
        await app.launch();
        expect(app.record()).toMatchObject({ ...version1.shieldRecord, theme: 'system' });
    });
});

describe('an older value', () => {
    const adding = step => stored => ({ ...stored, steps: [...stored.steps, step] });
    const format = { version: 4, blank: { steps: [] }, migrations: { 2: adding(2), 3: adding(3), 4: adding(4) } };

    async function storageWith(value) {
        const disk = memoryDisk();
        const onTrouble = jest.fn();
        await disk.setItem('key', JSON.stringify({ ...value, _persist: { version: 2 } }));
        return { disk, onTrouble, storage: createSafeStorage(disk, onTrouble) };
    }

    test('goes through each later migration, in order and once', async () => {
        const { storage } = await storageWith({ steps: [] });
        await storage.write('key', format, await storage.read('key', format));
        expect((await storage.read('key', format)).steps).toEqual([3, 4]);
    });

    test('on which a migration fails is set aside', async () => {
        const { disk, onTrouble, storage } = await storageWith({});
        expect(await storage.read('key', format)).toEqual({ steps: [] });
        expect(await disk.getAllKeys()).toEqual([expect.stringContaining('key/damaged')]);
        expect(onTrouble).toHaveBeenCalledWith('damaged');
    });
});
