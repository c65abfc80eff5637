import { z } from 'zod';
import { check } from './check';

const address = (protocol: RegExp, example: string) =>
    z.string().pipe(z.url({ protocol, error: `Not an address like ${example}` }));

const network = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Not an IP address or range');

const configSchema = z.object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Not an address like postgres://user:password@host/name'),
    TOKEN_SECRET: z.string().min(32),
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host'),
    MAIL_FROM: z.string().includes('@'),
    AI_URL: address(/^https?$/, 'https://host/v1/chat/completions'),
    AI_MODEL: z.string(),
    AI_KEY: z.string().regex(/^\S+$/, 'Holds white space').optional(),
    AI_TIMEOUT_SECONDS: z.coerce.number().int().min(1).max(60).default(20),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    TRUSTED_PROXIES: z
        .string()
        .transform(list => list.split(/\s*,\s*/))
        .pipe(z.array(network))
        .optional(),
    SIGN_IN_CALLS_PER_HOUR: z.coerce.number().int().min(1).default(60),
    LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = z.infer<typeof configSchema>;

export function readConfig(environment: Record<string, string | undefined>): Config {
    const filled = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
    return check(configSchema, filled, faults => new Error(`Check the server's settings. ${faults}`));
}
