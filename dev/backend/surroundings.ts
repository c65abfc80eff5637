import { startAiEndpoint } from './aiEndpoint';
import { startInbox, type Mail } from './inbox';

/** A local inbox and AI endpoint, and the settings that point the real server at them. */
export async function startSurroundings(databaseUrl: string, deliver: (mail: Mail) => void) {
    const [inbox, ai] = await Promise.all([startInbox(deliver), startAiEndpoint()]);
    return {
        settings: {
            DATABASE_URL: databaseUrl,
            // Fixed, so that the dev phone stays signed in over a restart.
            TOKEN_SECRET: 'a secret for development and nothing else',
            SMTP_URL: inbox.url,
            MAIL_FROM: 'sign-in@hushwall.test',
            AI_URL: ai.url,
            AI_MODEL: 'stand-in',
            SIGN_IN_CALLS_PER_HOUR: '1000000',
            LOG_LEVEL: 'warn',
        },
        aiBehaviours: ai.behaviours,
        async close() {
            await Promise.all([inbox.close(), ai.close()]);
        },
    };
}
