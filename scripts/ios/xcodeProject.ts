import { join } from 'node:path';
import { parse as parseProject } from '@bacons/xcode/json';
import { parse as parsePlist } from 'plist';
import { textOf } from './files';

/** The fields read from any kind of object in project.pbxproj. */
export interface ProjectObject {
    isa: string;
    name?: string;
    path?: string;
    children?: string[];
    mainGroup?: string;
    targets?: string[];
    target?: string;
    dependencies?: string[];
    productReference?: string;
    productType?: string;
    buildPhases?: string[];
    files?: string[];
    fileRef?: string;
    inputPaths?: string[];
    outputPaths?: string[];
    dstSubfolderSpec?: number;
    buildConfigurationList?: string;
    buildConfigurations?: string[];
    baseConfigurationReference?: string;
    buildSettings?: Record<string, unknown>;
}

const parsed = parseProject(textOf('ios/Hushwall.xcodeproj/project.pbxproj'));

export const objects = parsed.objects as Record<string, ProjectObject>;

export const lookUp = (ids: string | string[] = []) => [ids].flat().flatMap(id => objects[id] ?? []);

export const project = lookUp(parsed.rootObject)[0];

export const configurationsOf = (owner?: ProjectObject) =>
    lookUp(owner?.buildConfigurationList).flatMap(list => lookUp(list.buildConfigurations));

function* pathsUnder(id: string, folder: string): Generator<[string, string]> {
    const path = join(folder, objects[id]?.path ?? '');
    yield [id, path];
    for (const child of objects[id]?.children ?? []) {
        yield* pathsUnder(child, path);
    }
}

export const paths = new Map(pathsUnder(project?.mainGroup ?? '', 'ios'));

function plistAt(path: unknown) {
    const text = typeof path === 'string' ? textOf(join('ios', path)) : '';
    return (text ? parsePlist(text) : {}) as Record<string, unknown>;
}

export const targets = lookUp(project?.targets).map(object => {
    const phases = lookUp(object.buildPhases);
    const filesOf = (isa: string) =>
        lookUp(phases.find(phase => phase.isa === isa)?.files).flatMap(file => paths.get(file.fileRef ?? '') ?? []);
    const settings = configurationsOf(object)[0]?.buildSettings ?? {};
    return {
        name: object.name ?? '',
        object,
        phases,
        settings,
        sources: filesOf('PBXSourcesBuildPhase'),
        resources: filesOf('PBXResourcesBuildPhase'),
        info: plistAt(settings.INFOPLIST_FILE),
        entitlements: plistAt(settings.CODE_SIGN_ENTITLEMENTS),
    };
});

export type Target = (typeof targets)[number];

export const app = targets.find(target => target.name === 'Hushwall') as Target;
