import type { Session } from '@fishing-chart/core/api/accounts';
import { DAY_MS } from '@fishing-chart/core/time/durations';
import { hash, randomBytes, randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Database } from '../database/database';
import { HttpError } from '../http/HttpError';
import { computeHmac, deriveKey } from '../secrets';
import { AccessTokens } from './AccessTokens';
import { findUser, toUser, type UserRow } from './users';

/** Longer than a year, so that a boat used each summer stays signed in. */
const SESSION_IDLE_TIMEOUT_MS = 400 * DAY_MS;
export const MAX_SESSIONS_PER_USER = 100;

const sessionIdSchema = z.uuid();

function createUnauthorizedError(): HttpError {
  return new HttpError(401, 'unauthorized', 'Sign in again.', { 'www-authenticate': 'Bearer' });
}

/** A refresh token is `<session id>.<secret>`. */
function parseSessionId(refreshToken: string): string | undefined {
  return sessionIdSchema.safeParse(refreshToken.split('.')[0]).data;
}

function hashToken(refreshToken: string): string {
  return hash('sha256', refreshToken);
}

/** Ends the least recently refreshed sessions of `userId`, until one more is within the limit. */
async function evictSessions(transaction: Database, userId: string): Promise<void> {
  const excessIds = transaction
    .selectFrom('sessions')
    .select('id')
    .where('user_id', '=', userId)
    .orderBy('expires_at', 'desc')
    .offset(MAX_SESSIONS_PER_USER - 1);
  await transaction.deleteFrom('sessions').where('id', 'in', excessIds).execute();
}

export class Sessions {
  private readonly accessTokens: AccessTokens;
  private readonly rotationKey: Buffer;

  constructor(
    private readonly database: Database,
    secret: string,
    private readonly now: () => number,
  ) {
    this.rotationKey = deriveKey(secret, 'refresh tokens');
    this.accessTokens = new AccessTokens(secret, now);
  }

  /** Throws a 401 if the password has changed, or the account has gone, since `user` was read. */
  async createSession(user: UserRow): Promise<Session> {
    const sessionId = randomUUID();
    const refreshToken = `${sessionId}.${randomBytes(32).toString('base64url')}`;
    await this.database.transaction().execute(async (transaction) => {
      // The lock makes a concurrent password reset wait, so that it also ends this session.
      await transaction
        .selectFrom('users')
        .select('id')
        .where('id', '=', user.id)
        .where('password_hash', 'is not distinct from', user.password_hash)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow(createUnauthorizedError);
      await evictSessions(transaction, user.id);
      await transaction
        .insertInto('sessions')
        .values({
          id: sessionId,
          user_id: user.id,
          refresh_token_hash: hashToken(refreshToken),
          expires_at: new Date(this.now() + SESSION_IDLE_TIMEOUT_MS),
        })
        .execute();
    });
    return this.issueTokens(user, sessionId, refreshToken);
  }

  /**
   * Rotates `refreshToken`. It stays valid until its successor is used, and always yields the same
   * successor, so a lost reply or a duplicate request is harmless. Any older token means that two
   * clients hold the session, which ends it.
   */
  async refreshSession(refreshToken: string): Promise<Session> {
    const sessionId = parseSessionId(refreshToken);
    if (!sessionId) throw createUnauthorizedError();

    const tokenHash = hashToken(refreshToken);
    const nextToken = `${sessionId}.${computeHmac(this.rotationKey, refreshToken)}`;
    const session = await this.database
      .updateTable('sessions')
      .set({
        previous_refresh_token_hash: tokenHash,
        refresh_token_hash: hashToken(nextToken),
        expires_at: new Date(this.now() + SESSION_IDLE_TIMEOUT_MS),
      })
      .where('id', '=', sessionId)
      .where('expires_at', '>', new Date(this.now()))
      .where((builder) =>
        builder.or({ refresh_token_hash: tokenHash, previous_refresh_token_hash: tokenHash }),
      )
      .returning('user_id')
      .executeTakeFirst();
    const user = session && (await findUser(this.database, 'id', session.user_id));
    if (!user) {
      await this.endSession(refreshToken);
      throw createUnauthorizedError();
    }
    return this.issueTokens(user, sessionId, nextToken);
  }

  async endSession(refreshToken: string): Promise<void> {
    const sessionId = parseSessionId(refreshToken);
    if (sessionId) await this.database.deleteFrom('sessions').where('id', '=', sessionId).execute();
  }

  /** Throws a 401 unless `accessToken` is authentic, unexpired and of a session that still exists. */
  async verifyAccessToken(accessToken: string): Promise<{ userId: string; sessionId: string }> {
    const claims = await this.accessTokens.verifyToken(accessToken);
    if (!claims) throw createUnauthorizedError();
    const session = await this.database
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', claims.sid)
      .executeTakeFirst();
    if (!session) throw createUnauthorizedError();
    return { userId: claims.sub, sessionId: claims.sid };
  }

  async deleteExpired(): Promise<void> {
    await this.database
      .deleteFrom('sessions')
      .where('expires_at', '<=', new Date(this.now()))
      .execute();
  }

  private async issueTokens(
    user: UserRow,
    sessionId: string,
    refreshToken: string,
  ): Promise<Session> {
    const accessToken = await this.accessTokens.signToken(user.id, sessionId);
    return { user: toUser(user), accessToken, refreshToken };
  }
}
