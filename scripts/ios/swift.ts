import type { SgNode } from '@ast-grep/napi';
import { labelsOf, membersOf, ofKind, swiftFiles } from './swiftFiles';
import { targets } from './xcodeProject';

/** The system kills the monitor above 6 MB. */
const MONITOR_IMPORTS = ['Foundation', 'DeviceActivity', 'ManagedSettings'];

const NAMES_FROM: Record<string, RegExp> = {
    ActivityKit: /^Activity(Attributes|Content|AuthorizationInfo)?$/,
    AVFoundation: /^AVCapture/,
    Combine: /^AnyCancellable$/,
    DeviceActivity: /^DeviceActivity/,
    FamilyControls: /^(Family[A-Z]|AuthorizationCenter$)/,
    ManagedSettings: /^ManagedSettingsStore$|^WebDomain$|^[A-Z]\w+Token$/,
    ManagedSettingsUI: /^ShieldConfiguration/,
    MediaPipeTasksVision: /^(PoseLandmarker|MPImage)/,
    React: /^RCT/,
    SwiftUI: /^(View|UIHostingController)$/,
    UIKit: /^UI[A-Z]/,
    WidgetKit: /^(Widget|ActivityConfiguration|activityBackgroundTint)$/,
    os: /^OSAllocatedUnfairLock$/,
};

const homes = new Map(swiftFiles.flatMap(file => file.topLevelTypes.map(type => [type, file.path])));

/** Checks a use of `Type.member`, where the type is one of ours. */
function* memberProblems(use: SgNode) {
    const [, type = '', name] = /^(\w+)\.(\w+)$/.exec(use.text()) ?? [];
    if (!homes.has(type) || name === 'self') {
        return;
    }
    const member = membersOf(type).find(node => node.fieldChildren('name').some(part => part.text() === name));
    if (!member) {
        yield `${type} has no member ${name}`;
    }
    if (member?.kind() !== 'function_declaration') {
        return;
    }
    const declared = labelsOf(member);
    const given = ofKind(use.next()?.child(0)?.children() ?? [], 'value_argument').map(
        argument => ofKind(argument.children(), 'value_argument_label')[0]?.text() ?? '_',
    );
    if (given.some((label, index) => label !== declared[index])) {
        yield `${use.text()} takes the labels ${declared.join(', ')}`;
    }
    for (const [effect, keyword] of Object.entries({ throws: 'try', async: 'await' })) {
        if (ofKind(member.children(), effect).length > ofKind(use.ancestors(), `${keyword}_expression`).length) {
            yield `${use.text()} needs ${keyword}`;
        }
    }
}

export function* swiftProblems() {
    for (const { path, nodes, imports, names } of swiftFiles) {
        const at = (node: SgNode) => `${path}:${node.range().start.line + 1}`;
        // The parser stands an empty node in for a missing token.
        for (const node of nodes.filter(each => each.kind() === 'ERROR' || each.text() === '')) {
            yield `${at(node)}: syntax error`;
        }
        for (const use of ofKind(nodes, 'navigation_expression')) {
            yield* [...memberProblems(use)].map(problem => `${at(use)}: ${problem}`);
        }
        for (const [framework, pattern] of Object.entries(NAMES_FROM)) {
            if (!imports.includes(framework) && [...names].some(name => pattern.test(name))) {
                yield `${path} needs import ${framework}`;
            }
        }
        if (names.has('print') || names.has('NSLog')) {
            yield `${path} prints instead of reporting to JavaScript`;
        }

        for (const target of targets.filter(({ sources }) => sources.includes(path))) {
            const used = [...names].flatMap(name => homes.get(name) ?? []);
            yield* used.filter(home => !target.sources.includes(home)).map(home => `${target.name} needs ${home}`);
            if (target.name === 'HushwallMonitor') {
                const heavy = imports.filter(framework => !MONITOR_IMPORTS.includes(framework));
                yield* heavy.map(framework => `${path} brings ${framework} into the monitor`);
            }
        }
    }
}
