import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

// For each file under ios/: what is replaced, by what, and the complaint that must follow.
const FAULTS = {
    'Hushwall.xcodeproj/project.pbxproj': [
        [/targetProxy = \w+/, `targetProxy = ${'F'.repeat(24)}`, 'which it does not define'],
        ['path = LockScreenCard.swift', 'path = Gone.swift', 'Gone.swift is in the project but not on disk'],
        [/\w+ \/\* FrontCamera.swift in Sources \*\/,/, '', 'FrontCamera.swift is in no target'],
        [/\w+ \/\* SessionClock.swift in Sources \*\/,/, '', 'needs ios/Shared/Record/SessionClock.swift'],
        [/\w+ \/\* HushwallMonitor.appex in [\w ]+\*\/,/, '', 'HushwallMonitor needs embedding'],
        [/\$\(HUSHWALL_BUNDLE_ID\).widget/g, 'org.example.widget', 'HushwallWidget needs a bundle id under'],
        [/SKIP_INSTALL = YES;/g, 'IPHONEOS_DEPLOYMENT_TARGET = 26.0;', 'needs no override of Settings.xcconfig'],
    ],
    'Hushwall/Info.plist': [['NSSupportsLiveActivities', 'Other', 'Hushwall needs NSSupportsLiveActivities']],
    'HushwallMonitor/Info.plist': [['$(HUSHWALL_APP_GROUP)', 'group.other', 'HushwallMonitor needs the one App Group']],
    'HushwallShieldAction/Info.plist': [['ManagedSettings.', 'ManagedSettingsUI.', 'needs the extension point']],
    'HushwallShieldLook/Info.plist': [['.ShieldLookExtension', '.Other', 'HushwallShieldLook needs an entry point']],
    'HushwallWidget/Info.plist': [['Inter-Medium', 'Inter-Bold', 'HushwallWidget needs its fonts']],
    'Shared/ScreenTime.entitlements': [['<true/>', '<false/>', 'needs the Family Controls entitlement']],
    'Hushwall/SceneDelegate.swift': [['(in: windowScene)', '(in: windowScene', /SceneDelegate.swift:\d+: syntax/]],
    'Hushwall/AppDelegate.swift': [['if let window {', 'if let window = {', /AppDelegate.swift:\d+: syntax/]],
    'Hushwall/Blocker/BlockerModule.swift': [
        ['ShieldStore.read()', 'ShieldStore.peek()', 'ShieldStore has no member peek'],
        ['schedule(at, intervals:', 'schedule(at, json:', 'ShieldStore.schedule takes the labels _, intervals'],
        ['try ShieldStore.remove', 'ShieldStore.remove', 'ShieldStore.remove needs try'],
        ['await SystemPicker', 'SystemPicker', 'SystemPicker.edit needs await'],
        [/@objc\s+public func applyShield/, 'func applyShield', 'does not expose applyShield:resolve:reject:'],
    ],
    'Hushwall/Blocker/PickerSheet.swift': [['import FamilyControls', '', 'needs import FamilyControls']],
    'Hushwall/Camera/PoseDetector.swift': [['report(.noModel)', 'print(error)', 'prints instead of reporting']],
    'Shared/Enforcement/Restrictions.swift': [[/^/, 'import SwiftUI\n', 'brings SwiftUI into the monitor']],
    'Hushwall/Device/HushwallDevice.mm': [['(BOOL)on', '(NSNumber *)on', 'lacks - (void)keepAwake:(BOOL)on']],
    'Hushwall/Clock/HushwallClock.mm': [
        ['[weakSelf emitOnClockChange];', '', 'HushwallClock lacks emitOnClockChange'],
        ['[_swift sessionTime]', '[_swift wallTime]', 'HushwallClock never calls sessionTime'],
    ],
    'Hushwall/Camera/HushwallPoseCamera.mm': [['->onFailure', '->onError', 'lacks emitter->onFailure']],
    '../package.json': [['"HushwallLiveActivity":', '"Other":', 'HushwallLiveActivity has no class registered']],
    '../src/native/NativeClock.ts': [['wallTime()', 'bootTime()', 'HushwallClock lacks - (NSNumber *)bootTime']],
    'Shared/Record/ShieldRecord.swift': [
        ['let until:', 'let to:', 'JavaScript sends no number for ShieldRecord.Lift.to'],
        ['lockin', 'lockIn', 'should say case chill, focus, lockin, sweat'],
    ],
    'Shared/Shared.xcassets/accent.colorset/Contents.json': [[/0x\w\w/, '0xZZ', 'accent.colorset should be']],
};

let copy;
let result;

beforeAll(() => {
    copy = mkdtempSync(join(tmpdir(), 'hushwall-ios-'));
    for (const path of ['ios', 'src/native', 'src/assets', 'scripts/ios', 'package.json', 'app.json']) {
        cpSync(path, join(copy, path), { recursive: true, filter: source => !/ios\/(Pods|build)$/.test(source) });
    }
    symlinkSync(resolve('node_modules'), join(copy, 'node_modules'));
    for (const [path, faults] of Object.entries(FAULTS)) {
        const file = join(copy, 'ios', path);
        faults.forEach(([from, to]) => writeFileSync(file, readFileSync(file, 'utf8').replace(from, to)));
    }
    result = spawnSync('npx', ['tsx', resolve('scripts/ios/check.ts')], { cwd: copy, encoding: 'utf8' });
}, 120_000);

afterAll(() => rmSync(copy, { recursive: true }));

test('the iOS check fails on a project with planted faults', () => {
    expect(result.status).toBe(1);
});

test.each(Object.values(FAULTS).flatMap(faults => faults.map(fault => fault[2])))('it reports: %s', complaint => {
    expect(result.stderr).toMatch(complaint);
});
