import type { z } from 'zod';
import type { Refusal } from '../../../common/api';
import { check } from '../check';

const REFUSALS: Record<Refusal['code'], { status: number; message: string }> = {
    invalid_request: { status: 400, message: 'The request could not be read.' },
    wrong_code: { status: 400, message: 'That code is wrong or has expired.' },
    unauthorized: { status: 401, message: 'Sign in again.' },
    account_deleted: { status: 401, message: 'This account has been deleted.' },
    not_found: { status: 404, message: 'There is no such route.' },
    not_enough_data: { status: 422, message: 'That week has no session.' },
    rate_limited: { status: 429, message: 'Too many sign-in attempts. Try again later.' },
    daily_limit: { status: 429, message: 'One summary can be written a day.' },
    mail_unavailable: { status: 503, message: 'The code could not be sent. Try again.' },
    unavailable: { status: 503, message: 'The server cannot answer now. Try again.' },
};

/** Thrown anywhere below a route, it becomes the reply. */
export class Refused extends Error implements Refusal {
    readonly statusCode: number;

    constructor(
        readonly code: Refusal['code'],
        message = REFUSALS[code].message,
    ) {
        super(message);
        this.statusCode = REFUSALS[code].status;
    }
}

export const accept = <Output>(schema: z.ZodType<Output>, input: unknown) =>
    check(schema, input ?? {}, faults => new Refused('invalid_request', faults));
