import { z } from 'zod';

export const SPOT_LINK_PATH = '/spot';
export const LINK_KEYS_PATH = '/links/keys';

/** `publicKey` is an Ed25519 key in base64url. */
const linkKeySchema = z.object({ id: z.string(), publicKey: z.base64url().length(43) });
export type LinkKey = z.infer<typeof linkKeySchema>;

export const linkKeysReplySchema = z.object({ keys: z.array(linkKeySchema) });
