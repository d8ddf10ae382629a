import { METHODS, putRecentFirst, SPECIES, type Choice } from '@fishing-chart/core/catches/choices';
import type { Position } from '@fishing-chart/core/geo/position';
import { compareStructural } from 'mobx';
import type { SpotStore } from '../../spots/SpotStore';
import type { CatchInput, CatchStore } from '../CatchStore';
import { createBlankCatch, createCatchFormValues, type CatchFormValues } from './catchFormSchema';
import { findPlaceAt, getSpotPlace } from './catchPlace';

/** What the form starts from. */
export interface CatchDraft {
  original: CatchInput;
  values: CatchFormValues;
  speciesChoices: Choice[];
  methodChoices: Choice[];
}

interface DraftRequest {
  /** The catch to edit. */
  catchId?: string;
  /** The spot of a new catch. */
  spotId?: string;
  fix: Position | null;
  nowMs: number;
}

export async function loadCatchDraft(
  catches: CatchStore,
  spots: SpotStore,
  { catchId, spotId, fix, nowMs }: DraftRequest,
): Promise<CatchDraft> {
  const existing = catchId ? await catches.collection.get(catchId) : null;
  const spot = await spots.collection.get(existing?.place?.spotId ?? spotId ?? '');
  const spotPlace = spot && getSpotPlace(spot);
  const original =
    existing ?? createBlankCatch(nowMs, spotPlace ?? (fix && (await findPlaceAt(fix, spots))));
  return {
    original,
    values: createCatchFormValues(original, compareStructural(original.place, spotPlace)),
    speciesChoices: putRecentFirst(SPECIES, await catches.listRecentNames('species')),
    methodChoices: putRecentFirst(METHODS, await catches.listRecentNames('method')),
  };
}
