import { basename } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { captures, textOf } from './files';
import { app, configurationsOf, lookUp, targets, type Target } from './xcodeProject';

const EXTENSIONS: Record<string, { point: string; superclass?: string }> = {
    HushwallMonitor: { point: 'com.apple.deviceactivity.monitor-extension', superclass: 'DeviceActivityMonitor' },
    HushwallShieldLook: {
        point: 'com.apple.ManagedSettingsUI.shield-configuration-service',
        superclass: 'ShieldConfigurationDataSource',
    },
    HushwallShieldAction: {
        point: 'com.apple.ManagedSettings.shield-action-service',
        superclass: 'ShieldActionDelegate',
    },
    HushwallWidget: { point: 'com.apple.widgetkit-extension' },
};
const PLUG_INS_FOLDER = 13;
const APP_GROUP = '$(HUSHWALL_APP_GROUP)';

const sharedSettings = captures(textOf('ios/Settings.xcconfig'), /^(\w+) =/gm);

/** What a target needs, and whether it has it. */
type Needs = Record<string, unknown>;

const codeOf = (target: Target) => target.sources.map(textOf).join('\n');

function commonNeeds(target: Target): Needs {
    const { info, entitlements, settings, resources } = target;
    const code = codeOf(target);
    const fonts = resources.filter(path => path.endsWith('.ttf')).map(path => basename(path));
    const variables = captures(JSON.stringify([info, entitlements, settings]), /\$\((HUSHWALL_\w+)\)/g);
    return {
        'the same settings in Debug and Release': configurationsOf(target.object).every(configuration =>
            isDeepStrictEqual(configuration.buildSettings, settings),
        ),
        'no override of Settings.xcconfig': sharedSettings.every(name => !(name in settings)),
        'its variables defined in Settings.xcconfig': variables.every(name => sharedSettings.includes(name)),
        'the shared name and version':
            info.CFBundleDisplayName === '$(HUSHWALL_DISPLAY_NAME)' &&
            info.CFBundleShortVersionString === '$(MARKETING_VERSION)' &&
            info.CFBundleVersion === '$(CURRENT_PROJECT_VERSION)',
        'every Info.plist key that it reads': captures(code, /InfoPlist\.text\("(\w+)"/g).every(key => info[key]),
        'its fonts both bundled and listed':
            isDeepStrictEqual(new Set(info.UIAppFonts as string[] | undefined), new Set(fonts)) &&
            captures(code, /"(Inter-\w+)"/g).every(name => fonts.includes(`${name}.ttf`)),
        'the shared colours': !code.includes('Palette') || resources.includes('ios/Shared/Shared.xcassets'),
    };
}

const screenTimeNeeds = ({ info, entitlements }: Target): Needs => ({
    'the Family Controls entitlement': entitlements['com.apple.developer.family-controls'],
    'the one App Group':
        info.HushwallAppGroup === APP_GROUP &&
        isDeepStrictEqual(entitlements['com.apple.security.application-groups'], [APP_GROUP]),
});

function appNeeds(): Needs {
    const code = codeOf(app);
    const outputs = app.phases.flatMap(phase => phase.outputPaths ?? []).map(path => basename(path));
    const [scene] = captures(JSON.stringify(app.info), /"UISceneDelegateClassName":"[^"]+\.(\w+)"/g);
    return {
        NSSupportsLiveActivities: app.info.NSSupportsLiveActivities,
        NSCameraUsageDescription: app.info.NSCameraUsageDescription,
        'a scene delegate': code.includes(`class ${scene}: UIResponder, UIWindowSceneDelegate`),
        'a phase that bundles the pose model': outputs.includes(
            `${captures(code, /forResource: "(\w+)", ofType: "task"/g)}.task`,
        ),
    };
}

function extensionNeeds(target: Target): Needs {
    const { point, superclass } = EXTENSIONS[target.name] ?? {};
    const declared = (target.info.NSExtension ?? {}) as Record<string, string>;
    const code = codeOf(target);
    const [principal] = captures(code, new RegExp(`class (\\w+): ${superclass}\\b`, 'g'));
    // Any later, after the script phases, Xcode can find a cycle.
    const embedding = app.phases[app.phases.findIndex(phase => phase.isa === 'PBXResourcesBuildPhase') + 1];
    return {
        [`the extension point ${point}`]: declared.NSExtensionPointIdentifier === point,
        'an entry point': superclass
            ? declared.NSExtensionPrincipalClass === `$(PRODUCT_MODULE_NAME).${principal}`
            : code.includes('@main'),
        "an extension's product type": target.object.productType === 'com.apple.product-type.app-extension',
        "a bundle id under the app's": String(target.settings.PRODUCT_BUNDLE_IDENTIFIER).startsWith(
            `${app.settings.PRODUCT_BUNDLE_IDENTIFIER}.`,
        ),
        'the app to depend on it': lookUp(app.object.dependencies).some(dependency =>
            lookUp(dependency.target).includes(target.object),
        ),
        "embedding right after the app's resources":
            embedding?.dstSubfolderSpec === PLUG_INS_FOLDER &&
            lookUp(embedding.files).some(file => file.fileRef === target.object.productReference),
    };
}

export function* targetProblems() {
    for (const name of Object.keys(EXTENSIONS).filter(wanted => !targets.some(target => target.name === wanted))) {
        yield `The project has no target ${name}`;
    }
    for (const target of targets) {
        const needs = {
            ...commonNeeds(target),
            ...(codeOf(target).includes('import ManagedSettings') && screenTimeNeeds(target)),
            ...(target === app ? appNeeds() : extensionNeeds(target)),
        };
        yield* Object.entries(needs).flatMap(([need, met]) => (met ? [] : `${target.name} needs ${need}`));
    }
}
