import { createHmac } from 'node:crypto';

/** An independent 32-byte key for each use of the server's one secret. */
export function deriveKey(secret: string, purpose: string): Buffer {
  return createHmac('sha256', secret).update(purpose).digest();
}

export function computeHmac(key: Buffer, text: string): string {
  return createHmac('sha256', key).update(text).digest('base64url');
}
