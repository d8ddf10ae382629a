import type { Weather } from '@fishing-chart/core/api/forecast';
import type { Preferences } from '@fishing-chart/core/api/preferences';
import { MAX_BITE_RATING, type BitePeriod } from '@fishing-chart/core/bite/bitePeriods';
import { isLongerSwell } from '@fishing-chart/core/forecast/ForecastGrid';
import {
  convertDepth,
  formatCompassPoint,
  formatSpeed,
} from '@fishing-chart/core/format/quantities';
import { formatTime, formatWeekday } from '@fishing-chart/core/format/time';
import type { TideState } from '@fishing-chart/core/tides/TideTable';
import type { TimeRange } from '@fishing-chart/core/time/timeRange';
import type { TimeZone } from '@fishing-chart/core/time/zones';
import type { Outlook } from './Outlook';

export type Units = Pick<Preferences, 'depthUnit' | 'speedUnit'>;

/** A main figure and the smaller text that follows it. */
interface Description {
  figure: string;
  detail: string;
}

export const CONDITION_LABELS = {
  wind: 'Wind',
  swell: 'Swell',
  rain: 'Rain',
  tide: 'Tide',
  bite: 'Bite',
};
export type ConditionName = keyof typeof CONDITION_LABELS;

export const BITE_KIND_LABELS = { major: 'Major', minor: 'Minor' };

const MISSING: Description = { figure: 'No data', detail: '' };

/** Always one decimal, so that a readout keeps its width. */
export function formatHeight(heightM: number, { depthUnit }: Units): string {
  return `${(Math.round(convertDepth(heightM, depthUnit) * 10) / 10).toFixed(1)} ${depthUnit}`;
}

export function formatWindSpeed(speedKn: number, { speedUnit }: Units): string {
  return formatSpeed(speedKn, speedUnit, 0).text;
}

/** `Sat 14:00` */
export function formatDayTime(timeMs: number, zone: TimeZone): string {
  return `${formatWeekday(timeMs, zone)} ${formatTime(timeMs, zone)}`;
}

export function formatTimeRange({ startMs, endMs }: TimeRange, zone: TimeZone): string {
  return `${formatTime(startMs, zone)}–${formatTime(endMs, zone)}`;
}

function describeWind(weather: Weather | null | undefined, units: Units): Description {
  if (!weather || weather.windKn === null) return MISSING;
  const { windKn, windDirDeg, gustKn } = weather;
  const direction = windDirDeg === null ? '' : ` ${formatCompassPoint(windDirDeg)}`;
  return {
    figure: formatWindSpeed(windKn, units) + direction,
    detail: gustKn === null ? '' : `gusts ${formatWindSpeed(gustKn, units)}`,
  };
}

function formatWaveTrain(periodS: number | null, directionDeg: number | null): string {
  return periodS === null || directionDeg === null
    ? ''
    : `${formatCompassPoint(directionDeg)} ${periodS} s`;
}

function describeSwell(weather: Weather | null | undefined, units: Units): Description {
  if (!weather || weather.swellM === null) return MISSING;
  const { primarySwellM, primarySwellPeriodS, swellPeriodS } = weather;
  const details = [formatWaveTrain(swellPeriodS, weather.swellDirDeg)];
  if (primarySwellM !== null && isLongerSwell(primarySwellPeriodS, swellPeriodS)) {
    const train = formatWaveTrain(primarySwellPeriodS, weather.primarySwellDirDeg);
    details.push(`with ${formatHeight(primarySwellM, units)} ${train}`);
  }
  return { figure: formatHeight(weather.swellM, units), detail: details.join(', ') };
}

function describeRain(weather: Weather | null | undefined): Description {
  if (!weather || weather.rainMm === null) return MISSING;
  return { figure: weather.rainMm === 0 ? 'Dry' : `${weather.rainMm} mm/h`, detail: '' };
}

function describeTide(
  state: TideState | null | undefined,
  units: Units,
  zone: TimeZone,
): Description {
  if (!state) return MISSING;
  const { type, timeMs, heightM } = state.nextTurn;
  return {
    figure: `${formatHeight(state.heightM, units)} ${type === 'high' ? 'rising' : 'falling'}`,
    detail: `${type} ${formatHeight(heightM, units)} at ${formatTime(timeMs, zone)}`,
  };
}

/** Describes the period that contains `timeMs`, or else the next one. */
function describeBite(periods: BitePeriod[], timeMs: number, zone: TimeZone): Description {
  const period = periods.find(({ endMs }) => endMs > timeMs);
  if (!period) return { figure: 'Quiet', detail: '' };
  const rating = `${period.rating} of ${MAX_BITE_RATING}`;
  if (period.startMs > timeMs) {
    return {
      figure: `Next ${formatTime(period.startMs, zone)}`,
      detail: `${period.kind}, ${rating}`,
    };
  }
  return {
    figure: BITE_KIND_LABELS[period.kind],
    detail: `${rating}, until ${formatTime(period.endMs, zone)}`,
  };
}

export function describeCondition(
  name: ConditionName,
  outlook: Outlook,
  timeMs: number,
  units: Units,
): Description {
  switch (name) {
    case 'wind':
      return describeWind(outlook.forecast?.getWeather(timeMs), units);
    case 'swell':
      return describeSwell(outlook.forecast?.getWeather(timeMs), units);
    case 'rain':
      return describeRain(outlook.forecast?.getWeather(timeMs));
    case 'tide':
      return describeTide(outlook.tides?.table.getState(timeMs), units, outlook.zone);
    case 'bite':
      return describeBite(outlook.bitePeriods, timeMs, outlook.zone);
  }
}
