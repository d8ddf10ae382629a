import { MAX_CHUNK_POINT_COUNT, type TrackChunk, type Trip } from '@fishing-chart/core/api/trip';
import { getBearingDeg, getDestination, getDistanceM } from '@fishing-chart/core/geo/greatCircle';
import type { Position } from '@fishing-chart/core/geo/position';
import { KNOTS_PER_MPS } from '@fishing-chart/core/geo/units';
import { HOUR_MS, SECOND_MS } from '@fishing-chart/core/time/durations';
import { getDayStartMs } from '@fishing-chart/core/time/zones';
import { measureTrackM, type TrackPoint } from '@fishing-chart/core/tracks/track';
import { encodeTrackPoints } from '@fishing-chart/core/tracks/trackChunks';
import { range } from 'd3-array';

interface Leg {
  to: Position;
  speedKn: number;
}

const LAUNCH_HOUR = 5.75;
const POINT_INTERVAL_S = 20;
const CRUISING_SPEED_KN = 14;
const DRIFT_SPEED_KN = 0.24;
const DRIFT_LENGTH_M = 450;
const MAX_COURSE_ERROR_DEG = 12;
const RAMP_POSITION = { lat: -36.7832, lon: 174.7785 };

/** Three parallel drifts over `mark`, motoring back up between them. */
function createDriftLegs(mark: Position, driftDeg: number): Leg[] {
  return [-90, 0, 90].flatMap((offsetM) => {
    const center = getDestination(mark, driftDeg + 90, offsetM);
    return [
      {
        to: getDestination(center, driftDeg + 180, DRIFT_LENGTH_M / 2),
        speedKn: CRUISING_SPEED_KN,
      },
      { to: getDestination(center, driftDeg, DRIFT_LENGTH_M / 2), speedKn: DRIFT_SPEED_KN },
    ];
  });
}

function createTrack(startedAtMs: number, legs: Leg[]): TrackPoint[] {
  let point = { ...RAMP_POSITION, timeMs: startedAtMs };
  const track = [point];
  for (const { to, speedKn } of [...legs, { to: RAMP_POSITION, speedKn: CRUISING_SPEED_KN }]) {
    const stepM = (speedKn / KNOTS_PER_MPS) * POINT_INTERVAL_S;
    while (getDistanceM(point, to) > stepM) {
      const courseDeg =
        getBearingDeg(point, to) + MAX_COURSE_ERROR_DEG * Math.sin(track.length / 5);
      const timeMs = point.timeMs + POINT_INTERVAL_S * SECOND_MS;
      point = { ...getDestination(point, courseDeg, stepM), timeMs };
      track.push(point);
    }
  }
  return track;
}

function createSampleId(tripIndex: number, recordIndex: number): string {
  return `7419000${tripIndex}-0000-4000-8000-${String(recordIndex).padStart(12, '0')}`;
}

const CHANNEL_DRIFTS = createDriftLegs({ lat: -36.788, lon: 174.806 }, 340);
const LIGHTHOUSE_DRIFTS = createDriftLegs({ lat: -36.773, lon: 174.819 }, 40);
const OUTER_BANK_DRIFTS = createDriftLegs({ lat: -36.749, lon: 174.839 }, 150);

const SAMPLE_ROWS: [name: string, daysAgo: number, legs: Leg[]][] = [
  ['Channel and lighthouse', 2, [...CHANNEL_DRIFTS, ...LIGHTHOUSE_DRIFTS]],
  ['Outer bank at dawn', 9, [...OUTER_BANK_DRIFTS, ...CHANNEL_DRIFTS]],
  ['Soft baits in the channel', 16, [...CHANNEL_DRIFTS, ...CHANNEL_DRIFTS]],
  ['Lighthouse, then out wide', 30, [...LIGHTHOUSE_DRIFTS, ...OUTER_BANK_DRIFTS]],
  ['First of the season', 44, [...LIGHTHOUSE_DRIFTS, ...CHANNEL_DRIFTS]],
];

/** Sample Skipper's trips from the Takapuna ramp, on the mornings of the sample catches. */
export function createSampleTrips(nowMs: number) {
  const trips: Trip[] = [];
  const chunks: (TrackChunk & { id: string })[] = [];
  for (const [tripIndex, [name, daysAgo, legs]] of SAMPLE_ROWS.entries()) {
    const tripId = createSampleId(tripIndex, 0);
    const startedAtMs = getDayStartMs(nowMs, 'Pacific/Auckland', -daysAgo) + LAUNCH_HOUR * HOUR_MS;
    const track = createTrack(startedAtMs, legs);
    trips.push({
      id: tripId,
      name,
      startedAtMs,
      endedAtMs: track.at(-1)!.timeMs,
      distanceM: measureTrackM(track),
      startPosition: RAMP_POSITION,
    });
    for (const [index, offset] of range(0, track.length, MAX_CHUNK_POINT_COUNT).entries()) {
      const deltas = encodeTrackPoints(track.slice(offset, offset + MAX_CHUNK_POINT_COUNT));
      chunks.push({ id: createSampleId(tripIndex, index + 1), tripId, index, deltas });
    }
  }
  return { trips, chunks };
}
