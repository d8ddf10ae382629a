import { catchSchema } from '@fishing-chart/core/api/catch';
import { z } from 'zod';
import type { KeyValueStore } from '../../../data/KeyValueStore';
import { catchFormValuesSchema } from './catchFormSchema';

const STORAGE_KEY = 'unsaved_catch';

const unsavedFormSchema = z.object({
  /** Absent for a new catch. */
  catchId: z.string().optional(),
  /** The catch when the form opened. A new one has no species. */
  original: catchSchema.omit({ tidePhase: true, biteRating: true }).extend({ species: z.string() }),
  values: catchFormValuesSchema,
});
export type UnsavedForm = z.infer<typeof unsavedFormSchema>;

/** Keeps the open form, because the system may end the app while the gallery or a call is in front. */
export class UnsavedCatchStore {
  private constructor(
    private readonly keyValues: KeyValueStore,
    public form: UnsavedForm | null,
  ) {}

  static async open(keyValues: KeyValueStore): Promise<UnsavedCatchStore> {
    // The values were never validated, and an unreadable one must not stop the account opening.
    const form = await keyValues.get(STORAGE_KEY, unsavedFormSchema.nullable().catch(null));
    return new UnsavedCatchStore(keyValues, form);
  }

  storeForm(form: UnsavedForm): Promise<void> {
    this.form = form;
    return this.keyValues.set(STORAGE_KEY, form);
  }

  clearForm(): Promise<void> {
    this.form = null;
    return this.keyValues.delete(STORAGE_KEY);
  }
}
