import type { Weather } from '@fishing-chart/core/api/forecast';
import type { WeatherHour } from '@fishing-chart/core/forecast/fishingWindows';
import { HOUR_MS } from '@fishing-chart/core/time/durations';
import { DashPathEffect, Group, Line, LinearGradient, Path, vec } from '@shopify/react-native-skia';
import { scaleLinear, scaleSqrt, type ScaleLinear } from 'd3-scale';
import { area, curveBasis } from 'd3-shape';
import { CanvasText } from '../../../ui/CanvasText';
import type { ColorScale } from '../../../ui/dataColors';
import type { Drawing, Lane } from './lanes';
import { createArrowPath, createBandsPath } from './paths';
import { TimeLabel } from './TimeLabel';

interface LaneProps {
  drawing: Drawing;
  hours: WeatherHour[];
}

interface LimitedLaneProps extends LaneProps {
  limit: number;
  formatPeak: (value: number) => string;
}

interface GraphProps extends LimitedLaneProps {
  field: keyof Weather;
  /** Drawn faintly behind `field`. */
  peakField?: keyof Weather;
  lane: Lane;
  colorScale: ColorScale;
}

const ARROW_ROW_HEIGHT = 20;
/** The axis reaches at least this multiple of the limit, so that a calm week looks calm. */
const MIN_AXIS_FACTOR = 1.6;
const MIN_RAIN_AXIS_MM = 4;
const LABEL_GAP = 4;

/** Leaves a gap at each missing value. */
function createArea(
  { timeScale }: Drawing,
  valueScale: ScaleLinear<number, number>,
  field: keyof Weather,
) {
  return area<WeatherHour>()
    .defined((hour) => hour[field] !== null)
    .x((hour) => timeScale(hour.timeMs))
    .y0(valueScale(0))
    .y1((hour) => valueScale(hour[field] ?? 0))
    .curve(curveBasis);
}

/** An area colored by its height, with the user's limit and the highest value marked. */
function Graph({
  drawing,
  hours,
  limit,
  formatPeak,
  field,
  peakField = field,
  lane,
  colorScale,
}: GraphProps) {
  const { timeScale, font, colors } = drawing;
  const [peakHour] = [...hours].sort(
    (first, second) => (second[peakField] ?? -1) - (first[peakField] ?? -1),
  );
  const peak = peakHour?.[peakField] ?? null;
  if (!peakHour || peak === null) return null;

  const axisTop = lane.top + font.getSize() + LABEL_GAP;
  const valueScale = scaleLinear(
    [0, Math.max(peak, limit * MIN_AXIS_FACTOR)],
    [lane.bottom - ARROW_ROW_HEIGHT, axisTop],
  );
  const fieldArea = createArea(drawing, valueScale, field);
  const [left = 0, right = 0] = timeScale.range();
  const maxStop = Math.max(...colorScale.map((stop) => stop.value));
  return (
    <>
      <Group>
        <LinearGradient
          start={vec(0, valueScale(0))}
          end={vec(0, valueScale(maxStop))}
          colors={colorScale.map((stop) => stop.color)}
          positions={colorScale.map((stop) => stop.value / maxStop)}
        />
        <Path path={createArea(drawing, valueScale, peakField)(hours) ?? ''} opacity={0.35} />
        <Path path={fieldArea(hours) ?? ''} />
      </Group>
      <Path
        path={fieldArea.lineY1()(hours) ?? ''}
        style="stroke"
        strokeWidth={1.25}
        color={colors.text}
        opacity={0.75}
      />
      <Line
        p1={vec(left, valueScale(limit))}
        p2={vec(right, valueScale(limit))}
        strokeWidth={1}
        color={colors.textMuted}
      >
        <DashPathEffect intervals={[3, 3]} />
      </Line>
      <TimeLabel
        drawing={drawing}
        text={formatPeak(peak)}
        timeMs={peakHour.timeMs}
        y={valueScale(peak) - LABEL_GAP}
      />
    </>
  );
}

/** The middle hour of each whole span of `intervalHours`. */
function sampleHours(hours: WeatherHour[], intervalHours: number): WeatherHour[] {
  return hours.filter((_, index) => index % intervalHours === intervalHours / 2);
}

export function WindLane(props: LimitedLaneProps) {
  const { timeScale, lanes, colors } = props.drawing;
  const arrowY = lanes.wind.bottom - ARROW_ROW_HEIGHT / 2;
  const arrows = sampleHours(props.hours, 6).map(({ timeMs, windDirDeg }) =>
    windDirDeg === null ? '' : createArrowPath(timeScale(timeMs), arrowY, windDirDeg),
  );
  return (
    <>
      <Graph
        {...props}
        field="windKn"
        peakField="gustKn"
        lane={lanes.wind}
        colorScale={colors.windScale}
      />
      <Path path={arrows.join('')} color={colors.text} />
    </>
  );
}

export function SwellLane(props: LimitedLaneProps) {
  const { timeScale, lanes, font, colors } = props.drawing;
  const arrowY = lanes.swell.bottom - ARROW_ROW_HEIGHT / 2;
  return (
    <>
      <Graph {...props} field="swellM" lane={lanes.swell} colorScale={colors.swellScale} />
      {sampleHours(props.hours, 20).map(({ timeMs, swellDirDeg, swellPeriodS }) => {
        if (swellDirDeg === null || swellPeriodS === null) return null;
        const x = timeScale(timeMs);
        return (
          <Group key={timeMs}>
            <Path
              path={createArrowPath(x - ARROW_ROW_HEIGHT / 2, arrowY, swellDirDeg)}
              color={colors.text}
            />
            <CanvasText
              text={`${swellPeriodS} s`}
              align="left"
              x={x}
              y={arrowY + LABEL_GAP}
              font={font}
              color={colors.textMuted}
            />
          </Group>
        );
      })}
    </>
  );
}

export function RainLane({ drawing: { timeScale, lanes, colors }, hours }: LaneProps) {
  const { top, bottom } = lanes.rain;
  const axisMm = Math.max(MIN_RAIN_AXIS_MM, ...hours.map((hour) => hour.rainMm ?? 0));
  // A dry hour is a thin line, which tells it from a missing one.
  const rainScale = scaleSqrt([0, axisMm], [bottom - 1, top]);
  const bars = hours.map(({ timeMs, rainMm }) => {
    if (rainMm === null) return '';
    const range = { startMs: timeMs - 0.8 * HOUR_MS, endMs: timeMs };
    return createBandsPath(timeScale, [range], { top: rainScale(rainMm), bottom });
  });
  return <Path path={bars.join('')} color={colors.rain} />;
}
