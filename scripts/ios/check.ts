// Checks what can be checked of the iOS app without Xcode, in the checkout that it is run from.
import { bridgeProblems } from './bridge';
import { contractProblems } from './contract';
import { projectProblems } from './project';
import { swiftProblems } from './swift';
import { swiftFiles } from './swiftFiles';
import { targetProblems } from './targets';
import { targets } from './xcodeProject';

const problems = [projectProblems, targetProblems, swiftProblems, bridgeProblems, contractProblems].flatMap(check => [
    ...new Set(check()),
]);

problems.forEach(problem => console.error(problem));
console.log(`iOS: ${swiftFiles.length} Swift files, ${targets.length} targets, ${problems.length} problems`);
process.exitCode = problems.length === 0 ? 0 : 1;
