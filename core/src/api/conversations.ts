import { z } from 'zod';

const MAX_CREW_NAME_LENGTH = 40;

export const crewNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(MAX_CREW_NAME_LENGTH, `Use at most ${MAX_CREW_NAME_LENGTH} characters.`)
  .regex(/^\P{Cc}*$/u, 'Use one line of plain text.');

export const crewRequestSchema = z.object({ name: crewNameSchema });

export const conversationKeySchema = z.object({ conversationId: z.uuid().toLowerCase() });

const personSchema = z.object({ id: z.uuid(), name: z.string() });
export type Person = z.infer<typeof personSchema>;

const conversationSchema = z.object({
  id: z.uuid(),
  /** Of the crew, or of the other person. */
  name: z.string(),
  /** Null for a direct conversation. */
  crew: z.object({ ownerId: z.uuid(), inviteUrl: z.string() }).nullable(),
  /** In order of joining. */
  members: z.array(personSchema.extend({ joinedAtMs: z.int() })),
  /** False if the other person is blocked or is no longer a contact. */
  canSend: z.boolean(),
  /** The user sees no message from before this. */
  joinedAtMs: z.int(),
  /** No message is later than this. */
  lastEventMs: z.int(),
  readUntilMs: z.int(),
  /** Changes when past messages are removed, hidden or revealed. The client then drops its copy. */
  historyId: z.uuid(),
});
export type Conversation = z.infer<typeof conversationSchema>;

/** A restored backup lost every message and join after `fromMs`, up to `untilMs`. */
const lostPeriodSchema = z.object({ fromMs: z.int(), untilMs: z.int() });
export type LostPeriod = z.infer<typeof lostPeriodSchema>;

export const conversationListSchema = z.object({
  conversations: z.array(conversationSchema),
  blockedUsers: z.array(personSchema),
  /** Oldest first. */
  lostPeriods: z.array(lostPeriodSchema),
});
export type ConversationList = z.infer<typeof conversationListSchema>;
