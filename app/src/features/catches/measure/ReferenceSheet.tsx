import { CARD_LENGTH_MM } from '@fishing-chart/core/measure/estimateLength';
import { z } from 'zod';
import { EditValueSheet } from '../../../ui/EditValueSheet';
import { Text } from '../../../ui/Text';
import type { MarkingStore } from './MarkingStore';

/** The minimum also catches a ruler's length typed in centimeters. */
const MIN_REFERENCE_MM = 40;
const MAX_REFERENCE_MM = 3000;
const RANGE_MESSAGE = `Enter a length from ${MIN_REFERENCE_MM} to ${MAX_REFERENCE_MM} mm.`;

const referenceMmSchema = z
  .string()
  .transform((text) => Number(text.replace(',', '.')))
  .pipe(z.number(RANGE_MESSAGE).min(MIN_REFERENCE_MM).max(MAX_REFERENCE_MM));

export function ReferenceSheet({
  marking,
  onClose,
}: {
  marking: MarkingStore;
  onClose: () => void;
}) {
  return (
    <EditValueSheet
      title="Measure against something else"
      fieldProps={{
        label: 'Its length',
        hint: `A bank card or licence is ${CARD_LENGTH_MM} mm. Longer is more accurate.`,
        inputMode: 'decimal',
        trailing: <Text color="textMuted">mm</Text>,
      }}
      initialText={String(marking.referenceMm)}
      schema={referenceMmSchema}
      onSave={(referenceMm) => Promise.resolve(marking.setReferenceMm(referenceMm))}
      onClose={onClose}
    />
  );
}
