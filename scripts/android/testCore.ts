import { basename, join } from 'node:path';
import { filesUnder, TESTS } from './files';
import { runWithCore } from './jvm';

const testClasses = filesUnder(TESTS, /Test\.kt$/).map(file => `app.hushwall.core.${basename(file, '.kt')}`);

runWithCore({
    name: 'tests',
    sources: join(TESTS, 'java'),
    jars: ['junit4', 'hamcrest'],
    resources: [join(TESTS, 'resources')],
    command: ['org.junit.runner.JUnitCore', ...testClasses],
});
