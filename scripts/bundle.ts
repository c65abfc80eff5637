import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

const OUT = 'build/bundles';
const MAX_BYTECODE_MB = 5;
const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;
const NOT_SHIPPED = /^(dev|server|node_modules\/zod)\//;

const run = (command: string, args: string) =>
    execFileSync(command, args.split(' '), { stdio: ['ignore', 'ignore', 'inherit'] });
const megabytes = (file: string) => statSync(file).size / 1e6;

mkdirSync(OUT, { recursive: true });
for (const platform of ['android', 'ios']) {
    const [script, map, bytecode] = [`${OUT}/${platform}.js`, `${OUT}/${platform}.map`, `${OUT}/${platform}.hbc`];
    const outputs = `--bundle-output ${script} --sourcemap-output ${map} --assets-dest ${OUT}/${platform}`;
    run('react-native', `bundle --platform ${platform} --dev false --entry-file index.js ${outputs}`);
    run(HERMESC, `-O -w -emit-binary -out ${bytecode} ${script}`);
    console.log(
        `${platform}: ${megabytes(script).toFixed(2)} MB of JavaScript, ${megabytes(bytecode).toFixed(2)} MB of bytecode`,
    );

    const { sources }: { sources: string[] } = JSON.parse(readFileSync(map, 'utf8'));
    const strays = sources.filter(source => NOT_SHIPPED.test(relative('.', source)));
    if (strays.length > 0) {
        throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);
    }
    if (megabytes(bytecode) > MAX_BYTECODE_MB) {
        throw new Error(`The ${platform} bytecode is over ${MAX_BYTECODE_MB} MB`);
    }
}
