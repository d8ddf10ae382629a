import { formatTime } from '@fishing-chart/core/format/time';
import type { TideTable, TideTurn } from '@fishing-chart/core/tides/TideTable';
import { MINUTE_MS } from '@fishing-chart/core/time/durations';
import type { TimeRange } from '@fishing-chart/core/time/timeRange';
import type { TimeZone } from '@fishing-chart/core/time/zones';
import { LinearGradient, Path, vec } from '@shopify/react-native-skia';
import { scaleLinear } from 'd3-scale';
import { area } from 'd3-shape';
import { CanvasText } from '../../../ui/CanvasText';
import { LANES, type Drawing } from './lanes';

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
const LABEL_ROW_HEIGHT = 17;
const LABEL_GAP = 4;
const MIN_LABEL_SPACING = 30;

/** Omits a label that would overlap the one before, as at a double high water. */
function listLabeledTurns({ timeScale }: Drawing, turns: TideTurn[]): TideTurn[] {
  const lastXByType = { high: -Infinity, low: -Infinity };
  return turns.filter(({ type, timeMs }) => {
    if (timeScale(timeMs) - lastXByType[type] < MIN_LABEL_SPACING) return false;
    lastXByType[type] = timeScale(timeMs);
    return true;
  });
}

export function TideLane({ drawing, table, range, zone }: TideLaneProps) {
  const { timeScale, font, colors } = drawing;
  const { top, bottom } = LANES.tide;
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
      {listLabeledTurns(drawing, table.listTurns(range)).map(({ timeMs, heightM, type }) => (
        <CanvasText
          key={timeMs}
          text={formatTime(timeMs, zone)}
          x={timeScale(timeMs)}
          y={heightScale(heightM) + (type === 'high' ? 0 : LABEL_ROW_HEIGHT) - LABEL_GAP}
          font={font}
          color={type === 'high' ? colors.text : colors.textMuted}
        />
      ))}
    </>
  );
}
