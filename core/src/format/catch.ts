import type { CatchFields, CatchLength } from '../api/catch';

/** `42 cm`, or `42 cm (estimate)`. */
export function formatCatchLength({ valueCm, isEstimate }: CatchLength): string {
  return `${valueCm} cm${isEstimate ? ' (estimate)' : ''}`;
}

export function formatCatchWeight(weightKg: number): string {
  return `${weightKg} kg`;
}

/** `42 cm · 1.6 kg`; empty when neither is known. */
export function formatCatchSize({
  length,
  weightKg,
}: Pick<CatchFields, 'length' | 'weightKg'>): string {
  return [length && formatCatchLength(length), weightKg && formatCatchWeight(weightKg)]
    .filter(Boolean)
    .join(' · ');
}
