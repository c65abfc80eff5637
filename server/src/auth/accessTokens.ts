import { subtle } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { Refused } from '../http/refused';
import type { Digest } from './digest';

const LIFETIME = '15 minutes';

type Claims = {
    /** The user's authSubject. */
    sub: string;
    /** The login's id. */
    sid: string;
};

export async function createAccessTokens(digest: Digest) {
    const secret = Buffer.from(digest('signing key', 'access'), 'base64url');
    const key = await subtle.importKey('raw', secret, { name: 'HMAC', hash: 'SHA-256' }, false, ['sign', 'verify']);

    return {
        sign: (claims: Claims) =>
            new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).setExpirationTime(LIFETIME).sign(key),

        /** Reads expired tokens too, so that a phone can learn at any later time that its account is gone. */
        async read(token: string) {
            try {
                const { payload } = await jwtVerify<Claims>(token, key, { algorithms: ['HS256'] });
                return { claims: payload, expired: false };
            } catch (error) {
                if (error instanceof errors.JWTExpired) {
                    return { claims: error.payload as Claims, expired: true };
                }
                throw new Refused('unauthorized');
            }
        },
    };
}
