import type { LinkKey } from '@fishing-chart/core/api/links';
import type { LinkSigner } from '@fishing-chart/core/links/spotLink';
import { createPrivateKey, createPublicKey, sign } from 'node:crypto';

/** The DER that precedes an Ed25519 seed in PKCS #8 (RFC 8410). */
const PKCS8_PREFIX = Buffer.from('302e020100300506032b657004220420', 'hex');
const KEY_ID_LENGTH = 8;

/** `seed` is 32 random bytes in base64. */
export function loadSigningKey(seed: string): LinkKey & LinkSigner {
  const der = Buffer.concat([PKCS8_PREFIX, Buffer.from(seed, 'base64')]);
  const privateKey = createPrivateKey({ key: der, format: 'der', type: 'pkcs8' });
  const { x: publicKey } = createPublicKey(privateKey).export({ format: 'jwk' }) as { x: string };
  return {
    id: publicKey.slice(0, KEY_ID_LENGTH),
    publicKey,
    signBytes: (message) => sign(null, message, privateKey),
  };
}
