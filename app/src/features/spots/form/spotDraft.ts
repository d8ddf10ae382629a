import { MAX_SPOT_NAME_LENGTH } from '@fishing-chart/core/api/spot';
import type { Position } from '@fishing-chart/core/geo/position';
import type { PlaceNamer } from '../../places/PlaceStore';
import type { PositionFeed } from '../../position/PositionFeed';

/** What is known of a new spot at the first tap. */
export interface SpotDraft {
  /** Null when the user will type it. */
  position: Position | null;
  suggestedName: string;
  /** Set when `position` is a fix too old to save without a warning. */
  oldFixAgeMs: number | null;
}

export const EMPTY_DRAFT: SpotDraft = { position: null, suggestedName: '', oldFixAgeMs: null };

export async function createDraftAt({ lat, lon }: Position, namer: PlaceNamer): Promise<SpotDraft> {
  const placeName = (await namer.nameAt(lat, lon)) ?? '';
  return {
    position: { lat, lon },
    suggestedName: placeName.slice(0, MAX_SPOT_NAME_LENGTH),
    oldFixAgeMs: null,
  };
}

/** Takes the fix before any `await`, since the boat moves on. Resolves null when there is none. */
export async function createDraftAtFix(
  { lastFix, currentFix, fixAgeMs }: PositionFeed,
  namer: PlaceNamer,
): Promise<SpotDraft | null> {
  if (!lastFix) return null;
  return { ...(await createDraftAt(lastFix, namer)), oldFixAgeMs: currentFix ? null : fixAgeMs };
}
