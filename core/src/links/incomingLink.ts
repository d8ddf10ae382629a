import { z } from 'zod';
import { INVITE_PATH } from '../api/invites';
import { SPOT_LINK_PATH } from '../api/links';

export const incomingLinkSchema = z.object({
  kind: z.enum(['spot', 'invite']),
  fragment: z.string(),
});
export type IncomingLink = z.infer<typeof incomingLinkSchema>;

/** Messaging apps add query strings and trailing slashes. Hermes's `URL` misreads fragments. */
const URL_PATTERN = /^https?:\/\/[^/?#]+(\/\w+)\/?(?:\?[^#]*)?(?:#|$)([\w-]+(?:\.[\w-]+){0,2})?/i;

/** Returns null for any other URL. Punctuation after the fragment is dropped. */
export function parseIncomingLink(url: string): IncomingLink | null {
  const [, path, fragment = ''] = URL_PATTERN.exec(url) ?? [];
  if (path === SPOT_LINK_PATH) return { kind: 'spot', fragment };
  if (path === INVITE_PATH) return { kind: 'invite', fragment };
  return null;
}
