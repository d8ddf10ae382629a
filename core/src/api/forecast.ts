import { z } from 'zod';

/** The most cells in one area request: a box of 12° by 12°. */
export const MAX_AREA_CELL_COUNT = 2401;

const DECIMAL_LIST_PATTERN = /^-?\d+(\.\d+)?(,-?\d+(\.\d+)?)*$/;

const decimalList = z
  .string()
  .regex(DECIMAL_LIST_PATTERN, 'expected decimal degrees separated by commas')
  .transform((text) => text.split(',').map(Number));
const latitude = z.number().min(-90).max(90);
const longitude = z.number().min(-180).max(360);

export const cellQuerySchema = z.object({ cell: decimalList.pipe(z.tuple([latitude, longitude])) });

export const areaQuerySchema = z.object({
  bounds: decimalList
    .pipe(z.tuple([longitude, latitude, longitude, latitude]))
    .refine(
      ([west, south, east, north]) => west <= east && south <= north,
      'expected west,south,east,north, with east above 180 across the antimeridian',
    ),
});

/** Null means missing, never calm. Directions are where the wind or waves come from. */
const weatherSchema = z.object({
  windKn: z.number().nullable(),
  windDirDeg: z.number().nullable(),
  gustKn: z.number().nullable(),
  /** The whole sea, wind waves included: what a boat meets. */
  swellM: z.number().nullable(),
  swellPeriodS: z.number().nullable(),
  swellDirDeg: z.number().nullable(),
  /** The largest swell train alone. */
  primarySwellM: z.number().nullable(),
  primarySwellPeriodS: z.number().nullable(),
  primarySwellDirDeg: z.number().nullable(),
  /** In the hour that ends at this time. */
  rainMm: z.number().nullable(),
});

const isoTime = z.iso.datetime({ offset: true });

export const cellForecastSchema = z.object({
  gridKey: z.string(),
  model: z.string(),
  runAt: isoTime,
  hours: z.array(z.object({ t: isoTime, ...weatherSchema.shape })),
  tideStation: z.string().nullable(),
  tides: z.array(z.object({ t: isoTime, heightM: z.number(), type: z.enum(['high', 'low']) })),
});

export type Weather = z.infer<typeof weatherSchema>;
export type CellForecast = z.infer<typeof cellForecastSchema>;
