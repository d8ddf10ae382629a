import { z } from 'zod';

/** The body of every 4xx and 5xx reply. `code` is for programs; `message` can be shown to users. */
export const errorReplySchema = z.object({ code: z.string(), message: z.string() });
export type ErrorReply = z.infer<typeof errorReplySchema>;
