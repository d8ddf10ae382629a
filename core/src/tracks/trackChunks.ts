import type { TrackChunk } from '../api/trip';
import { SECOND_MS } from '../time/durations';
import type { TrackPoint } from './track';

const MICRODEGREES_PER_DEGREE = 1e6;

/** Rounds each point to a second and a microdegree (0.1 m). */
export function encodeTrackPoints(points: readonly TrackPoint[]): TrackChunk['deltas'] {
  let previous = { time: 0, lat: 0, lon: 0 };
  return points.map((point) => {
    const origin = previous;
    const time = Math.round(point.timeMs / SECOND_MS);
    const lat = Math.round(point.lat * MICRODEGREES_PER_DEGREE);
    const lon = Math.round(point.lon * MICRODEGREES_PER_DEGREE);
    previous = { time, lat, lon };
    return [time - origin.time, lat - origin.lat, lon - origin.lon];
  });
}

export function decodeTrackPoints(deltas: TrackChunk['deltas']): TrackPoint[] {
  let [time, lat, lon] = [0, 0, 0];
  return deltas.map((delta) => {
    time += delta[0];
    lat += delta[1];
    lon += delta[2];
    return {
      lat: lat / MICRODEGREES_PER_DEGREE,
      lon: lon / MICRODEGREES_PER_DEGREE,
      timeMs: time * SECOND_MS,
    };
  });
}
