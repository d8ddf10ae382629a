import { getDistanceM } from '@fishing-chart/core/geo/greatCircle';
import { measureTrackM, type TrackPoint } from '@fishing-chart/core/tracks/track';
import { action, makeObservable, observable, observableRef } from 'mobx';
import type { TripWithTrack } from './TripStore';

const MAX_SECTION_POINT_COUNT = 600;

/** The trip that is recording, as the screens show it. */
export class LiveTrack {
  readonly tripId: string;
  readonly startedAtMs: number;
  distanceM: number;
  /**
   * The track, in sections that share their end points. Each is a source on the chart, so a new
   * point redraws only the last.
   */
  sections: readonly (readonly TrackPoint[])[];

  constructor({ id, startedAtMs, track }: TripWithTrack) {
    this.tripId = id;
    this.startedAtMs = startedAtMs;
    this.distanceM = measureTrackM(track);
    this.sections = [track];
    makeObservable(this, { distanceM: observable, sections: observableRef, appendPoint: action });
  }

  get lastPoint(): TrackPoint | undefined {
    return this.sections.at(-1)!.at(-1);
  }

  get lastTimeMs(): number {
    return this.lastPoint?.timeMs ?? this.startedAtMs;
  }

  appendPoint(point: TrackPoint): void {
    const { lastPoint, sections } = this;
    const lastSection = sections.at(-1)!;
    if (lastPoint) this.distanceM += getDistanceM(lastPoint, point);
    this.sections =
      lastPoint && lastSection.length >= MAX_SECTION_POINT_COUNT
        ? [...sections, [lastPoint, point]]
        : [...sections.slice(0, -1), [...lastSection, point]];
  }
}
