import type { z } from 'zod';

/** Gives the parsed input, or throws an error made from one line that names every faulty field. */
export function check<Output>(schema: z.ZodType<Output>, input: unknown, toError: (faults: string) => Error): Output {
    const result = schema.safeParse(input, { error: issue => (issue.input === undefined ? 'Missing' : undefined) });
    if (!result.success) {
        const faults = result.error.issues.map(({ path, message }) =>
            [path.join('.'), message].filter(Boolean).join(': '),
        );
        throw toError(faults.join('; '));
    }
    return result.data;
}
