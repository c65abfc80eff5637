import { existsSync } from 'node:fs';
import { captures, ownFiles } from './files';
import { app, configurationsOf, objects, paths, project, targets } from './xcodeProject';

const MADE_BY_THE_BUILD = /^ios\/Pods|\.(a|app|appex)$|\.local$/;

export function* projectProblems() {
    for (const id of captures(JSON.stringify(objects), /"([0-9A-F]{24})"/g)) {
        if (!objects[id]) {
            yield `The project refers to ${id}, which it does not define`;
        }
    }

    const scriptInputs = app.phases
        .flatMap(phase => phase.inputPaths ?? [])
        .filter(path => path.startsWith('$(SRCROOT)'))
        .map(path => path.replace('$(SRCROOT)', 'ios'));
    for (const path of [...paths.values(), ...scriptInputs]) {
        if (!MADE_BY_THE_BUILD.test(path) && !existsSync(path)) {
            yield `${path} is in the project but not on disk`;
        }
    }

    for (const path of ownFiles.filter(file => /\.(swift|mm|xcassets|xcprivacy)$/.test(file))) {
        const folder = path.split('/')[1];
        const owners = targets.filter(target => [...target.sources, ...target.resources].includes(path));
        if (owners.length === 0) {
            yield `${path} is in no target`;
        }
        for (const stranger of owners.filter(owner => folder !== 'Shared' && owner.name !== folder)) {
            yield `${path} does not belong in ${stranger.name}`;
        }
    }

    for (const configuration of configurationsOf(project)) {
        if (paths.get(configuration.baseConfigurationReference ?? '') !== 'ios/Settings.xcconfig') {
            yield `${configuration.name} is not based on Settings.xcconfig`;
        }
    }
}
