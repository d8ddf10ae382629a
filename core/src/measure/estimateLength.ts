import { MAX_CATCH_LENGTH_CM } from '../api/catch';
import { RADIANS_PER_DEGREE } from '../geo/units';
import { getLength, interpolatePoint, type Point } from '../routing/point';

/** The long edge of a bank card or licence (ISO/IEC 7810 ID-1). */
export const CARD_LENGTH_MM = 85.6;

type Segment = readonly [Point, Point];

/** Coordinates are screen points on the displayed frame, the unit in which fingers err. */
interface Marking {
  frame: { width: number; height: number };
  reference: Segment;
  referenceMm: number;
  fish: Segment;
}

export type LengthEstimate =
  | { status: 'ok'; lengthCm: number; errorCm: number; isReferenceOffCenter: boolean }
  | { status: 'reference_too_small' | 'implausible_length' };

/** The combined error of marking a segment's two ends. */
const MARKING_ERROR_PT = 2.5;
/** Below this, marking alone errs by more than 10 %. */
const MIN_SEGMENT_PT = 25;
const ASSUMED_TILT_RAD = 10 * RADIANS_PER_DEGREE;
/** Focal length over the frame's longer side, for a phone's main camera (26 mm equivalent). */
const RELATIVE_FOCAL_LENGTH = 0.75;
/** Foreshortening, lens distortion, and a nose and tail that lie above the deck. */
const BASE_RELATIVE_ERROR = 0.03;
/** A reference further than this fraction of the fish's length from its middle is off center. */
const MAX_CENTERED_GAP = 1 / 3;

export function isTooSmallToMeasure(segment: Segment): boolean {
  return getLength(...segment) < MIN_SEGMENT_PT;
}

/** A tilt changes the scale across the frame, so its cost grows with the gap between the middles. */
function getTiltError(gapPt: number, frame: Marking['frame']): number {
  const focalLengthPt = RELATIVE_FOCAL_LENGTH * Math.max(frame.width, frame.height);
  return (2 * Math.tan(ASSUMED_TILT_RAD) * gapPt) / focalLengthPt;
}

/** Lengths are whole centimeters, since the method supports no more. */
export function estimateLength(marking: Marking): LengthEstimate {
  if (isTooSmallToMeasure(marking.reference)) return { status: 'reference_too_small' };
  const referencePt = getLength(...marking.reference);
  const fishPt = getLength(...marking.fish);
  const lengthCm = Math.round((marking.referenceMm * fishPt) / referencePt / 10);
  if (isTooSmallToMeasure(marking.fish) || lengthCm < 1 || lengthCm > MAX_CATCH_LENGTH_CM) {
    return { status: 'implausible_length' };
  }

  const gapPt = getLength(
    interpolatePoint(...marking.reference, 0.5),
    interpolatePoint(...marking.fish, 0.5),
  );
  const relativeError = Math.hypot(
    MARKING_ERROR_PT / referencePt,
    MARKING_ERROR_PT / fishPt,
    getTiltError(gapPt, marking.frame),
    BASE_RELATIVE_ERROR,
  );
  return {
    status: 'ok',
    lengthCm,
    errorCm: Math.ceil(lengthCm * relativeError),
    isReferenceOffCenter: gapPt > MAX_CENTERED_GAP * fishPt,
  };
}
