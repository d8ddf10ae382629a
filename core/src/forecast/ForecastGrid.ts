import type { Weather } from '../api/forecast';
import { normalizeBearingDeg } from '../geo/greatCircle';
import { HOUR_MS } from '../time/durations';
import { containsCell, countCells, getCellIndex, type CellRange, type ForecastCell } from './cells';

export interface ForecastHeader {
  /** Shown to the user, such as `NOAA GFS`. */
  model: string;
  /** The time of the first hour. */
  runMs: number;
  hourCount: number;
  range: CellRange;
}

/** Converts between a value and its one-byte code. */
interface Quantizer {
  encode(value: number): number;
  decode(code: number): number;
}

const MISSING_CODE = 255;
const DIRECTION_STEP_DEG = 10;

const WHOLE_UNITS: Quantizer = { encode: Math.round, decode: (code) => code };
const TENTHS: Quantizer = {
  encode: (value) => Math.round(value * 10),
  decode: (code) => code / 10,
};
const DIRECTION: Quantizer = {
  encode: (deg) =>
    Math.floor(normalizeBearingDeg(deg + DIRECTION_STEP_DEG / 2) / DIRECTION_STEP_DEG),
  decode: (code) => code * DIRECTION_STEP_DEG,
};
/** Tenths up to 10 mm, then whole millimeters. */
const RAINFALL: Quantizer = {
  encode: (mm) => Math.round(mm <= 10 ? mm * 10 : mm + 90),
  decode: (code) => (code <= 100 ? code / 10 : code - 90),
};

const QUANTIZERS: Record<keyof Weather, Quantizer> = {
  windKn: WHOLE_UNITS,
  windDirDeg: DIRECTION,
  gustKn: WHOLE_UNITS,
  swellM: TENTHS,
  swellPeriodS: WHOLE_UNITS,
  swellDirDeg: DIRECTION,
  primarySwellM: TENTHS,
  primarySwellPeriodS: WHOLE_UNITS,
  primarySwellDirDeg: DIRECTION,
  rainMm: RAINFALL,
};

export const WEATHER_FIELDS = Object.keys(QUANTIZERS) as (keyof Weather)[];

/** A long swell under a short wind sea is what breaks on a bar. No other primary swell is shown. */
export function isLongerSwell(primaryPeriodS: number | null, seaPeriodS: number | null): boolean {
  return (primaryPeriodS ?? 0) > (seaPeriodS ?? 0) + 1;
}

function decodeValue(field: keyof Weather, code: number): number | null {
  return code === MISSING_CODE ? null : QUANTIZERS[field].decode(code);
}

function countCodes({ range, hourCount }: ForecastHeader): number {
  return WEATHER_FIELDS.length * countCells(range) * hourCount;
}

/** Hourly weather for a rectangle of cells. */
export class ForecastGrid {
  readonly codesPerField: number;

  /** `codes` is ordered by field, then by cell as in `listCells`, then by hour. */
  constructor(
    readonly header: ForecastHeader,
    readonly codes: Uint8Array = new Uint8Array(countCodes(header)).fill(MISSING_CODE),
  ) {
    if (codes.length !== countCodes(header)) {
      throw new Error(`Expected ${countCodes(header)} forecast codes, got ${codes.length}.`);
    }
    this.codesPerField = codes.length / WEATHER_FIELDS.length;
  }

  /**
   * The weather at the hour nearest `timeMs`, with the rain of the hour that contains it. Null
   * outside the grid's cells or hours.
   */
  getWeather(cell: ForecastCell, timeMs: number): Weather | null {
    const { runMs, hourCount, range } = this.header;
    const elapsedHours = (timeMs - runMs) / HOUR_MS;
    const hourIndex = Math.round(elapsedHours);
    if (hourIndex < 0 || hourIndex >= hourCount || !containsCell(range, cell)) return null;

    const weather = {} as Weather;
    const rainHourIndex = Math.min(Math.ceil(elapsedHours), hourCount - 1);
    let offset = getCellIndex(range, cell) * hourCount;
    for (const field of WEATHER_FIELDS) {
      weather[field] = decodeValue(
        field,
        this.codes[offset + (field === 'rainMm' ? rainHourIndex : hourIndex)]!,
      );
      offset += this.codesPerField;
    }
    return weather;
  }

  /** False where the wave model treats the cell as land. */
  hasWaves(cell: ForecastCell): boolean {
    return typeof this.getWeather(cell, this.header.runMs)?.swellM === 'number';
  }

  /** A view of `codes`, not a copy. */
  private getFieldCodes(field: keyof Weather): Uint8Array {
    const offset = WEATHER_FIELDS.indexOf(field) * this.codesPerField;
    return this.codes.subarray(offset, offset + this.codesPerField);
  }

  /** Returns a copy whose primary swell is missing wherever `isLongerSwell` is false. */
  omitHiddenSwell(): ForecastGrid {
    const grid = new ForecastGrid(this.header, new Uint8Array(this.codes));
    const seaPeriods = grid.getFieldCodes('swellPeriodS');
    const heights = grid.getFieldCodes('primarySwellM');
    const periods = grid.getFieldCodes('primarySwellPeriodS');
    const directions = grid.getFieldCodes('primarySwellDirDeg');
    for (let index = 0; index < this.codesPerField; index++) {
      const periodS = decodeValue('primarySwellPeriodS', periods[index]!);
      if (isLongerSwell(periodS, decodeValue('swellPeriodS', seaPeriods[index]!))) continue;
      heights[index] = periods[index] = directions[index] = MISSING_CODE;
    }
    return grid;
  }

  /** Sets one hour of every cell. `weatherByCell` is in the order of `listCells`. */
  setHour(hourIndex: number, weatherByCell: readonly Weather[]): void {
    let offset = hourIndex;
    for (const field of WEATHER_FIELDS) {
      const quantizer = QUANTIZERS[field];
      for (const { [field]: value } of weatherByCell) {
        this.codes[offset] =
          value === null ? MISSING_CODE : Math.min(quantizer.encode(value), MISSING_CODE - 1);
        offset += this.header.hourCount;
      }
    }
  }
}
