import { z } from 'zod';
import { MAX_SET_NAME_LENGTH } from './snapshots';

export const spotSetSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Give the set a name.')
    .max(MAX_SET_NAME_LENGTH, `Use at most ${MAX_SET_NAME_LENGTH} characters.`),
});
export type SpotSet = z.infer<typeof spotSetSchema> & { id: string };

/** One record for each spot in a set, so that additions on two devices both survive. */
export const setMembershipSchema = z.object({ setId: z.uuid(), spotId: z.uuid() });
