import { z } from 'zod';

export const INVITE_PATH = '/invite';
export const PERSONAL_INVITE_LIFETIME_DAYS = 14;

/** 128 random bits in base64url. The server knows whether it is a crew's or a person's. */
export const inviteCodeSchema = z.string().regex(/^[\w-]{22}$/, 'This invite link is incomplete.');

/** The code is the fragment, which no server log or link preview receives. */
export function formatInviteLink(origin: string, code: string): string {
  return `${origin}${INVITE_PATH}#${code}`;
}

export const inviteRequestSchema = z.object({ code: inviteCodeSchema });

export const inviteLinkSchema = z.object({ url: z.string() });

export const invitePreviewSchema = z.object({
  kind: z.enum(['crew', 'direct']),
  /** Of the crew, or of the person who invites. */
  name: z.string(),
  memberCount: z.int(),
  /** The conversation, if the user is already in it. */
  conversationId: z.uuid().nullable(),
});
export type InvitePreview = z.infer<typeof invitePreviewSchema>;
