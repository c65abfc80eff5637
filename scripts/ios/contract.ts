import { basename } from 'node:path';
import { MODES, SCREEN_TIME_AUTHS, THEME_CHOICES } from '../../common/kinds';
import { liveCardOf } from '../../src/domain/liveCard';
import { monitorIntervals } from '../../src/domain/monitorIntervals';
import { lifted, newRecord, SESSION_MINUTES } from '../../src/domain/session';
import { SHIELD_RECORD_VERSION } from '../../src/domain/shieldRecord';
import { MODE_NAMES } from '../../src/domain/wording';
import { dark } from '../../src/theme/dark';
import { light } from '../../src/theme/light';
import type { Palette } from '../../src/theme/palette';
import { ownFiles, textOf } from './files';
import { membersOf } from './swiftFiles';

interface ColourSet {
    colors: { color: { components: Record<'red' | 'green' | 'blue', string> } }[];
}

const JSON_TYPES: Record<string, string> = {
    Milliseconds: 'number',
    Int: 'number',
    String: 'string',
    Mode: 'string',
    Theme: 'string',
};

const owner = { sessionId: 'session', accountId: 'account', theme: 'dark' } as const;
const started = newRecord({ mode: 'focus', plannedMin: 25 }, owner, 0, { name: 'UTC', offsetAt: () => 0 });
const onBreak = lifted(started, 'break', 5, 0);
const backup = monitorIntervals(0, 0).at(-1);

/** What JavaScript really sends, with every optional field set, by the Swift type that decodes it. */
const SENT = {
    ShieldRecord: { ...onBreak, abandonedAt: 0 },
    LiveCard: liveCardOf(onBreak, { sessionNow: 0, skew: 0, clockText: String, hasAccess: true }),
    MonitorInterval: backup,
};

/** Facts of the TypeScript that these files have to repeat. */
const REPEATED = {
    'Settings.xcconfig': [`HUSHWALL_DISPLAY_NAME = ${JSON.parse(textOf('app.json')).displayName}`],
    'Shared/Theme.swift': [`case ${THEME_CHOICES.join(', ')}`],
    'Shared/Record/ShieldRecord.swift': [`case ${MODES.join(', ')}`, `knownVersion = ${SHIELD_RECORD_VERSION}`],
    'Shared/Record/Session.swift': [`longestMinutes: Double = ${SESSION_MINUTES.max}`],
    'Shared/Enforcement/Triggers.swift': [
        `start: ${backup?.start}, end: ${backup?.end}, warningSec: ${backup?.warningSec})`,
    ],
    'Hushwall/Blocker/ScreenTimeAccess.swift': [`case ${SCREEN_TIME_AUTHS.join(', ')}`],
    'HushwallShieldLook/ShieldLook.swift': MODES.map(mode => `case .${mode}: return "${MODE_NAMES[mode]}"`),
};

function* decodingProblems(struct: string, sent: unknown): Generator<string> {
    const fields = membersOf(struct).flatMap(member => [...member.text().matchAll(/^let (\w+): (\[?)(\w+)/g)]);
    if (fields.length === 0) {
        yield `No Swift struct ${struct} decodes what JavaScript sends`;
    }
    for (const [, field = '', list, type = ''] of fields) {
        const value = list ? Object(sent)[field]?.[0] : Object(sent)[field];
        if (!(type in JSON_TYPES)) {
            yield* decodingProblems(`${struct}.${type}`, value);
        } else if (typeof value !== JSON_TYPES[type]) {
            yield `JavaScript sends no ${JSON_TYPES[type]} for ${struct}.${field}`;
        }
    }
}

export function* contractProblems() {
    for (const [struct, sent] of Object.entries(SENT)) {
        yield* decodingProblems(struct, sent);
    }
    for (const [path, facts] of Object.entries(REPEATED)) {
        const text = textOf(`ios/${path}`);
        yield* facts.filter(fact => !text.includes(`${fact}\n`)).map(fact => `ios/${path} should say ${fact}`);
    }
    for (const path of ownFiles.filter(file => file.endsWith('.colorset'))) {
        const role = basename(path, '.colorset') as keyof Palette;
        const { colors }: ColourSet = JSON.parse(textOf(`${path}/Contents.json`));
        const found = colors.map(({ color: { components } }) =>
            `#${components.red}${components.green}${components.blue}`.replaceAll('0x', ''),
        );
        if (found.join() !== [light[role], dark[role]].join()) {
            yield `${path} should be ${light[role]} and ${dark[role]}`;
        }
    }
}
