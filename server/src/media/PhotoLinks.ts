import type { PhotoSize } from '@fishing-chart/core/api/media';
import { HOUR_MS } from '@fishing-chart/core/time/durations';
import { jwtVerify, SignJWT } from 'jose';
import type { ServerContext } from '../context';
import { HttpError } from '../http/HttpError';
import { deriveKey } from '../secrets';
import type { PhotoRead } from './PhotoAccess';

interface LinkClaims extends PhotoRead {
  size: PhotoSize;
}

export const SIGNED_PHOTO_PATH = '/media/signed';

const LINK_LIFETIME_MS = HOUR_MS;
const ALGORITHM = 'HS256';

/** A link identifies its viewer in place of a bearer token. It grants no access of its own. */
export class PhotoLinks {
  private readonly key: Buffer;

  constructor(private readonly context: Pick<ServerContext, 'now' | 'publicUrl' | 'secret'>) {
    this.key = deriveKey(context.secret, 'photo links');
  }

  async createLink(claims: LinkClaims): Promise<{ url: string; expiresAtMs: number }> {
    const expiresAtMs = this.context.now() + LINK_LIFETIME_MS;
    const token = await new SignJWT({ ...claims })
      .setProtectedHeader({ alg: ALGORITHM })
      .setExpirationTime(new Date(expiresAtMs))
      .sign(this.key);
    return { url: `${this.context.publicUrl}${SIGNED_PHOTO_PATH}?token=${token}`, expiresAtMs };
  }

  async verifyToken(token: string): Promise<LinkClaims> {
    const options = { algorithms: [ALGORITHM], currentDate: new Date(this.context.now()) };
    const { payload } = await jwtVerify<LinkClaims>(token, this.key, options).catch(() => {
      throw new HttpError(403, 'invalid_link', 'This photo link has expired or been altered.');
    });
    return payload;
  }
}
