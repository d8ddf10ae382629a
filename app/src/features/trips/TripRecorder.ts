import type { Fix } from '@fishing-chart/core/geo/fix';
import { HOUR_MS } from '@fishing-chart/core/time/durations';
import { isFixPlausible, selectTrackPoint } from '@fishing-chart/core/tracks/track';
import { action, makeObservable, observable, observableRef } from 'mobx';
import type { RecordStore } from '../../data/records/RecordStore';
import { SerialQueue } from '../../data/SerialQueue';
import { UserFacingError } from '../../data/UserFacingError';
import type { Device } from '../../device/device';
import type { Unsubscribe } from '../../device/subscription';
import type { BackgroundLocation } from '../position/BackgroundLocation';
import type { PositionFeed } from '../position/PositionFeed';
import { LiveTrack } from './LiveTrack';
import { TrackWriter, type OpenTrack } from './TrackWriter';
import type { TripStore } from './TripStore';

interface RecorderDependencies {
  device: Pick<Device, 'clock' | 'crashReporter'>;
  position: PositionFeed;
  backgroundLocation: Pick<BackgroundLocation, 'acquireHold'>;
  records: RecordStore;
  trips: TripStore;
}

interface Recording {
  writer: TrackWriter;
  track: LiveTrack;
  subscriptions: Unsubscribe[];
}

/** After a longer gap the trip is over, and the next fix is probably from the user's home. */
const MAX_GAP_MS = 6 * HOUR_MS;

/** Records the trip that the user started, whether or not a screen is mounted. */
export class TripRecorder {
  /** True while a restart would lose the latest points. */
  hasWriteFailed = false;

  private recording: Recording | null = null;
  private previousFix: Fix | null = null;
  private readonly queue = new SerialQueue();

  private constructor(private readonly dependencies: RecorderDependencies) {
    makeObservable<this, 'recording' | 'startRecording' | 'stopRecording'>(this, {
      hasWriteFailed: observable,
      recording: observableRef,
      startRecording: action,
      stopRecording: action,
    });
  }

  static async open(dependencies: RecorderDependencies): Promise<TripRecorder> {
    const { records, trips } = dependencies;
    const recorder = new TripRecorder(dependencies);
    const openTrack = await TrackWriter.reopenTrip(records, trips);
    if (openTrack) recorder.startRecording(openTrack);
    trips.collection.watchChanges((changes) => {
      for (const { id, before, after } of changes) {
        if (before && !after) void recorder.reportWrite(recorder.discardTrip(id));
      }
    });
    return recorder;
  }

  /** Null unless a trip is recording. */
  get liveTrack(): LiveTrack | null {
    return this.recording?.track ?? null;
  }

  startTrip(): Promise<void> {
    const { device, position, records, trips } = this.dependencies;
    return this.queue.enqueue(async () => {
      if (this.recording) return;
      if (position.permission !== 'granted') await position.requestPermission();
      if (position.permission !== 'granted') {
        throw new UserFacingError('Recording a trip needs your location.');
      }
      this.startRecording(await TrackWriter.createTrip(records, trips, device.clock.now()));
    });
  }

  /** If the last points cannot be written, it rejects and the trip keeps recording. */
  endTrip(): Promise<void> {
    return this.queue.enqueue(async () => {
      await this.recording?.writer.finishTrack();
      this.stopRecording();
    });
  }

  /** Signing out ends the trip, so that signing in never starts a recording. */
  async close(): Promise<void> {
    await this.reportWrite(this.endTrip());
    this.stopRecording();
  }

  /** The device that deleted the trip may not have seen the chunks that this one recorded last. */
  private async discardTrip(tripId: string): Promise<void> {
    if (this.liveTrack?.tripId === tripId) await this.endTrip();
    await this.dependencies.trips.deleteOrphanedChunks(tripId);
  }

  private startRecording({ writer, trip }: OpenTrack): void {
    const { backgroundLocation, position } = this.dependencies;
    const track = new LiveTrack(trip);
    const subscriptions = [
      backgroundLocation.acquireHold('Recording your trip'),
      position.watchFixes((fix) => this.receiveFix(fix, writer, track)),
    ];
    this.previousFix = position.currentFix;
    this.recording = { writer, track, subscriptions };
  }

  private stopRecording(): void {
    for (const unsubscribe of this.recording?.subscriptions ?? []) unsubscribe();
    this.recording = null;
  }

  private receiveFix(fix: Fix, writer: TrackWriter, track: LiveTrack): void {
    if (fix.timeMs - track.lastTimeMs > MAX_GAP_MS) return void this.reportWrite(this.endTrip());

    const isPlausible = isFixPlausible(fix, this.previousFix);
    this.previousFix = fix;
    const point = isPlausible ? selectTrackPoint(fix, track.lastPoint) : null;
    if (!point) return;
    track.appendPoint(point);
    void this.reportWrite(writer.appendPoint(point));
  }

  private reportWrite(write: Promise<void>): Promise<void> {
    return write.then(
      action(() => {
        this.hasWriteFailed = false;
      }),
      action((error: unknown) => {
        if (!this.hasWriteFailed) this.dependencies.device.crashReporter.reportError(error);
        this.hasWriteFailed = true;
      }),
    );
  }
}
