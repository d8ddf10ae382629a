import { getMetersPerPixel } from '@fishing-chart/core/chart/scale';
import { getBoundsCenter, type Bounds } from '@fishing-chart/core/geo/bounds';
import { getDistanceM } from '@fishing-chart/core/geo/greatCircle';
import type { Position } from '@fishing-chart/core/geo/position';
import { action, computedStruct, makeObservable, observable, observableRef, reaction } from 'mobx';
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
import { loadCameraState, persistCameraState, type CameraState } from './cameraState';
import { createBoundsTarget } from './cameraTarget';

/** About two nautical miles across a phone. */
const BOATING_ZOOM = 12.5;
/** Flying to a position from further out than this also zooms in. */
const MIN_BOATING_ZOOM = 9;

/** GPS noise at anchor would otherwise animate the map, and drain the battery, all night. */
const MIN_FOLLOW_OFFSET_PX = 2;
const MIN_PINCH_ZOOM_CHANGE = 0.1;
const MAX_PINCH_OFFSET_PX = 80;
/** More than a boat swings at anchor, and about ten seconds on the plane. */
const OVERVIEW_DISTANCE_M = 100;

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
  /** Set during a gesture that interrupted following. */
  private zoomBeforeGesture: number | null = null;
  /** Where the boat was when the current overview began; null when there is none. */
  private overviewOrigin: Position | null = null;

  private constructor(
    private readonly position: PositionFeed,
    { center, zoom, isCourseUp }: CameraState,
  ) {
    this.isCourseUp = isCourseUp;
    this.move = {
      target: { center, zoom },
      bearingDeg: 0,
      padding: this.padding,
      animation: 'none',
    };
    makeObservable<this, 'hasUserMoved'>(this, {
      hasUserMoved: observable,
      move: observableRef,
      viewport: observableRef,
      isFollowing: observable,
      isCourseUp: observable,
      center: computedStruct,
      flyTo: action,
      fitBounds: action,
      showOverview: action,
      revealPosition: action,
      zoomBy: action,
      followBoat: action,
      toggleCourseUp: action,
      setPadding: action,
      handleGestureStart: action,
      handleViewportChange: action,
    });
  }

  static async open(keyValues: KeyValueStore, position: PositionFeed): Promise<ChartCamera> {
    const camera = new ChartCamera(position, await loadCameraState(keyValues));
    reaction(
      () => position.lastFix,
      (fix, previousFix) => {
        if (fix && camera.isFollowing) camera.followFix(fix, !previousFix);
        else if (fix) camera.endOverviewIfUnderWay(fix);
      },
      { fireImmediately: true },
    );
    persistCameraState(keyValues, () => ({
      center: camera.center,
      zoom: camera.zoom,
      isCourseUp: camera.isCourseUp,
    }));
    return camera;
  }

  /** The position that the camera is at, or is animating towards. */
  get center(): Position {
    const { target } = this.move;
    if ('bounds' in target) return this.viewport?.center ?? getBoundsCenter(target.bounds);
    return this.hasUserMoved && this.viewport ? this.viewport.center : target.center;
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

  /** Fits `bounds`, then follows the boat once it is under way, unless the camera is moved first. */
  showOverview(bounds: Bounds): void {
    this.fitBounds(bounds);
    this.overviewOrigin = this.position.lastFix;
  }

  /** Brings a tapped position clear of the panel. A stray tap under way never stops following. */
  revealPosition({ lat, lon }: Position): void {
    if (this.isFollowing && this.position.lastFix) return;
    this.requestMove({ center: { lat, lon }, zoom: this.zoom }, 'ease');
  }

  zoomBy(zoomDelta: number): void {
    const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, this.zoom + zoomDelta));
    this.requestMove({ center: this.center, zoom }, 'ease');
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
    this.zoomBeforeGesture ??= this.isFollowing ? this.zoom : null;
    this.isFollowing = false;
    this.hasUserMoved = true;
    this.overviewOrigin = null;
  }

  /** A pan stops following. A pinch resumes it, unless it was aimed away from the boat. */
  handleViewportChange(viewport: Viewport): void {
    this.viewport = viewport;
    const { lastFix } = this.position;
    const zoomChange = viewport.zoom - (this.zoomBeforeGesture ?? viewport.zoom);
    this.zoomBeforeGesture = null;
    if (!lastFix || Math.abs(zoomChange) < MIN_PINCH_ZOOM_CHANGE) return;
    if (this.getOffsetPx(lastFix) > MAX_PINCH_OFFSET_PX) return;
    this.isFollowing = true;
    this.centerOnBoat(viewport.zoom, 'ease');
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

  private get followBearingDeg(): number {
    if (!this.isCourseUp) return 0;
    return Math.round(this.position.heading?.trueDeg ?? this.move.bearingDeg);
  }

  private getOffsetPx(position: Position): number {
    return getDistanceM(this.center, position) / getMetersPerPixel(position.lat, this.zoom);
  }

  private followFix(fix: Position, isFirstFix: boolean): void {
    const hasTurned = this.followBearingDeg !== this.move.bearingDeg;
    if (isFirstFix) this.centerOnBoat(this.closeZoom, 'none');
    else if (hasTurned || this.getOffsetPx(fix) >= MIN_FOLLOW_OFFSET_PX) {
      this.centerOnBoat(this.zoom, 'ease');
    }
  }

  private endOverviewIfUnderWay(fix: Position): void {
    if (!this.overviewOrigin || getDistanceM(this.overviewOrigin, fix) < OVERVIEW_DISTANCE_M)
      return;
    this.isFollowing = true;
    this.centerOnBoat(Math.max(this.zoom, BOATING_ZOOM), 'fly');
  }

  private centerOnBoat(zoom: number, animation: CameraMove['animation']): void {
    const { lat, lon } = this.position.lastFix ?? this.center;
    this.requestMove({ center: { lat, lon }, zoom }, animation, this.followBearingDeg);
  }

  private requestMove(
    target: CameraTarget,
    animation: CameraMove['animation'],
    bearingDeg = this.move.bearingDeg,
  ): void {
    this.hasUserMoved = false;
    this.overviewOrigin = null;
    this.move = { target, bearingDeg, padding: this.padding, animation };
  }
}
