import type { Spot, SpotType } from '@fishing-chart/core/api/spot';
import type { Position } from '@fishing-chart/core/geo/position';
import { DAY_MS } from '@fishing-chart/core/time/durations';
import { HEADLAND_PASSAGE, RESERVE_POSITION } from '../practice/practicePositions';

type SampleRow = [
  name: string,
  type: SpotType,
  position: Position,
  depthM: number | null,
  note?: string,
];

const NEWEST_SPOT_TIME_MS = Date.UTC(2026, 11, 27, 19);

const SAMPLE_ROWS: SampleRow[] = [
  [
    'Channel edge',
    'fishing',
    { lat: -36.788, lon: 174.806 },
    15,
    'Drift the edge on the outgoing tide with soft baits.',
  ],
  [
    'Lighthouse foul',
    'fishing',
    { lat: -36.7765, lon: 174.826 },
    8,
    'Stray-line at dusk. Plenty of berley.',
  ],
  [
    'Behind Musick Point',
    'fishing',
    HEADLAND_PASSAGE.target,
    10,
    'The bar on the way in is charted at 3 m.',
  ],
  ['Takapuna ramp', 'ramp', { lat: -36.7829, lon: 174.7779 }, null, 'Exposed in an easterly.'],
  [
    'Islington Bay',
    'anchorage',
    { lat: -36.795, lon: 174.902 },
    4,
    'Good holding in mud. Open to the south-east.',
  ],
  ['Rough Rock kelp', 'diving', { lat: -36.8045, lon: 174.8095 }, 6],
  ['Old snapper mark', 'fishing', RESERVE_POSITION, 14],
  ['Outer bank', 'fishing', { lat: -36.749, lon: 174.839 }, 9],
  ['Motuihe Channel', 'fishing', { lat: -36.79, lon: 174.945 }, 14, 'Kahawai work-ups in summer.'],
  ['Ōtata west wall', 'diving', { lat: -36.697, lon: 174.963 }, 12, 'Slack water only.'],
  ['Tiri pinnacle', 'fishing', { lat: -36.668, lon: 174.865 }, 9, 'Kingfish on live bait.'],
  ['Oneroa Bay', 'anchorage', { lat: -36.777, lon: 175.017 }, 5],
  ['Worm beds', 'fishing', { lat: -36.64, lon: 175.08 }, 17],
  ['Ōkahu Bay ramp', 'ramp', { lat: -36.8474, lon: 174.8105 }, null],
];

/** Sample Skipper's spots, all on the practice chart. Their ids are fixed for other samples to use. */
export const SAMPLE_SPOTS: Spot[] = SAMPLE_ROWS.map(
  ([name, type, position, depthM, note = ''], index) => ({
    id: `5b070000-0000-4000-8000-${String(index).padStart(12, '0')}`,
    name,
    type,
    position,
    depthM,
    note,
    createdAtMs: NEWEST_SPOT_TIME_MS - index * 23 * DAY_MS,
  }),
);
