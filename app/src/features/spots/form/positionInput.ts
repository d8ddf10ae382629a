import { formatPosition, type PositionFormat } from '@fishing-chart/core/format/position';
import type { Position } from '@fishing-chart/core/geo/position';
import { parsePosition } from '@fishing-chart/core/marks/position/parsePosition';
import type { PositionReading } from '@fishing-chart/core/marks/position/reading';
import type { Refusal } from '@fishing-chart/core/marks/position/angle';
import { z } from 'zod';

/** The value of a `PositionField`. */
export interface PositionInput {
  text: string;
  reading: PositionReading | Refusal;
}

/** Keeps `position` exact, although its text is rounded. */
export function createPositionInput({ lat, lon }: Position, format: PositionFormat): PositionInput {
  const position = { lat, lon };
  return {
    text: formatPosition(position, format),
    reading: { position, doubt: null, alternative: null },
  };
}

export function parsePositionInput(text: string): PositionInput {
  return { text, reading: parsePosition(text) };
}

/** Gives the position, or an error while the text is refused or its reading is unconfirmed. */
export const positionInputSchema = z.custom<PositionInput>().transform(({ reading }, context) => {
  if (!('refusal' in reading) && reading.doubt === null) return reading.position;
  context.addIssue('refusal' in reading ? reading.refusal : 'Choose the position you mean.');
  return z.NEVER;
});
