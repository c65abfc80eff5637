import { createHmac } from 'node:crypto';

type Purpose = 'address' | 'caller' | 'code' | 'signing key' | 'stored token' | 'next token';

export type Digest = (purpose: Purpose, value: string) => string;

/** Keyed, because a plain hash of a short code or an address is undone by trying them all. */
export const createDigest =
    (secret: string): Digest =>
    (purpose, value) =>
        createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
