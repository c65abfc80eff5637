import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_MINUTES } from '../../../common/limits';
import type { Database } from '../database/tables';
import { minutesFromNow, NOW } from '../database/time';
import { Refused } from '../http/refused';
import type { Digest } from './digest';
import type { SignInLimits } from './limits';
import type { CodeSender } from './mail';

const TRIES_PER_CODE = 5;

/** Never looks at the accounts, so neither a reply nor its timing tells who has one. */
export function createSignInCodes(db: Database, digest: Digest, limits: SignInLimits, sendCode: CodeSender) {
    const hashesOf = (email: string, code: string) => ({
        addressHash: digest('address', email),
        codeHash: digest('code', `${email} ${code}`),
    });
    const drop = (trx: Database, addressHash: string) =>
        trx.deleteFrom('signInCodes').where('addressHash', '=', addressHash).execute();

    return {
        /** Replaces the address's earlier code, unless the mail cannot be sent. */
        async send(email: string) {
            const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
            const { addressHash, codeHash } = hashesOf(email, code);
            await limits.countCode(addressHash);
            if (!(await sendCode(email, code))) {
                await limits.refundCode(addressHash);
                throw new Refused('mail_unavailable');
            }
            const fresh = { codeHash, triesLeft: TRIES_PER_CODE, expiresAt: minutesFromNow(SIGN_IN_CODE_MINUTES) };
            await db
                .insertInto('signInCodes')
                .values({ addressHash, ...fresh })
                .onConflict(conflict => conflict.column('addressHash').doUpdateSet(fresh))
                .execute();
        },

        /** Spends a try, and the code itself if it is the right one. */
        async redeem(trx: Database, email: string, code: string) {
            const { addressHash, codeHash } = hashesOf(email, code);
            const sent = await trx
                .updateTable('signInCodes')
                .set(eb => ({ triesLeft: eb('triesLeft', '-', 1) }))
                .where('addressHash', '=', addressHash)
                .where('triesLeft', '>', 0)
                .where('expiresAt', '>', NOW)
                .returning('codeHash')
                .executeTakeFirst();
            if (sent?.codeHash !== codeHash) {
                return false;
            }
            await drop(trx, addressHash);
            return true;
        },

        async forget(trx: Database, email: string) {
            const addressHash = digest('address', email);
            await drop(trx, addressHash);
            await limits.forget(trx, addressHash);
        },

        dropExpired: () => db.deleteFrom('signInCodes').where('expiresAt', '<', NOW).execute(),
    };
}

export type SignInCodes = ReturnType<typeof createSignInCodes>;
