import type { SpotFields } from '../../src/api/spot';

export function createSpotFields(overrides: Partial<SpotFields> = {}): SpotFields {
  return {
    type: 'fishing',
    name: 'Reef edge',
    position: { lat: -36.75, lon: 174.9 },
    depthM: null,
    note: '',
    createdAtMs: Date.UTC(2027, 0, 1),
    ...overrides,
  };
}
