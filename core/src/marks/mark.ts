import type { SpotFields } from '../api/spot';

/** A spot as it travels in a file, which may not say when it was saved. */
export type Mark = Omit<SpotFields, 'createdAtMs'> & { createdAtMs: number | null };
