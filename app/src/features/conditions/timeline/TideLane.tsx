import { formatTime } from '@fishing-chart/core/format/time';
import type { TideTable } from '@fishing-chart/core/tides/TideTable';
import { MINUTE_MS } from '@fishing-chart/core/time/durations';
import type { TimeRange } from '@fishing-chart/core/time/timeRange';
import type { TimeZone } from '@fishing-chart/core/time/zones';
import { Circle, Group, LinearGradient, Path, vec } from '@shopify/react-native-skia';
import { scaleLinear } from 'd3-scale';
import { area } from 'd3-shape';
import { listLabeledTurns } from './labeledTurns';
import type { Drawing } from './lanes';
import { TimeLabel } from './TimeLabel';

interface TideLaneProps {
  drawing: Drawing;
  table: TideTable;
  range: TimeRange;
  zone: TimeZone;
}

interface TideSample {
  timeMs: number;
  heightM: number | undefined;
}

const SAMPLE_INTERVAL_MS = 20 * MINUTE_MS;
const LABEL_ROW_HEIGHT = 18;
const LABEL_BASELINE_OFFSETS = { high: -6, low: 15 };
const TURN_DOT_RADIUS = 2.75;

export function TideLane({ drawing, table, range, zone }: TideLaneProps) {
  const { timeScale, colors } = drawing;
  const { top, bottom } = drawing.lanes.tide;
  const samples: TideSample[] = [];
  for (let timeMs = range.startMs; timeMs <= range.endMs; timeMs += SAMPLE_INTERVAL_MS) {
    samples.push({ timeMs, heightM: table.getState(timeMs)?.heightM });
  }
  const heightsM = samples.flatMap((sample) => sample.heightM ?? []);
  const heightScale = scaleLinear(
    [Math.min(...heightsM), Math.max(...heightsM)],
    [bottom - LABEL_ROW_HEIGHT, top + LABEL_ROW_HEIGHT],
  );
  const tideArea = area<TideSample>()
    .defined((sample) => sample.heightM !== undefined)
    .x((sample) => timeScale(sample.timeMs))
    .y0(bottom)
    .y1((sample) => heightScale(sample.heightM ?? 0));

  return (
    <>
      <Path path={tideArea(samples) ?? ''} opacity={0.45}>
        <LinearGradient
          start={vec(0, top)}
          end={vec(0, bottom)}
          colors={[colors.tide, `${colors.tide}00`]}
        />
      </Path>
      <Path
        path={tideArea.lineY1()(samples) ?? ''}
        style="stroke"
        strokeWidth={1.75}
        color={colors.tide}
      />
      {listLabeledTurns(table.listTurns(range), zone).map(({ timeMs, heightM, type }) => (
        <Group key={timeMs}>
          <Circle
            cx={timeScale(timeMs)}
            cy={heightScale(heightM)}
            r={TURN_DOT_RADIUS}
            color={colors.tide}
          />
          <TimeLabel
            drawing={drawing}
            text={formatTime(timeMs, zone)}
            timeMs={timeMs}
            y={heightScale(heightM) + LABEL_BASELINE_OFFSETS[type]}
          />
        </Group>
      ))}
    </>
  );
}
