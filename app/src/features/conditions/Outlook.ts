import { listBitePeriods, type BitePeriod } from '@fishing-chart/core/bite/bitePeriods';
import { listDaylight } from '@fishing-chart/core/bite/sky';
import {
  findFishingWindows,
  type FishingWindow,
  type WeatherHour,
  type WeatherLimits,
} from '@fishing-chart/core/forecast/fishingWindows';
import type { Position } from '@fishing-chart/core/geo/position';
import type { TimeRange } from '@fishing-chart/core/time/timeRange';
import { getDayStartMs, getTimeZone, type TimeZone } from '@fishing-chart/core/time/zones';
import { computed, computedStruct, makeObservable } from 'mobx';
import type { Conditions } from './openConditions';
import { findPlaceForecast, listWeatherHours, type PlaceForecast } from './placeForecast';
import type { PlaceTides } from './TideStore';

/** Five days at one place. Only `selectedDay` depends on the slider, so a step recomputes little. */
export class Outlook {
  readonly zone: TimeZone;

  constructor(
    private readonly conditions: Conditions,
    private readonly limits: WeatherLimits,
    readonly position: Position,
  ) {
    this.zone = getTimeZone(position);
    makeObservable(this, {
      forecast: computed,
      hours: computed,
      tides: computed,
      days: computedStruct,
      selectedDay: computedStruct,
      daylight: computed,
      bitePeriods: computed,
      windows: computedStruct,
    });
  }

  get forecast(): PlaceForecast | null {
    return findPlaceForecast(this.conditions, this.position);
  }

  get hours(): WeatherHour[] {
    return listWeatherHours(this.forecast, this.conditions.time.range);
  }

  get tides(): PlaceTides | null {
    return this.conditions.tides.findTides(this.position);
  }

  /** The whole local days that the timeline touches. */
  get days(): TimeRange[] {
    const { startMs, endMs } = this.conditions.time.range;
    const days: TimeRange[] = [];
    for (let day = this.getDay(startMs); day.startMs <= endMs; day = this.getDay(day.endMs)) {
      days.push(day);
    }
    return days;
  }

  get selectedDay(): TimeRange {
    return this.getDay(this.conditions.time.timeMs);
  }

  get daylight(): TimeRange[] {
    return listDaylight(this.position, this.getWholeDaysRange());
  }

  get bitePeriods(): BitePeriod[] {
    return listBitePeriods(this.position, this.getWholeDaysRange());
  }

  get windows(): FishingWindow[] {
    const { nowMs } = this.conditions.time;
    const bitePeriods = this.bitePeriods.filter(({ endMs }) => endMs > nowMs);
    return findFishingWindows(
      { hours: this.hours, daylight: this.daylight, bitePeriods },
      this.limits,
    );
  }

  private getDay(timeMs: number): TimeRange {
    return {
      startMs: getDayStartMs(timeMs, this.zone),
      endMs: getDayStartMs(timeMs, this.zone, 1),
    };
  }

  private getWholeDaysRange(): TimeRange {
    return this.days.reduce((range, day) => ({ startMs: range.startMs, endMs: day.endMs }));
  }
}
