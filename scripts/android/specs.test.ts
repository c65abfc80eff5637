// Holds the Kotlin against what codegen makes of src/native, as the Gradle build's compiler would.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { MODES } from '../../common/kinds';
import { codegenConfig } from '../../package.json';
import { APP_CATEGORIES } from '../../src/domain/selection';
import { captured, MAIN, OUTPUT, read, ROOT, textUnder } from './files';

const GENERATED = join(OUTPUT, 'codegen');
rmSync(GENERATED, { recursive: true, force: true });
execFileSync('npx', ['react-native', 'codegen', '--platform', 'android', '--outputPath', GENERATED], { cwd: ROOT });

const generated = (name: string) => textUnder(GENERATED, new RegExp(`/${name}\\.java$`));
const kotlin = (name = '\\w+') => textUnder(MAIN, new RegExp(`/${name}\\.kt$`));
const spec = (name: string) => read(join(ROOT, codegenConfig.jsSrcsDir, `${name}.ts`));
const capitalised = (word: string) => word.replace(/^./, letter => letter.toUpperCase());

function assertHasAll(source: string, wanted: string[]) {
    assert.deepEqual(
        wanted.filter(text => !source.includes(text)),
        [],
    );
}

/** From `double/offsetAt/double at` to `override fun offsetAt(at: Double): Double`. */
function overrideOf(javaMethod: string): string {
    const [result = '', name, parameters = ''] = javaMethod.split('/');
    const list = parameters.replace(/(\w+) (\w+)/g, (_, type, parameter) => `${parameter}: ${capitalised(type)}`);
    return `override fun ${name}(${list})${result === 'void' ? ' ' : `: ${capitalised(result)}`}`;
}

const fieldsOf = (typeScript: string) =>
    captured(typeScript.replace(/\/\*\*.*?\*\//gs, ''), /export type \w+ = [^{]*\{([^}]*)\}/g)
        .flatMap(body => captured(body, /(\w+):/g))
        .map(field => `"${field}" to `);

for (const name of ['Blocker', 'Clock', 'Device']) {
    test(`the ${name} module implements its spec and is registered`, () => {
        const base = `Native${name}Spec`;
        assertHasAll(kotlin(`${name}Module`), [
            `import ${codegenConfig.android.javaPackageName}.${base}`,
            `${base}(context)`,
            ...captured(generated(base), /public abstract (\w+) (\w+)\((.*)\);/g).map(overrideOf),
            ...(generated(base).match(/emitOn\w+\(/g) ?? []),
        ]);
        assertHasAll(kotlin('HushwallPackage'), [`${base}.NAME to ::${name}Module`]);
    });
}

test('the camera view implements its spec and is registered', () => {
    const view = spec('PoseCameraNativeComponent');
    const [name] = captured(view, /codegenNativeComponent<\w+>\('(\w+)'/g);
    const bases = [`${name}ManagerInterface`, `${name}ManagerDelegate`];
    const imports = bases.map(base => `import ${captured(generated(base), /^package (.*);/gm)}.${base}`);
    const events = captured(view, /on(\w+)\?: CodegenTypes.DirectEventHandler/g).map(event => `"top${event}"`);

    assertHasAll(kotlin('PoseCameraManager'), [`"${name}"`, ...imports]);
    assertHasAll(kotlin('PoseCameraView'), events);
    assertHasAll(kotlin('HushwallPackage'), ['PoseCameraManager()']);
    assertHasAll(kotlin('MainApplication'), ['HushwallPackage()']);
});

test('every field of every result and event is filled in', () => {
    assertHasAll(kotlin(), ['NativeBlocker', 'NativeDevice', 'PoseCameraNativeComponent'].map(spec).flatMap(fieldsOf));
});

test('Kotlin knows every mode and category', () => {
    const categories = APP_CATEGORIES.map(category => ` to "${category}"`);
    assertHasAll(kotlin('PhoneApps'), categories);
    assertHasAll(kotlin('ShieldRecord'), [`{ ${MODES.join(', ').toUpperCase()} }`]);
});
