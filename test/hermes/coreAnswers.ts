// Runs on both engines. Each function returns JSON, computed from fixed inputs.
import './newerBuiltins';

import { replayTrace } from '@fishing-chart/core/alarm/replayTrace';
import { listBitePeriods } from '@fishing-chart/core/bite/bitePeriods';
import { formatPhone } from '@fishing-chart/core/format/phone';
import { formatPosition, POSITION_FORMATS } from '@fishing-chart/core/format/position';
import * as quantities from '@fishing-chart/core/format/quantities';
import { normalizeSearchText } from '@fishing-chart/core/format/searchText';
import { formatDateTime, formatDuration } from '@fishing-chart/core/format/time';
import { getBearingDeg, getDestination, getDistanceM } from '@fishing-chart/core/geo/greatCircle';
import { getVariationDeg } from '@fishing-chart/core/geo/variation';
import { parseIncomingLink } from '@fishing-chart/core/links/incomingLink';
import { verifySpotLink } from '@fishing-chart/core/links/spotLink';
import { parsePosition } from '@fishing-chart/core/marks/position/parsePosition';
import { readMarkText } from '@fishing-chart/core/marks/read/readMarks';
import { writeMarksCsv } from '@fishing-chart/core/marks/write/csv';
import { writeMarksGpx } from '@fishing-chart/core/marks/write/gpx';
import { CARD_LENGTH_MM, estimateLength } from '@fishing-chart/core/measure/estimateLength';
import { buildBreakdown } from '@fishing-chart/core/stats/breakdown';
import { getHoursByBiteRating, getHoursByTidePhase } from '@fishing-chart/core/stats/effort';
import { mergeRecord } from '@fishing-chart/core/sync/mergeRecord';
import { createSpotFields } from '@fishing-chart/core/test-support/spotFields';
import { TIDE_PHASES, TideTable } from '@fishing-chart/core/tides/TideTable';
import { HOUR_MS } from '@fishing-chart/core/time/durations';
import { getTimeZone } from '@fishing-chart/core/time/zones';

const AUCKLAND = { lat: -36.843219, lon: 174.768542 };
/** The last is in the Chatham Islands, across 180°. */
const PLACES = [AUCKLAND, { lat: -46.999999, lon: 167.5 }, { lat: -43.9461, lon: -176.5604 }];
/** Daylight saving ends within it. */
const RANGE = { startMs: Date.UTC(2027, 3, 2), endMs: Date.UTC(2027, 3, 5) };

const listIndexes = (length: number) => Array.from({ length }, (_, index) => index);
const listHoursMs = () => listIndexes(72).map((hour) => RANGE.startMs + hour * HOUR_MS);

const tideTable = new TideTable(
  listIndexes(14).map((index) => ({
    timeMs: RANGE.startMs + (index - 1) * 6.2 * HOUR_MS,
    heightM: index % 2 ? 3.1 : 0.4,
    type: index % 2 ? 'high' : 'low',
  })),
);

export const TOPICS = {
  geodesy: () =>
    PLACES.map((place) => [
      getDistanceM(AUCKLAND, place),
      getBearingDeg(AUCKLAND, place),
      getDestination(place, 265, 400_000),
      getVariationDeg(place, RANGE.startMs),
    ]),

  formatters: () => [
    PLACES.map((place) => POSITION_FORMATS.map((format) => formatPosition(place, format))),
    PLACES.map((place) => listHoursMs().map((ms) => formatDateTime(ms, getTimeZone(place)))),
    [0, 0.25, 1.005, 9.95, 359.6, 1852, 185_200].map((value) => [
      quantities.formatBearing(value),
      quantities.formatDistance(value),
      quantities.formatDepth(value, 'ft'),
      quantities.formatSpeed(value, 'kn'),
      formatDuration(value * 1000),
    ]),
    normalizeSearchText('Ōhiwa, WHANGĀREI'),
    formatPhone('+64211234567'),
  ],

  tides: () => listHoursMs().map((timeMs) => tideTable.getState(timeMs)),

  bite: () => PLACES.map((place) => listBitePeriods(place, RANGE)),

  alarm: () =>
    replayTrace({
      anchor: AUCKLAND,
      radiusM: 50,
      endS: 600,
      fixes: listIndexes(90).map((atS) => ({
        ...getDestination(AUCKLAND, 40, atS),
        atS,
        accuracyM: 8,
      })),
    }),

  marks() {
    const marks = PLACES.map((position) =>
      createSpotFields({
        position,
        name: 'Ōkahu & "reef" 🐟',
        depthM: 18.5,
        note: '=A1\nLow tide',
      }),
    );
    return [
      [writeMarksGpx(marks), writeMarksCsv(marks)].map((text) => [text, readMarkText(text).marks]),
      ['36°48.123′S 174°50.5′E', 'S36 48 07 E174 50 30', '36.8, 174.8', 'reef'].map(parsePosition),
    ];
  },

  measure: () =>
    estimateLength({
      frame: { width: 390, height: 520 },
      reference: [
        { x: 150, y: 300 },
        { x: 221, y: 305 },
      ],
      referenceMm: CARD_LENGTH_MM,
      fish: [
        { x: 30, y: 240 },
        { x: 355, y: 262 },
      ],
    }),

  stats() {
    const catchCounts = new Map(TIDE_PHASES.map((phase, index) => [phase, 7 * index]));
    const hoursFished = getHoursByTidePhase(RANGE, tideTable);
    return [
      buildBreakdown({ keys: TIDE_PHASES, catchCounts, tripCatchCounts: catchCounts, hoursFished }),
      [...getHoursByBiteRating({ ...RANGE, position: AUCKLAND })],
    ];
  },

  sync() {
    const states = [0, 400, 5000].map((delayMs, index) => ({
      id: 'spot',
      generation: 0,
      fields: { name: ['Ōkahu', 'okahu', 'Reef'][index] },
      fieldVersions: { name: { [`replica${index}`]: RANGE.startMs + delayMs } },
    }));
    return states.map((local) => states.map((remote) => mergeRecord(local, remote)));
  },

  links: ({ urls, keys }) =>
    urls.map((url) => verifySpotLink(parseIncomingLink(url).fragment, keys)),
};

/** The engines' trigonometric functions may differ in the last bit. */
function roundNumber(_key: string, value: unknown) {
  return typeof value === 'number' ? Number(value.toFixed(Math.abs(value) < 1e9 ? 6 : 0)) : value;
}

export default function computeAnswers(linkInput) {
  const entries = Object.entries(TOPICS).map(([topic, compute]) => [topic, compute(linkInput)]);
  return JSON.parse(JSON.stringify(Object.fromEntries(entries), roundNumber));
}
