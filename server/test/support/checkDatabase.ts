import { createScratchDatabase } from '../../../dev/backend/scratchDatabase';

// Runs before the tests, so that a missing PostgreSQL is one line and not one failure per test.
createScratchDatabase().then(
    database => database.drop(),
    error => {
        process.stderr.write(`${error.message}\n`);
        process.exitCode = 1;
    },
);
