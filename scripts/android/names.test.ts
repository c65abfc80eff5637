// Finds the missing names that would otherwise show only in a Gradle build, or as a crash on a phone.
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import app from '../../app.json';
import { version } from '../../package.json';
import { dark } from '../../src/theme/dark';
import { light } from '../../src/theme/light';
import { captured, filesUnder, MAIN, read, ROOT, textUnder } from './files';

const RES = join(MAIN, 'res');
const kotlin = textUnder(MAIN, /\.kt$/);
const xml = textUnder(MAIN, /\.xml$/);
const manifest = read(join(MAIN, 'AndroidManifest.xml'));
const gradle = ['build', 'pose-model'].map(name => read(join(ROOT, `android/app/${name}.gradle`))).join('\n');

function assertAllAmong(named: string[], existing: string[]) {
    assert.deepEqual(
        named.filter(name => !existing.includes(name)),
        [],
    );
}

const PUBLIC_DECLARATION =
    /^(?:(?:data|enum|sealed|abstract|const) )?(?:class|interface|object|fun|val) (?:<.*?> )?(?:\w+\.)?(\w+)/gm;

const declarations = filesUnder(MAIN, /\.kt$/)
    .map(read)
    .flatMap(source => {
        const [packageName] = captured(source, /^package (.*)/gm);
        return [...source.matchAll(PUBLIC_DECLARATION)].map(([, name]) => `${packageName}.${name}`);
    });

test('every class of ours that the manifest or an import names exists', () => {
    const components = captured(manifest, /android:name="(\.[\w.]+)"/g).map(name => `app.hushwall${name}`);
    const imports = captured(kotlin, /^import (app\.hushwall\.(?!R$|BuildConfig$|specs\.).*)/gm);
    assertAllAmong([...components, ...imports], declarations);
});

test('every resource that the code or the XML names exists', () => {
    const existing = [
        ...captured(filesUnder(RES, /\.\w+$/).join('\n'), /\/res\/([a-z]+)[^/]*\/(\w+)\.\w+$/gm),
        ...captured(xml, /<(string|color|bool|style) name="(\w+)"/g),
        ...captured(xml, /"@\+(id)\/(\w+)"/g),
    ];
    const named = [...captured(kotlin, /(?<![\w.])R\.(\w+)\.(\w+)/g), ...captured(xml, /[">]@(\w+)\/(\w+)/g)];
    assertAllAmong(named, existing);
});

test('every build setting and font that the code names exists', () => {
    const fields = ['DEBUG', 'VERSION_NAME', ...captured(gradle, /buildConfigField\("String", "(\w+)"/g)];
    assertAllAmong(captured(kotlin, /BuildConfig\.(\w+)/g), fields);
    for (const font of captured(kotlin, /"(fonts\/[^"]+)"/g)) {
        assert.ok(existsSync(join(ROOT, 'src/assets', font)), font);
    }
});

test('the names and the version are those of the app', () => {
    assert.deepEqual(captured(kotlin, /getMainComponentName\(\): String = "(.*)"/g), [app.name]);
    assert.deepEqual(captured(xml, /name="app_name">(.*)</g), [app.displayName]);
    assert.deepEqual(captured(gradle, /versionName = "(.*)"/g), [version]);
});

test('the colours are those of the themes', () => {
    for (const [folder, palette] of Object.entries({ values: light, 'values-night': dark })) {
        const colours = captured(read(join(RES, folder, 'colors.xml')), /name="(\w+?)(?:_tint)?">#\w*(\w{6})</g);
        const roles = Object.entries(palette).map(([role, colour]) => `${role.replace('-', '_')}/${colour.slice(1)}`);
        assertAllAmong(colours, roles);
    }
});

test('backups, usage reports and logs carry nothing off the phone', () => {
    assert.match(manifest, /android:allowBackup="false"\s+android:dataExtractionRules=/);
    assert.match(manifest, /cct\.CctBackendFactory"\s+tools:node="remove"/);
    assert.doesNotMatch(manifest, /permission\.QUERY_ALL_PACKAGES/);
    const logging = filesUnder(MAIN, /\.kt$/).filter(file => /\bLog\.|println|printStackTrace/.test(read(file)));
    assert.deepEqual(logging, filesUnder(MAIN, /Guarded\.kt$/));
});
