import { MINUTE_MS, SECOND_MS } from '@fishing-chart/core/time/durations';
import { jwtVerify, SignJWT, type CryptoKey } from 'jose';
import { subtle } from 'node:crypto';
import { LruMap } from 'toad-cache';
import { deriveKey } from '../secrets';

interface Claims {
  /** The user id. */
  sub: string;
  /** The session id. */
  sid: string;
  /** Epoch seconds. */
  exp: number;
}

const LIFETIME_MS = 15 * MINUTE_MS;
const MAX_CACHED_TOKEN_COUNT = 10_000;

/** Signs and verifies bearer tokens. `Sessions` checks that a token's session still exists. */
export class AccessTokens {
  private readonly key: Promise<CryptoKey>;
  /** Web Crypto verifies on the thread pool, which costs about as much as a query. */
  private readonly claimsByToken = new LruMap<Claims>(MAX_CACHED_TOKEN_COUNT);

  constructor(
    secret: string,
    private readonly now: () => number,
  ) {
    this.key = subtle.importKey(
      'raw',
      deriveKey(secret, 'access tokens'),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify'],
    );
  }

  async signToken(userId: string, sessionId: string): Promise<string> {
    return new SignJWT({ sid: sessionId })
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(userId)
      .setExpirationTime(new Date(this.now() + LIFETIME_MS))
      .sign(await this.key);
  }

  /** Resolves null unless `token` is authentic and unexpired. */
  async verifyToken(token: string): Promise<Claims | null> {
    const cachedClaims = this.claimsByToken.get(token);
    if (cachedClaims && this.now() < cachedClaims.exp * SECOND_MS) return cachedClaims;

    const options = { algorithms: ['HS256'], currentDate: new Date(this.now()) };
    const result = await jwtVerify<Claims>(token, await this.key, options).catch(() => null);
    if (!result) return null;
    this.claimsByToken.set(token, result.payload);
    return result.payload;
  }
}
