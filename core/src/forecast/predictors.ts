import { WEATHER_FIELDS, type ForecastGrid } from './ForecastGrid';

// Weather changes little between hours and between cells, so the differences between the codes and
// their predictions deflate far better than the codes. The arithmetic is modulo 256.

export const PREDICTOR_NAMES = ['temporal', 'spatial'] as const;
export type PredictorName = (typeof PREDICTOR_NAMES)[number];

/** Predicts the code at `index` from codes at lower indexes only. */
type Predictor = (index: number) => number;

/** The previous hour's code. */
function createTemporalPredictor({ codes }: ForecastGrid): Predictor {
  return (index) => codes[index - 1] ?? 0;
}

/** JPEG-LS's median edge detector, on the cells to the west, south and south-west. */
function createSpatialPredictor(grid: ForecastGrid, fieldStartIndex: number): Predictor {
  const { codes, header } = grid;
  const cellStride = header.hourCount;
  const rowStride = cellStride * (header.range.maxColumn - header.range.minColumn + 1);
  const predictFirstCell = createTemporalPredictor(grid);
  return (index) => {
    const offset = index - fieldStartIndex;
    if (offset < cellStride) return predictFirstCell(index);
    const west = codes[index - cellStride]!;
    if (offset < rowStride) return west;
    const south = codes[index - rowStride]!;
    if (offset % rowStride < cellStride) return south;

    const southWest = codes[index - rowStride - cellStride]!;
    const min = west < south ? west : south;
    const max = west < south ? south : west;
    if (southWest >= max) return min;
    return southWest <= min ? max : west + south - southWest;
  };
}

function createFieldPredictor(grid: ForecastGrid, fieldIndex: number, name: PredictorName) {
  const startIndex = fieldIndex * grid.codesPerField;
  const predictCode =
    name === 'spatial' ? createSpatialPredictor(grid, startIndex) : createTemporalPredictor(grid);
  return { startIndex, endIndex: startIndex + grid.codesPerField, predictCode };
}

function countExactPredictions(grid: ForecastGrid, fieldIndex: number, name: PredictorName) {
  const { startIndex, endIndex, predictCode } = createFieldPredictor(grid, fieldIndex, name);
  let exactCount = 0;
  for (let index = startIndex; index < endIndex; index++) {
    if (grid.codes[index] === predictCode(index)) exactCount++;
  }
  return exactCount;
}

/**
 * For each field, the predictor that is exact more often. Fast weather systems favor `spatial`;
 * fixed patterns, such as the wind over hills, favor `temporal`.
 */
export function choosePredictors(grid: ForecastGrid): PredictorName[] {
  return WEATHER_FIELDS.map((_, fieldIndex) => {
    const spatialCount = countExactPredictions(grid, fieldIndex, 'spatial');
    const temporalCount = countExactPredictions(grid, fieldIndex, 'temporal');
    return spatialCount > temporalCount ? 'spatial' : 'temporal';
  });
}

export function subtractPredictions(grid: ForecastGrid, predictors: PredictorName[]): Uint8Array {
  const differences = new Uint8Array(grid.codes);
  for (const [fieldIndex, name] of predictors.entries()) {
    const { startIndex, endIndex, predictCode } = createFieldPredictor(grid, fieldIndex, name);
    for (let index = startIndex; index < endIndex; index++)
      differences[index]! -= predictCode(index);
  }
  return differences;
}

/** The inverse of `subtractPredictions`, in place: `grid.codes` starts as the differences. */
export function addPredictions(grid: ForecastGrid, predictors: PredictorName[]): void {
  const { codes } = grid;
  for (const [fieldIndex, name] of predictors.entries()) {
    const { startIndex, endIndex, predictCode } = createFieldPredictor(grid, fieldIndex, name);
    for (let index = startIndex; index < endIndex; index++) codes[index]! += predictCode(index);
  }
}
