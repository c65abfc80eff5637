import ipaddr from 'ipaddr.js';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../database/tables';
import { Refused } from '../http/refused';
import type { Digest } from './digest';

const CODES_PER_HOUR = 5;

/** An IPv6 caller can pick any address in its /64. */
function networkOf(ip: string) {
    const address = ipaddr.process(ip);
    return (address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4) : address).toString();
}

async function spend(limiter: RateLimiterPostgres, key: string) {
    await limiter.consume(key).catch((reason: unknown) => {
        throw reason instanceof RateLimiterRes ? new Refused('rate_limited') : reason;
    });
}

export function createSignInLimits(pool: Pool, digest: Digest, callsPerHour: number) {
    const hourly = (points: number) =>
        new RateLimiterPostgres({
            storeClient: pool,
            storeType: 'pool',
            tableName: 'rate_limits',
            tableCreated: true,
            points,
            duration: 3600,
        });
    const callers = hourly(callsPerHour);
    const addresses = hourly(CODES_PER_HOUR);

    return {
        countCall: (ip: string) => spend(callers, digest('caller', networkOf(ip))),
        countCode: (addressHash: string) => spend(addresses, addressHash),
        refundCode: (addressHash: string) => addresses.reward(addressHash),
        forget: (trx: Database, addressHash: string) =>
            trx.deleteFrom('rateLimits').where('key', '=', addresses.getKey(addressHash)).execute(),
    };
}

export type SignInLimits = ReturnType<typeof createSignInLimits>;
