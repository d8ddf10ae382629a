import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@fishing-chart/core/api/accounts';
import { MINUTE_MS } from '@fishing-chart/core/time/durations';
import { randomInt } from 'node:crypto';
import type { ServerContext } from '../context';
import { HttpError } from '../http/HttpError';
import { computeHmac, deriveKey } from '../secrets';
import { FAILURES_PER_CLIENT, MAX_CODE_TRIES, WRONG_CODES_PER_RECIPIENT } from './limits';

export type CodePurpose = 'sign_up' | 'sign_in' | 'password_reset' | 'deletion';

export interface CodeRequest {
  purpose: CodePurpose;
  /** A normalised e-mail address or an E.164 number. */
  recipient: string;
  clientKey: string;
}

export function createInvalidCodeError(): HttpError {
  return new HttpError(400, 'invalid_code', 'That code is wrong or has expired.');
}

/** One-time codes. Hashes are keyed, because a plain hash of six digits is trivial to reverse. */
export class VerificationCodes {
  private readonly hashKey: Buffer;

  constructor(private readonly context: ServerContext) {
    this.hashKey = deriveKey(context.secret, 'verification codes');
  }

  /** Replaces the recipient's earlier code for the same purpose. */
  async issueCode({ purpose, recipient }: CodeRequest): Promise<string> {
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const values = {
      code_hash: this.hashCode(recipient, code),
      expires_at: new Date(this.context.now() + CODE_LIFETIME_MINUTES * MINUTE_MS),
      try_count: 0,
    };
    await this.context.database
      .insertInto('verification_codes')
      .values({ recipient_hash: computeHmac(this.hashKey, recipient), purpose, ...values })
      .onConflict((conflict) => conflict.columns(['recipient_hash', 'purpose']).doUpdateSet(values))
      .execute();
    return code;
  }

  /** Consumes `code`, or throws. Tries are counted first, so parallel guesses gain nothing. */
  async redeemCode({ purpose, recipient, clientKey }: CodeRequest, code: string): Promise<void> {
    const { database, rateLimiter, now } = this.context;
    const primaryKey = { recipient_hash: computeHmac(this.hashKey, recipient), purpose };
    await rateLimiter.countRequest(FAILURES_PER_CLIENT, clientKey);

    const { numUpdatedRows } = await database
      .updateTable('verification_codes')
      .set((builder) => ({ try_count: builder('try_count', '+', 1) }))
      .where((builder) => builder.and(primaryKey))
      .where('expires_at', '>', new Date(now()))
      .executeTakeFirst();
    if (numUpdatedRows === 0n) throw createInvalidCodeError();
    await rateLimiter.countRequest(WRONG_CODES_PER_RECIPIENT, recipient);

    const { numDeletedRows } = await database
      .deleteFrom('verification_codes')
      .where((builder) => builder.and({ ...primaryKey, code_hash: this.hashCode(recipient, code) }))
      .where('try_count', '<=', MAX_CODE_TRIES)
      .executeTakeFirst();
    if (numDeletedRows === 0n) throw createInvalidCodeError();

    await rateLimiter.refundRequest(WRONG_CODES_PER_RECIPIENT, recipient);
    await rateLimiter.refundRequest(FAILURES_PER_CLIENT, clientKey);
  }

  async deleteExpired(): Promise<void> {
    await this.context.database
      .deleteFrom('verification_codes')
      .where('expires_at', '<=', new Date(this.context.now()))
      .execute();
  }

  private hashCode(recipient: string, code: string): string {
    return computeHmac(this.hashKey, `${recipient} ${code}`);
  }
}
