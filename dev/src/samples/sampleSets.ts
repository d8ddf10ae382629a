import type { SpotSet } from '@fishing-chart/core/api/spotSet';
import { SAMPLE_SPOTS } from './sampleSpots';

const MEMBER_NAMES = ['Channel edge', 'Lighthouse foul', 'Outer bank', 'Takapuna ramp'];

export const SAMPLE_SET: SpotSet = {
  id: '5e700000-0000-4000-8000-000000000000',
  name: 'After-work snapper',
};

export const SAMPLE_MEMBERSHIPS = SAMPLE_SPOTS.filter(({ name }) =>
  MEMBER_NAMES.includes(name),
).map((spot, index) => ({
  id: `5e700001-0000-4000-8000-${String(index).padStart(12, '0')}`,
  setId: SAMPLE_SET.id,
  spotId: spot.id,
}));
