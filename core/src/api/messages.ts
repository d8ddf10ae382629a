import { z } from 'zod';
import { SECOND_MS } from '../time/durations';
import { cardSchema } from './snapshots';

export const MAX_MESSAGE_LENGTH = 2000;
/** Of a message's content as UTF-8 JSON. */
export const MAX_CONTENT_BYTES = 256 * 1024;
export const MESSAGE_PAGE_SIZE = 50;
export const HEARTBEAT_INTERVAL_MS = 25 * SECOND_MS;

/** The same for a block as for a former contact. */
export const NOT_CONTACT_MESSAGE = 'You can’t message this person.';

const textContentSchema = z.object({
  kind: z.literal('text'),
  text: z
    .string()
    .trim()
    .min(1, 'Type a message.')
    .max(MAX_MESSAGE_LENGTH, `Use at most ${MAX_MESSAGE_LENGTH} characters.`),
});

export const messageContentSchema = z.discriminatedUnion('kind', [
  textContentSchema,
  ...cardSchema.options,
]);
export type MessageContent = z.infer<typeof messageContentSchema>;

/** The members that the sender's device knows of. Anyone else who joined by `asOfMs` is excluded. */
const audienceSchema = z.object({ memberIds: z.array(z.uuid()), asOfMs: z.int() });
export type Audience = z.infer<typeof audienceSchema>;

/** The sender chooses `id`, so a repeated request stores one message. */
export const newMessageSchema = z.object({
  id: z.uuid(),
  content: messageContentSchema,
  audience: audienceSchema.optional(),
});
export type NewMessage = z.infer<typeof newMessageSchema>;

export const messageSchema = z.object({
  id: z.uuid(),
  conversationId: z.uuid(),
  senderId: z.uuid(),
  senderName: z.string(),
  /** Unique within the conversation and increasing in commit order, so it is also the cursor. */
  sentAtMs: z.int(),
  /** The server validated it when it was sent. */
  content: z.custom<MessageContent>(),
});
export type Message = z.infer<typeof messageSchema>;

const cursorSchema = z.coerce.number().int().min(0);

/** Both bounds are exclusive. A page runs forward from `afterMs` if given, and otherwise backward. */
export const pageQuerySchema = z
  .object({ afterMs: cursorSchema, beforeMs: cursorSchema })
  .partial();
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const messagePageSchema = z.object({
  messages: z.array(messageSchema),
  hasMore: z.boolean(),
});
export type MessagePage = z.infer<typeof messagePageSchema>;

export const readMarkerSchema = z.object({ readUntilMs: z.int().min(0) });

export const REPORT_REASONS = ['abuse', 'offensive', 'spam', 'other'] as const;
export const reportSchema = z.object({ messageId: z.uuid(), reason: z.enum(REPORT_REASONS) });
export type Report = z.infer<typeof reportSchema>;

/** The first and only frame that a client sends. */
export const authenticationFrameSchema = z.object({ accessToken: z.string() });

export type ServerFrame =
  /** Every later event will be pushed. The client now fetches what it missed. */
  | { type: 'ready' }
  | { type: 'heartbeat' }
  /** The reply to `GET /conversations` has changed. */
  | { type: 'changed' }
  /** The conversation has no message between `previousEventMs` and this one. */
  | { type: 'message'; message: Message; previousEventMs: number }
  | { type: 'read'; conversationId: string; readUntilMs: number };
