/** A rate from less time than this is mostly luck, so it is not given. */
const MIN_RATE_HOURS = 1;
/** Fewer catches than this show no pattern worth acting on. */
export const MIN_SAMPLE_SIZE = 20;

export interface BreakdownRow<Key> {
  key: Key;
  catchCount: number;
  hours: number;
  /** Catches per hour, or the fraction of catches. Null where too little time was fished. */
  value: number | null;
}

/** Catches by a condition, such as the tide phase. */
export interface Breakdown<Key> {
  /** A `share` follows when the user fished, so it must not be shown as success. */
  basis: 'rate' | 'share';
  sampleSize: number;
  totalHours: number;
  rows: BreakdownRow<Key>[];
}

interface BreakdownInput<Key> {
  keys: readonly Key[];
  catchCounts: ReadonlyMap<Key, number>;
  /** Only the catches made during `hoursFished`. */
  tripCatchCounts: ReadonlyMap<Key, number>;
  hoursFished: ReadonlyMap<Key, number>;
}

/** Gives rates where trips supply both hours and catches, and shares otherwise. */
export function buildBreakdown<Key>(input: BreakdownInput<Key>): Breakdown<Key> {
  const { keys, catchCounts, tripCatchCounts, hoursFished } = input;
  const sumValues = (values: ReadonlyMap<Key, number>) =>
    keys.reduce((sum, key) => sum + (values.get(key) ?? 0), 0);

  const totalHours = sumValues(hoursFished);
  const isRate = keys.some(
    (key) => tripCatchCounts.has(key) && (hoursFished.get(key) ?? 0) >= MIN_RATE_HOURS,
  );
  const counts = isRate ? tripCatchCounts : catchCounts;
  const sampleSize = sumValues(counts);

  const rows = keys.map((key) => {
    const catchCount = counts.get(key) ?? 0;
    const hours = hoursFished.get(key) ?? 0;
    const rate = hours >= MIN_RATE_HOURS ? catchCount / hours : null;
    const share = sampleSize > 0 ? catchCount / sampleSize : null;
    return { key, catchCount, hours, value: isRate ? rate : share };
  });
  return { basis: isRate ? 'rate' : 'share', sampleSize, totalHours, rows };
}
