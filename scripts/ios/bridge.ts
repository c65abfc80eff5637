import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { captures, filesIn, textOf } from './files';
import { labelsOf, membersOf, nameOf } from './swiftFiles';
import { app } from './xcodeProject';

const oneLine = (text: string) => text.replace(/\s+/g, ' ');

const shims = app.sources.filter(path => path.endsWith('.mm')).map(path => oneLine(textOf(path)));

function runCodegen() {
    const folder = mkdtempSync(join(tmpdir(), 'hushwall-codegen-'));
    const read = (path: string) => oneLine(textOf(join(folder, 'build/generated/ios/ReactCodegen', path)));
    try {
        execFileSync('npx', ['react-native', 'codegen', '--platform=ios', '--source=app', `--outputPath=${folder}`]);
        return {
            registry: read('RCTModuleProviders.mm') + read('RCTThirdPartyComponentsProvider.mm'),
            modules: read('HushwallSpec/HushwallSpec.h'),
            viewEvents: read('react/renderer/components/HushwallSpec/EventEmitters.h'),
        };
    } finally {
        rmSync(folder, { recursive: true });
    }
}

/** The code that the class behind a module's spec must contain. */
function moduleParts(spec: string, name: string, header: string) {
    const section = (opening: string) => captures(header, new RegExp(`${opening} (.*?)@end`, 'g')).join();
    return [
        `: ${spec}SpecBase <${spec}Spec`,
        `std::make_shared<${spec}SpecJSI>`,
        `moduleName { return @"${name}"; }`,
        ...captures(section(`@protocol ${spec}Spec`), /(- \(.*?);/g).map(signature => `${signature} {`),
        ...captures(section(`@interface ${spec}SpecBase`), /\)(emit\w+)/g),
    ];
}

const viewParts = (name: string, header: string) => [
    `<RCT${name}ViewProtocol>`,
    `<${name}ComponentDescriptor>`,
    ...captures(header, /void (on\w+)\(/g).map(event => `emitter->${event}(`),
];

/** Both ways: what a shim sends must be exposed, and what Swift exposes must be used. */
function* swiftCallProblems(name: string, shim: string) {
    const [swiftClass = ''] = captures(shim, /(\w+) \*_?swift\b/g);
    const exposed = membersOf(swiftClass)
        .filter(member => /^@objc\s+public/.test(member.text()))
        .map(member => {
            const labels = labelsOf(member).map(label => (label === '_' ? ':' : `${label}:`));
            return nameOf(member) + labels.join('');
        });
    const sent = [
        ...captures(shim, /\[_swift ([^\]^]+)/g).map(call => call.replace(/:\w* ?/g, ':')),
        ...captures(shim, /\bswift\.(\w+) =/g),
    ];
    for (const selector of sent.filter(each => !exposed.includes(each))) {
        yield `${swiftClass} does not expose ${selector} to Objective-C`;
    }
    for (const selector of exposed.filter(each => !sent.includes(each))) {
        yield `${name} never calls ${selector}`;
    }
}

export function* bridgeProblems() {
    const generated = runCodegen();
    for (const path of filesIn('src/native')) {
        const [, spec] = /\b(Native\w+|\w+NativeComponent)\.ts$/.exec(path) ?? [];
        if (!spec) {
            continue;
        }
        const [name = ''] = captures(textOf(path), /export default .*?\('(\w+)'/g);
        const [className] = captures(generated.registry, new RegExp(`@"${name}": [^,]*?@"(\\w+)"`, 'g'));
        const shim = shims.find(text => text.includes(`@implementation ${className} `));
        if (!shim) {
            yield `${name} has no class registered in package.json and compiled into the app`;
            continue;
        }
        const parts = spec.endsWith('NativeComponent')
            ? viewParts(name, generated.viewEvents)
            : moduleParts(spec, name, generated.modules);
        yield* parts.filter(part => !shim.includes(part)).map(part => `${name} lacks ${part}`);
        yield* swiftCallProblems(name, shim);
    }
}
