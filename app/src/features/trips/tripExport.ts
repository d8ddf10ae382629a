import { writeTracksGpx } from '@fishing-chart/core/marks/write/gpx';
import { toWallClock } from '@fishing-chart/core/time/zones';
import { splitIntoSegments } from '@fishing-chart/core/tracks/track';
import type { ArchiveSource } from '../export/archive';
import type { TripStore, TripWithTrack } from './TripStore';
import { getTripZone } from './tripText';

export function writeTripGpx({ name, track }: TripWithTrack): string {
  return writeTracksGpx([{ name, segments: splitIntoSegments(track) }]);
}

/** One file for each trip, so that years of tracks are never in memory together. */
export function createTripArchiveSource(trips: TripStore): ArchiveSource {
  return async (addFile) => {
    const oldestFirst = (await trips.listTrips()).reverse();
    for (const [index, trip] of oldestFirst.entries()) {
      const date = toWallClock(trip.startedAtMs, getTripZone(trip)).toISOString().slice(0, 10);
      const track = await trips.readTrack(trip.id);
      await addFile(`trips/${date}-trip-${index + 1}.gpx`, writeTripGpx({ ...trip, track }));
    }
  };
}
