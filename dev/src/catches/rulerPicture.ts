import { RADIANS_PER_DEGREE } from '@fishing-chart/core/geo/units';
import { CARD_LENGTH_MM } from '@fishing-chart/core/measure/estimateLength';
import type { Point } from '@fishing-chart/core/routing/point';
import { getPlankColor, PICTURE_SIZE_PX, repeatShape, wrapSvg } from './picture';

const { short: WIDTH_PX, long: HEIGHT_PX } = PICTURE_SIZE_PX;
const FOCAL_LENGTH_PX = 1200;
const CAMERA_DISTANCE_MM = 320;
const TILT_RAD = 10 * RADIANS_PER_DEGREE;
const TURN_RAD = 7 * RADIANS_PER_DEGREE;

type RectangleMm = [x: number, y: number, width: number, height: number];

const RULER: RectangleMm = [-50, -150, 34, 300];
const CARD: RectangleMm = [0, -30, 54, CARD_LENGTH_MM];

/** Projects a point on the deck through a tilted pinhole camera. */
function projectPoint(xMm: number, yMm: number): Point {
  const acrossMm = xMm * Math.cos(TURN_RAD) - yMm * Math.sin(TURN_RAD);
  const alongMm = xMm * Math.sin(TURN_RAD) + yMm * Math.cos(TURN_RAD);
  const pxPerMm = FOCAL_LENGTH_PX / (CAMERA_DISTANCE_MM - alongMm * Math.sin(TILT_RAD));
  return {
    x: WIDTH_PX / 2 + acrossMm * pxPerMm,
    y: HEIGHT_PX / 2 + alongMm * Math.cos(TILT_RAD) * pxPerMm,
  };
}

function drawRectangle([x, y, width, height]: RectangleMm, color: string): string {
  const corners = [
    projectPoint(x, y),
    projectPoint(x + width, y),
    projectPoint(x + width, y + height),
    projectPoint(x, y + height),
  ];
  return `<polygon points="${corners.map(({ x, y }) => `${x},${y}`).join(' ')}" fill="${color}"/>`;
}

function listEnds([x, y, width, height]: RectangleMm): Point[] {
  return [y, y + height]
    .map((endMm) => projectPoint(x + width / 2, endMm))
    .map((point) => ({ x: point.x / WIDTH_PX, y: point.y / HEIGHT_PX }));
}

/** The ends of the card and then of the ruler, as fractions of the picture's width and height. */
export const RULER_PICTURE_MARKS = [...listEnds(CARD), ...listEnds(RULER)];

/** A 300 mm ruler and a card, photographed with a 10° tilt. */
export function drawRulerPicture(): string {
  const [rulerX, rulerY] = RULER;
  const [cardX, cardY] = CARD;
  const shapes = [
    drawRectangle([-300, -400, 600, 800], '#3A3028'),
    repeatShape(9, (index) =>
      drawRectangle([index * 60 - 270, -400, 56, 800], getPlankColor(index)),
    ),
    drawRectangle(RULER, '#F4D44D'),
    repeatShape(29, (index) => {
      const tickCm = index + 1;
      return drawRectangle([rulerX, rulerY + tickCm * 10, tickCm % 5 ? 9 : 18, 0.7], '#222222');
    }),
    drawRectangle(CARD, '#1F5FA8'),
    drawRectangle([cardX + 26, cardY + 10, 9, 12], '#E2C372'),
  ];
  return wrapSvg(WIDTH_PX, HEIGHT_PX, shapes.join(''));
}
