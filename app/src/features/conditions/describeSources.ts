import { FORECAST_BOUNDS } from '@fishing-chart/core/forecast/cells';
import { formatCompassPoint, formatDistance } from '@fishing-chart/core/format/quantities';
import { formatDate, formatTime } from '@fishing-chart/core/format/time';
import { containsPosition } from '@fishing-chart/core/geo/bounds';
import { getBearingDeg, getDistanceM } from '@fishing-chart/core/geo/greatCircle';
import type { Position } from '@fishing-chart/core/geo/position';
import type { TideStation } from '@fishing-chart/core/tides/tideStation';
import { HOUR_MS, MINUTE_MS } from '@fishing-chart/core/time/durations';
import type { TimeZone } from '@fishing-chart/core/time/zones';
import type { CachedArea } from './CachedArea';
import { formatDayTime } from './describeConditions';
import type { Conditions } from './openConditions';
import type { Outlook } from './Outlook';

/** `4.20 nm NE` */
function formatOffset(from: Position, to: Position): string {
  return `${formatDistance(getDistanceM(from, to)).text} ${formatCompassPoint(getBearingDeg(from, to))}`;
}

export function describeStation(station: TideStation, from: Position): string {
  const { correction } = station;
  const offset = formatOffset(from, station);
  if (!correction) return `${offset} · daily table`;
  const method = correction.isApproximate ? 'approximate, from' : 'worked out from';
  return `${offset} · ${method} ${correction.standardPortName}`;
}

/** Names the station, and says so if its tables end before `untilMs`. */
export function describeTideSource({ position, tides, zone }: Outlook, untilMs: number): string {
  if (!tides) {
    return containsPosition(FORECAST_BOUNDS, position)
      ? 'Tide tables come with any chart download.'
      : 'There is no tide station here.';
  }
  const { station, table } = tides;
  const endMs = table.turns[table.turns.length - 1]?.timeMs ?? 0;
  if (endMs >= untilMs) return `Tide at ${station.name}.`;
  return `The tide tables for ${station.name} end on ${formatDate(endMs, zone)} at ${formatTime(endMs, zone)}. Update your charts for newer ones.`;
}

/** Where the tide and the swell are taken from. */
export function describeSources(outlook: Outlook, untilMs: number): string {
  const openWaterPosition = outlook.forecast?.openWaterPosition;
  const sentences = [
    describeTideSource(outlook, untilMs),
    openWaterPosition &&
      `Swell is for open water ${formatOffset(outlook.position, openWaterPosition)}.`,
    outlook.zone === 'Pacific/Chatham' && 'Chatham Islands time.',
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Stays in hours beyond two days, because a forecast's worth falls by the hour. */
function formatForecastAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  return `${Math.floor(ageMs / HOUR_MS)} h ago`;
}

/** `Updated 2 h ago · NOAA GFS run Fri 13:00` */
function describeFreshness(
  { fetchedAtMs, header }: CachedArea,
  nowMs: number,
  zone: TimeZone,
): string {
  const run = `${header.model} run ${formatDayTime(header.runMs, zone)}`;
  return `Updated ${formatForecastAge(nowMs - fetchedAtMs)} · ${run}`;
}

/** The forecast's age and run time, or why there is none. */
export function describeForecastStatus({ forecasts, time }: Conditions, outlook: Outlook) {
  const area = outlook.forecast?.area;
  if (area) {
    const isStale = area.isStale(time.nowMs);
    const freshness = describeFreshness(area, time.nowMs, outlook.zone);
    return { text: isStale ? `${freshness} · may be out of date` : freshness, isWarning: isStale };
  }
  if (!containsPosition(FORECAST_BOUNDS, outlook.position)) {
    return { text: 'The forecast covers New Zealand’s waters only.', isWarning: true };
  }
  const { failureMessage } = forecasts;
  return { text: failureMessage ?? 'Getting the forecast…', isWarning: failureMessage !== null };
}
