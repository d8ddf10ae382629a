import { METHODS, putRecentFirst, SPECIES, type Choice } from '@fishing-chart/core/catches/choices';
import type { Position } from '@fishing-chart/core/geo/position';
import { compareStructural } from 'mobx';
import type { SpotStore } from '../../spots/SpotStore';
import type { CatchInput, CatchStore } from '../CatchStore';
import { createBlankCatch, createCatchFormValues, type CatchFormValues } from './catchFormSchema';
import { findPlaceAt, getSpotPlace } from './catchPlace';
import type { UnsavedForm } from './UnsavedCatchStore';

/** What the form starts from. */
export interface CatchDraft {
  original: CatchInput;
  values: CatchFormValues;
  /** Whether `values` holds unsaved changes from before the app last closed. */
  isResumed: boolean;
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
  unsavedForm: UnsavedForm | null;
}

export async function loadCatchDraft(
  catches: CatchStore,
  spots: SpotStore,
  { catchId, spotId, fix, nowMs, unsavedForm }: DraftRequest,
): Promise<CatchDraft> {
  const existing = catchId ? await catches.collection.get(catchId) : null;
  const spot = await spots.collection.get(existing?.place?.spotId ?? spotId ?? '');
  const spotPlace = spot && getSpotPlace(spot);
  const original =
    existing ?? createBlankCatch(nowMs, spotPlace ?? (fix && (await findPlaceAt(fix, spots))));
  const values = createCatchFormValues(original, compareStructural(original.place, spotPlace));
  const resumedForm = unsavedForm?.catchId === catchId ? unsavedForm : null;
  return {
    original: resumedForm?.original ?? original,
    values: resumedForm?.values ?? values,
    isResumed: resumedForm !== null,
    speciesChoices: putRecentFirst(SPECIES, await catches.listRecentNames('species')),
    methodChoices: putRecentFirst(METHODS, await catches.listRecentNames('method')),
  };
}
