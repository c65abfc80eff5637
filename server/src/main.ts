import closeWithGrace from 'close-with-grace';
import { readConfig } from './config';
import { createServer } from './server';

async function main() {
    const config = readConfig(process.env);
    const app = await createServer(config);
    closeWithGrace({ delay: 20_000, logger: app.log }, async ({ err }) => {
        if (err) {
            app.log.fatal({ err }, 'Stopping after an unexpected error');
        }
        await app.close();
    });
    await app.listen({ host: config.HOST, port: config.PORT });
}

main().catch((error: Error) => {
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
});
