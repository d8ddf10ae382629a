import type { Point } from '@fishing-chart/core/routing/point';
import {
  Canvas,
  Circle,
  Group,
  Image,
  Line,
  rect,
  rrect,
  type SkImage,
} from '@shopify/react-native-skia';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../ui/theme';
import { MARK_COLORS } from '../../../ui/dataColors';

interface MarkingCanvasProps {
  image: SkImage;
  width: number;
  height: number;
  /** The reference's two ends, then the nose and the tail. */
  marks: Point[];
  /** The mark under the finger, which is magnified. */
  activeMark?: Point;
}

const HANDLE_RADIUS = 12;
const MAGNIFIER_RADIUS = 52;
const MAGNIFIER_OFFSET = 96;
const MAGNIFICATION = 3;

function Handle({ center, color }: { center: Point; color: string }) {
  return (
    <>
      <Circle
        c={center}
        r={HANDLE_RADIUS}
        style="stroke"
        strokeWidth={5}
        color={MARK_COLORS.outline}
      />
      <Circle c={center} r={HANDLE_RADIUS} style="stroke" strokeWidth={2.5} color={color} />
      <Circle c={center} r={2.5} color={MARK_COLORS.outline} />
      <Circle c={center} r={1.5} color={color} />
    </>
  );
}

function MarkedSegment({ ends: [start, end], color }: { ends: Point[]; color: string }) {
  return (
    <>
      {start && end && (
        <>
          <Line p1={start} p2={end} strokeWidth={4} color={MARK_COLORS.outline} />
          <Line p1={start} p2={end} strokeWidth={2} color={color} />
        </>
      )}
      {start && <Handle center={start} color={color} />}
      {end && <Handle center={end} color={color} />}
    </>
  );
}

/** Above the finger, or beside it where there is no room above. */
function getMagnifierCenter({ x, y }: Point, width: number): Point {
  const margin = MAGNIFIER_RADIUS + spacing.xs;
  if (y - MAGNIFIER_OFFSET < margin) {
    return { x: x + (x < width / 2 ? MAGNIFIER_OFFSET : -MAGNIFIER_OFFSET), y: margin };
  }
  return { x: Math.min(Math.max(x, margin), width - margin), y: y - MAGNIFIER_OFFSET };
}

function Magnifier({ image, width, height, target }: MarkingCanvasProps & { target: Point }) {
  const center = getMagnifierCenter(target, width);
  const diameter = 2 * MAGNIFIER_RADIUS;
  const bounds = rect(center.x - MAGNIFIER_RADIUS, center.y - MAGNIFIER_RADIUS, diameter, diameter);
  return (
    <>
      <Circle c={center} r={MAGNIFIER_RADIUS + 3} color={MARK_COLORS.reference} />
      <Group clip={rrect(bounds, MAGNIFIER_RADIUS, MAGNIFIER_RADIUS)}>
        <Image
          image={image}
          x={center.x - target.x * MAGNIFICATION}
          y={center.y - target.y * MAGNIFICATION}
          width={width * MAGNIFICATION}
          height={height * MAGNIFICATION}
        />
      </Group>
      <Handle center={center} color={MARK_COLORS.reference} />
    </>
  );
}

export function MarkingCanvas(props: MarkingCanvasProps) {
  const { image, width, height, marks, activeMark } = props;
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Image image={image} width={width} height={height} />
      <MarkedSegment ends={marks.slice(0, 2)} color={MARK_COLORS.reference} />
      <MarkedSegment ends={marks.slice(2)} color={MARK_COLORS.fish} />
      {activeMark && <Magnifier {...props} target={activeMark} />}
    </Canvas>
  );
}
