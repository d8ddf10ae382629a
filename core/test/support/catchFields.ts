import type { CatchFields } from '../../src/api/catch';

export function createCatchFields(overrides: Partial<CatchFields> = {}): CatchFields {
  return {
    species: 'Snapper',
    length: null,
    weightKg: null,
    photoId: null,
    place: null,
    caughtAtMs: Date.UTC(2026, 11, 20, 18),
    method: '',
    isKept: true,
    note: '',
    tidePhase: null,
    biteRating: null,
    ...overrides,
  };
}
