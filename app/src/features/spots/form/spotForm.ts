import {
  MAX_SPOT_DEPTH_M,
  MAX_SPOT_NAME_LENGTH,
  MAX_SPOT_NOTE_LENGTH,
  spotSchema,
  type Spot,
  type SpotFields,
} from '@fishing-chart/core/api/spot';
import type { Preferences } from '@fishing-chart/core/api/preferences';
import {
  convertDepth,
  formatDepth,
  toDepthM,
  type DepthUnit,
} from '@fishing-chart/core/format/quantities';
import { z } from 'zod';
import { createPositionInput, positionInputSchema } from './positionInput';

function createDepthSchema(unit: DepthUnit) {
  const maxDepth = Math.floor(convertDepth(MAX_SPOT_DEPTH_M, unit));
  const message = `Enter a depth from 0 to ${maxDepth} ${unit}.`;
  return z
    .string()
    .trim()
    .regex(/^(?:\d+[.,]?|\d*(?:\.\d+|,\d\d?))?$/, message)
    .transform((text) => (text === '' ? null : toDepthM(Number(text.replace(',', '.')), unit)))
    .refine((depthM) => spotSchema.shape.depthM.safeParse(depthM).success, message);
}

/** A blank name becomes `defaultName`, so a name is required where that is empty. */
export function createSpotFormSchema(depthUnit: DepthUnit, defaultName: string) {
  return z
    .object({
      type: spotSchema.shape.type,
      name: z
        .string()
        .trim()
        .max(MAX_SPOT_NAME_LENGTH, `Keep the name to ${MAX_SPOT_NAME_LENGTH} characters.`)
        .transform((name) => name || defaultName)
        .refine((name) => name !== '', 'Give the spot a name.'),
      depth: createDepthSchema(depthUnit),
      note: z
        .string()
        .trim()
        .max(MAX_SPOT_NOTE_LENGTH, `Keep the note to ${MAX_SPOT_NOTE_LENGTH} characters.`),
      position: positionInputSchema,
    })
    .transform(({ depth, ...fields }) => ({ ...fields, depthM: depth }));
}

export type SpotFormValues = z.input<ReturnType<typeof createSpotFormSchema>>;
export type SpotFormResult = Omit<SpotFields, 'createdAtMs'>;

export function createSpotFormValues(
  { type, name, depthM, note, position }: Spot,
  { depthUnit, positionFormat }: Pick<Preferences, 'depthUnit' | 'positionFormat'>,
): SpotFormValues {
  const depth = depthM === null ? '' : formatDepth(depthM, depthUnit).value;
  return { type, name, depth, note, position: createPositionInput(position, positionFormat) };
}

/** Leaves out untouched fields, so that they are neither rounded nor made to overwrite a sync. */
export function pickEditedFields(
  result: SpotFormResult,
  values: SpotFormValues,
  initialValues: SpotFormValues,
): Partial<SpotFields> {
  return {
    ...(values.type !== initialValues.type && { type: result.type }),
    ...(values.name !== initialValues.name && { name: result.name }),
    ...(values.depth !== initialValues.depth && { depthM: result.depthM }),
    ...(values.note !== initialValues.note && { note: result.note }),
    ...(values.position.text !== initialValues.position.text && { position: result.position }),
  };
}
