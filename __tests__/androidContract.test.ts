import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createBlocker } from '../src/adapters/blocker';
import { MINUTE } from '../src/domain/calendar';
import { abandoned, newRecord, resumed, stateAt, withBreak } from '../src/domain/session';
import { blocks } from '../src/domain/shieldRecord';
import { withSet } from '../src/domain/unlocks';

// ContractTest.kt replays this file. UPDATE_FIXTURE=1 writes it anew.
const FIXTURE = join(__dirname, '../android/app/src/test/resources/from-typescript.json');

const accountId = 'account-1';
const zone = { name: 'Europe/Berlin', offsetAt: () => 60 };

async function liveThroughEveryMode() {
    let now = 1_800_000_000_000;
    let record;
    const sent = { accountId: '', choices: '', moments: [] };
    const note = fields =>
        sent.moments.push({ at: now, shielded: blocks(record.mode) && stateAt(record, now) === 'running', ...fields });

    const native = {
        abilities: () => ({}),
        saveSelection: async (id, choices) => Object.assign(sent, { accountId: id, choices }),
        applyShield: async json => note({ record: json }),
    };
    const blocker = createBlocker(native, { now: () => now });
    const apply = next => blocker.applyShield((record = next));
    const start = mode =>
        apply(newRecord({ mode, plannedMin: 25 }, { sessionId: mode, accountId, theme: 'dark' }, now, zone));
    // Looks a millisecond before the minutes are up, and as they are.
    const pass = minutes =>
        [minutes * MINUTE - 1, 1].forEach(step => {
            now += step;
            note({});
        });

    await blocker.saveSelection(accountId, {
        apps: ['org.example.feed'],
        categories: ['social', 'games'],
        sites: ['reddit.com', 'xn--mnchen-3ya.de/straße 1'],
    });
    await start('focus');
    await apply(withBreak(record, 5, now));
    pass(5);
    await apply(withBreak(record, 5, now));
    pass(1);
    await apply(resumed(record, now));
    await apply(abandoned(record, now));
    await start('sweat');
    await apply(withSet(record, { id: 'set-1', exercise: 'squat' }, [], now));
    await apply(withSet(record, { id: 'set-2', exercise: 'jumpingJack' }, [], now));
    pass(10);
    await start('lockin');
    pass(25);
    await start('chill');
    return sent;
}

test('the fixture that Kotlin reads is what the app sends', async () => {
    const sent = await liveThroughEveryMode();
    if (process.env.UPDATE_FIXTURE) {
        writeFileSync(FIXTURE, `${JSON.stringify(sent, null, 4)}\n`);
    }
    expect(JSON.parse(readFileSync(FIXTURE, 'utf8'))).toEqual(sent);
});
