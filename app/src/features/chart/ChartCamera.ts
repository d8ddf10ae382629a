import { getBoundsCenter, type Bounds } from '@fishing-chart/core/geo/bounds';
import type { Position } from '@fishing-chart/core/geo/position';
import {
  action,
  compareStructural,
  computedStruct,
  makeObservable,
  observable,
  observableRef,
  reaction,
} from 'mobx';
import { z } from 'zod';
import type { KeyValueStore } from '../../data/KeyValueStore';
import {
  MAX_ZOOM,
  MIN_ZOOM,
  type CameraMove,
  type CameraTarget,
  type Padding,
  type Viewport,
} from '../../device/chartView';
import type { PositionFeed } from '../position/PositionFeed';
import { createBoundsTarget } from './cameraTarget';

const STORAGE_KEY = 'chart.camera';
const NEW_ZEALAND_BOUNDS: Bounds = [166, -47.5, 179, -34];
const COUNTRY_ZOOM = 4;
/** About two nautical miles across a phone. */
const BOATING_ZOOM = 12.5;
/** Flying to a position from further out than this also zooms in. */
const MIN_BOATING_ZOOM = 9;

const savedStateSchema = z.object({
  center: z.object({ lat: z.number(), lon: z.number() }),
  zoom: z.number(),
  isCourseUp: z.boolean(),
});
type SavedState = z.infer<typeof savedStateSchema>;

const DEFAULT_STATE: SavedState = {
  center: getBoundsCenter(NEW_ZEALAND_BOUNDS),
  zoom: COUNTRY_ZOOM,
  isCourseUp: false,
};

/** The Chart screen's camera. Any screen can move it, whether or not the chart is mounted. */
export class ChartCamera {
  /** The latest requested move; the map performs each new one. */
  move: CameraMove;
  /** Where the camera last came to rest; null until the map has been shown. */
  viewport: Viewport | null = null;
  isFollowing = true;
  isCourseUp: boolean;

  private padding: Padding = { top: 0, right: 0, bottom: 0, left: 0 };
  /** True when a gesture has superseded `move`. */
  private hasUserMoved = false;

  private constructor(
    private readonly keyValues: KeyValueStore,
    private readonly position: PositionFeed,
    { center, zoom, isCourseUp }: SavedState,
  ) {
    this.isCourseUp = isCourseUp;
    this.move = {
      target: { center, zoom },
      bearingDeg: 0,
      padding: this.padding,
      animation: 'none',
    };
    makeObservable(this, {
      move: observableRef,
      viewport: observableRef,
      isFollowing: observable,
      isCourseUp: observable,
      center: computedStruct,
      flyTo: action,
      fitBounds: action,
      zoomBy: action,
      followBoat: action,
      toggleCourseUp: action,
      setPadding: action,
      handleGestureStart: action,
      handleViewportChange: action,
    });
  }

  static async open(keyValues: KeyValueStore, position: PositionFeed): Promise<ChartCamera> {
    const savedState = await keyValues.get(STORAGE_KEY, savedStateSchema);
    const camera = new ChartCamera(keyValues, position, savedState ?? DEFAULT_STATE);
    reaction(
      () => position.lastFix,
      (_fix, previousFix) => {
        if (!camera.isFollowing) return;
        if (previousFix) camera.centerOnBoat(camera.zoom, 'ease');
        else camera.centerOnBoat(camera.closeZoom, 'none');
      },
      { fireImmediately: true },
    );
    reaction(
      () => camera.savedState,
      // A failed write only changes where the next launch starts.
      (state) => void keyValues.set(STORAGE_KEY, state).catch(() => {}),
      { equals: compareStructural },
    );
    return camera;
  }

  /** The center of the view, or of the pending move while the map has not been shown. */
  get center(): Position {
    if (this.viewport) return this.viewport.center;
    const { target } = this.move;
    return 'center' in target ? target.center : getBoundsCenter(target.bounds);
  }

  /** Without `zoom`, keeps the current zoom unless it is too far out to make out a spot. */
  flyTo({ lat, lon }: Position, zoom = this.closeZoom): void {
    this.isFollowing = false;
    this.requestMove({ center: { lat, lon }, zoom }, 'fly');
  }

  fitBounds(bounds: Bounds): void {
    this.isFollowing = false;
    this.requestMove(createBoundsTarget(bounds), 'fly', 0);
  }

  zoomBy(zoomDelta: number): void {
    const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, this.zoom + zoomDelta));
    if (this.isFollowing && this.position.lastFix) this.centerOnBoat(zoom, 'ease');
    else this.requestMove({ center: this.center, zoom }, 'ease');
  }

  followBoat(): void {
    this.isFollowing = true;
    this.centerOnBoat(this.closeZoom, 'ease');
  }

  toggleCourseUp(): void {
    this.isCourseUp = !this.isCourseUp;
    this.followBoat();
  }

  /** Keeps the camera's target clear of the controls and the panel. */
  setPadding(padding: Padding): void {
    this.padding = padding;
    if (!this.hasUserMoved) this.move = { ...this.move, padding };
  }

  handleGestureStart(): void {
    this.isFollowing = false;
    this.hasUserMoved = true;
  }

  handleViewportChange(viewport: Viewport): void {
    this.viewport = viewport;
  }

  /** Rounded to about a kilometer, so that following the boat does not write on every fix. */
  private get savedState(): SavedState {
    const roundValue = (value: number) => Number(value.toFixed(2));
    const center = { lat: roundValue(this.center.lat), lon: roundValue(this.center.lon) };
    return { center, zoom: roundValue(this.zoom), isCourseUp: this.isCourseUp };
  }

  /** The zoom that the camera is at, or is animating towards. */
  private get zoom(): number {
    const { target } = this.move;
    if (!this.hasUserMoved && 'zoom' in target) return target.zoom;
    return this.viewport?.zoom ?? BOATING_ZOOM;
  }

  private get closeZoom(): number {
    return this.zoom < MIN_BOATING_ZOOM ? BOATING_ZOOM : this.zoom;
  }

  private centerOnBoat(zoom: number, animation: CameraMove['animation']): void {
    const { lastFix, heading } = this.position;
    if (!lastFix) return;
    const bearingDeg = this.isCourseUp ? heading?.trueDeg : 0;
    const center = { lat: lastFix.lat, lon: lastFix.lon };
    this.requestMove({ center, zoom }, animation, bearingDeg);
  }

  private requestMove(
    target: CameraTarget,
    animation: CameraMove['animation'],
    bearingDeg = this.move.bearingDeg,
  ): void {
    this.hasUserMoved = false;
    this.move = { target, bearingDeg, padding: this.padding, animation };
  }
}
