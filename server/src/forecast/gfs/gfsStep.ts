import type { Weather } from '@fishing-chart/core/api/forecast';
import { normalizeBearingDeg } from '@fishing-chart/core/geo/greatCircle';
import type { Position } from '@fishing-chart/core/geo/position';
import { KNOTS_PER_MPS, RADIANS_PER_DEGREE } from '@fishing-chart/core/geo/units';
import { decodeField } from '../grib/decodeField';
import type { GribMessage } from '../grib/messages';

interface Variable {
  parameter: string;
  level?: number;
  /** A value outside these limits means that the field is damaged. */
  limits: [min: number, max: number];
  /** The points that must have a value. Waves are masked over land, and a swell can be absent. */
  coverage: 'all' | 'some' | 'any';
}

const VARIABLES = {
  UGRD: { parameter: '0/2/2', level: 10, limits: [-120, 120], coverage: 'all' },
  VGRD: { parameter: '0/2/3', level: 10, limits: [-120, 120], coverage: 'all' },
  GUST: { parameter: '0/2/22', limits: [0, 150], coverage: 'all' },
  APCP: { parameter: '0/1/8', limits: [0, 1000], coverage: 'all' },
  HTSGW: { parameter: '10/0/3', limits: [0, 35], coverage: 'some' },
  PERPW: { parameter: '10/0/11', limits: [0, 60], coverage: 'some' },
  DIRPW: { parameter: '10/0/10', limits: [0, 361], coverage: 'some' },
  SWELL: { parameter: '10/0/8', level: 1, limits: [0, 35], coverage: 'any' },
  SWPER: { parameter: '10/0/9', level: 1, limits: [0, 60], coverage: 'any' },
  SWDIR: { parameter: '10/0/7', level: 1, limits: [0, 361], coverage: 'any' },
} satisfies Record<string, Variable>;

type VariableName = keyof typeof VARIABLES;

/** One forecast step in GFS's units, with one value for each cell; NaN is missing. */
export interface GfsStep {
  hour: number;
  /** `APCP` is the rain since this hour; the bucket is emptied every six hours. */
  bucketStartHour: number;
  values: Record<VariableName, number[]>;
}

function checkValues(name: VariableName, values: number[]): void {
  const { limits, coverage }: Variable = VARIABLES[name];
  const badValue = values.find((value) => value < limits[0] || value > limits[1]);
  if (badValue !== undefined) throw new Error(`${name} has the impossible value ${badValue}.`);

  const presentCount = values.filter((value) => !Number.isNaN(value)).length;
  if (presentCount < { all: values.length, some: 1, any: 0 }[coverage]) {
    throw new Error(`${name} has a value at only ${presentCount} of ${values.length} points.`);
  }
}

function findMessage(messages: GribMessage[], name: VariableName, hour: number): GribMessage {
  const { parameter, level }: Variable = VARIABLES[name];
  // APCP comes twice; the bucket starts later than the run's total and is the more precise.
  const [message] = messages
    .filter((candidate) => candidate.parameter === parameter && candidate.endHour === hour)
    .filter((candidate) => level === undefined || candidate.level === level)
    .sort((first, second) => second.startHour - first.startHour);
  if (!message) throw new Error(`Step ${hour} has no ${name} field of this run.`);
  return message;
}

export async function decodeStep(
  messages: GribMessage[],
  hour: number,
  positions: readonly Position[],
): Promise<GfsStep> {
  const values = {} as GfsStep['values'];
  for (const name of Object.keys(VARIABLES) as VariableName[]) {
    const isEmptyBucket = name === 'APCP' && hour === 0;
    values[name] = isEmptyBucket
      ? positions.map(() => 0)
      : await decodeField(findMessage(messages, name, hour), positions);
    checkValues(name, values[name]);
  }
  const bucketStartHour = hour === 0 ? 0 : findMessage(messages, 'APCP', hour).startHour;
  return { hour, bucketStartHour, values };
}

function getRainMm(previous: GfsStep, next: GfsStep, cellIndex: number): number | null {
  if (previous === next) return null;
  const isSameBucket = previous.bucketStartHour === next.bucketStartHour;
  const previousMm = isSameBucket ? previous.values.APCP[cellIndex]! : 0;
  return Math.max(0, next.values.APCP[cellIndex]! - previousMm) / (next.hour - previous.hour);
}

/** One cell's weather at an `hour` after `previous.hour`, up to `next.hour`. At hour 0 they are one step. */
export function getStepWeather(
  previous: GfsStep,
  next: GfsStep,
  hour: number,
  cellIndex: number,
): Weather {
  const fraction = hour === next.hour ? 1 : (hour - previous.hour) / (next.hour - previous.hour);
  const interpolate = (getValue: (values: GfsStep['values']) => number) =>
    fraction === 1
      ? getValue(next.values)
      : getValue(previous.values) * (1 - fraction) + getValue(next.values) * fraction;
  const toNullable = (value: number) => (Number.isNaN(value) ? null : value);

  // Directions and periods jump when another wave train becomes the largest, so they are not blended.
  const nearest = (fraction < 0.5 ? previous : next).values;
  const windMps = interpolate(({ UGRD, VGRD }) => Math.hypot(UGRD[cellIndex]!, VGRD[cellIndex]!));
  const gustMps = interpolate(({ GUST }) => GUST[cellIndex]!);
  const windDirRad = Math.atan2(-nearest.UGRD[cellIndex]!, -nearest.VGRD[cellIndex]!);
  return {
    windKn: windMps * KNOTS_PER_MPS,
    windDirDeg: normalizeBearingDeg(windDirRad / RADIANS_PER_DEGREE),
    // GFS's gust is below its mean wind at a few points.
    gustKn: Math.max(windMps, gustMps) * KNOTS_PER_MPS,
    swellM: toNullable(interpolate(({ HTSGW }) => HTSGW[cellIndex]!)),
    swellPeriodS: toNullable(nearest.PERPW[cellIndex]!),
    swellDirDeg: toNullable(nearest.DIRPW[cellIndex]!),
    primarySwellM: toNullable(nearest.SWELL[cellIndex]!),
    primarySwellPeriodS: toNullable(nearest.SWPER[cellIndex]!),
    primarySwellDirDeg: toNullable(nearest.SWDIR[cellIndex]!),
    rainMm: getRainMm(previous, next, cellIndex),
  };
}
