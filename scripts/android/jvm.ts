import { spawnSync } from 'node:child_process';
import { existsSync, rmSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { captured, CORE, OUTPUT, read, ROOT } from './files';

const KOTLIN = join(ROOT, 'node_modules/kotlin-compiler');
const JAR_FOLDER = process.env.JAR_FOLDER ?? '/usr/share/java';

function run(program: string, args: string[]) {
    const { status, error } = spawnSync(program, args, { stdio: 'inherit' });
    if (error) {
        throw error;
    }
    if (status !== 0) {
        process.exit(status ?? 1);
    }
}

function jarNamed(name: string): string {
    const jar = join(JAR_FOLDER, `${name}.jar`);
    if (!existsSync(jar)) {
        console.error(`${jar} is missing. Install junit4 and libgoogle-gson-java, or set JAR_FOLDER.`);
        process.exit(1);
    }
    return jar;
}

interface Program {
    name: string;
    sources: string;
    jars?: string[];
    resources?: string[];
    /** The main class and its arguments. */
    command: string[];
}

/** Compiles the core together with a program, in the language version of the Gradle build, and runs it. */
export function runWithCore({ name, sources, jars = [], resources = [], command }: Program) {
    const libraries = ['gson', ...jars].map(jarNamed);
    const classes = join(OUTPUT, name);
    const [version] = captured(read(join(ROOT, 'android/build.gradle')), /kotlinVersion = "(\d+\.\d+)/g);

    rmSync(classes, { recursive: true, force: true });
    run(join(KOTLIN, 'bin/kotlinc'), [
        `-language-version=${version}`,
        `-api-version=${version}`,
        '-Xsuppress-version-warnings',
        '-Werror',
        ...['-jvm-target', '17', '-classpath', libraries.join(delimiter), '-d', classes],
        CORE,
        sources,
    ]);
    const classPath = [classes, ...resources, ...libraries, join(KOTLIN, 'lib/kotlin-stdlib.jar')];
    run('java', ['-Dfile.encoding=UTF-8', '-classpath', classPath.join(delimiter), ...command]);
}
