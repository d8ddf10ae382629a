import { formatWeekday } from '@fishing-chart/core/format/time';
import type { TimeRange } from '@fishing-chart/core/time/timeRange';
import { toWallClock, type TimeZone } from '@fishing-chart/core/time/zones';
import { Group, Path, Rect, RoundedRect } from '@shopify/react-native-skia';
import { CanvasText } from '../../../ui/CanvasText';
import { TRACK_BAR } from '../TimeScrubber';
import type { Drawing } from './lanes';
import { createBandsPath } from './paths';

interface BackdropProps {
  drawing: Drawing;
  zone: TimeZone;
  days: TimeRange[];
  daylight: TimeRange[];
  windows: TimeRange[];
}

const DAY_LABEL_BASELINE = 14;
const MIN_DAY_LABEL_WIDTH = 24;
const MIN_DATE_LABEL_WIDTH = 44;

function listNights(daylight: TimeRange[]): TimeRange[] {
  return [...daylight, undefined].map((day, index) => ({
    startMs: daylight[index - 1]?.endMs ?? -Infinity,
    endMs: day?.startMs ?? Infinity,
  }));
}

/** Day names, and the nights and windows behind every lane. */
export function Backdrop({ drawing, zone, days, daylight, windows }: BackdropProps) {
  const { timeScale, lanes, font, colors } = drawing;
  const nights = listNights(daylight);
  const [left = 0, right = 0] = timeScale.range();

  function renderBar({ startMs, endMs }: TimeRange, color: string) {
    const x = timeScale(startMs);
    const bar = { x, y: TRACK_BAR.top, width: timeScale(endMs) - x, height: TRACK_BAR.height };
    return <RoundedRect key={startMs} {...bar} r={bar.height / 2} color={color} />;
  }

  function renderDayLabel({ startMs, endMs }: TimeRange) {
    const width = timeScale(endMs) - timeScale(startMs);
    if (width < MIN_DAY_LABEL_WIDTH) return null;
    const date = width < MIN_DATE_LABEL_WIDTH ? '' : ` ${toWallClock(startMs, zone).getUTCDate()}`;
    return (
      <CanvasText
        key={startMs}
        text={formatWeekday(startMs, zone) + date}
        x={timeScale(startMs) + width / 2}
        y={DAY_LABEL_BASELINE}
        font={font}
        color={colors.text}
      />
    );
  }

  return (
    <>
      <Group>{days.map(renderDayLabel)}</Group>
      <Group>{daylight.map((range) => renderBar(range, colors.divider))}</Group>
      <Group>{windows.map((range) => renderBar(range, colors.window))}</Group>
      {Object.values(lanes).map((lane) => (
        <Group key={lane.top}>
          <Path path={createBandsPath(timeScale, nights, lane)} color={colors.nightShade} />
          <Path path={createBandsPath(timeScale, windows, lane)} color={colors.windowShade} />
          <Rect x={left} y={lane.bottom} width={right - left} height={1} color={colors.divider} />
        </Group>
      ))}
    </>
  );
}
