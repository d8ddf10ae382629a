import {
  CARD_LENGTH_MM,
  estimateLength,
  isTooSmallToMeasure,
  type LengthEstimate,
} from '@fishing-chart/core/measure/estimateLength';
import { getLength, type Point } from '@fishing-chart/core/routing/point';
import { makeAutoObservable } from 'mobx';

interface Size {
  width: number;
  height: number;
}

/** Small while marks are being placed, so that a short reference's second end can be tapped. */
const PLACING_GRAB_RADIUS = 12;
const ADJUSTING_GRAB_RADIUS = 40;

function clampFraction(fraction: number): number {
  return Math.min(Math.max(fraction, 0), 1);
}

/** The four marks on a frozen frame: the reference's two ends, then the nose and the tail. */
export class MarkingStore {
  referenceMm = CARD_LENGTH_MM;
  /** The displayed size of the image. */
  frame: Size = { width: 0, height: 0 };

  /** Fractions of the frame, so that marks survive a change of layout. */
  private relativeMarks: Point[] = [];
  private drag: { index: number; origin: Point } | null = null;

  constructor(private readonly imageSize: Size) {
    makeAutoObservable(this);
  }

  get marks(): Point[] {
    const { width, height } = this.frame;
    return this.relativeMarks.map(({ x, y }) => ({ x: x * width, y: y * height }));
  }

  get activeMark(): Point | undefined {
    return this.drag ? this.marks[this.drag.index] : undefined;
  }

  /** Null while more marks are needed. */
  get estimate(): LengthEstimate | null {
    const [start, end, nose, tail] = this.marks;
    if (!start || !end) return null;
    if (isTooSmallToMeasure([start, end])) return { status: 'reference_too_small' };
    if (!nose || !tail) return null;
    const { frame, referenceMm } = this;
    return estimateLength({ frame, referenceMm, reference: [start, end], fish: [nose, tail] });
  }

  fitFrame(available: Size): void {
    const { width, height } = this.imageSize;
    const scale = Math.min(available.width / width, available.height / height);
    this.frame = { width: width * scale, height: height * scale };
  }

  setReferenceMm(referenceMm: number): void {
    this.referenceMm = referenceMm;
  }

  /** Picks up the nearest mark in reach, or else places the next one. */
  startDrag(point: Point): void {
    const isPlacing = this.estimate === null;
    const distances = this.marks.map((mark) => getLength(mark, point));
    const minDistance = Math.min(...distances);
    if (minDistance <= (isPlacing ? PLACING_GRAB_RADIUS : ADJUSTING_GRAB_RADIUS)) {
      const index = distances.indexOf(minDistance);
      this.drag = { index, origin: this.marks[index]! };
    } else if (isPlacing) {
      this.drag = { index: this.marks.length, origin: point };
      this.moveDrag(0, 0);
    }
  }

  /** The offsets are from where the drag started. */
  moveDrag(offsetX: number, offsetY: number): void {
    if (!this.drag) return;
    const { index, origin } = this.drag;
    this.relativeMarks[index] = {
      x: clampFraction((origin.x + offsetX) / this.frame.width),
      y: clampFraction((origin.y + offsetY) / this.frame.height),
    };
  }

  endDrag(): void {
    this.drag = null;
  }
}
