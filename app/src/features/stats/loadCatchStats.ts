import type { Catch } from '@fishing-chart/core/api/catch';
import type { Spot, SpotType } from '@fishing-chart/core/api/spot';
import type { TimeRange } from '@fishing-chart/core/time/timeRange';
import { IN_JSON_ARRAY } from '../../data/bulkSql';
import type { CatchStore } from '../catches/CatchStore';
import type { SpotStore } from '../spots/SpotStore';
import { countCatchesBy, sumCatchCounts, type Tally } from './countCatchesBy';

export interface PersonalBest {
  fish: Catch;
  isLongest: boolean;
  isHeaviest: boolean;
}

/** Each list has the most catches first. */
export interface CatchStats {
  /** Whether the account has any, in or out of the range. */
  hasCatches: boolean;
  catchCount: number;
  species: Tally<string>[];
  /** Keyed by month of the year, from 0. */
  months: Tally<number>[];
  methods: Tally<string>[];
  spotTypes: Tally<SpotType>[];
  topSpots: Tally<Spot>[];
  personalBests: PersonalBest[];
}

const TOP_SPOT_COUNT = 5;

/** With a single `max()`, SQLite takes the bare column from the row that holds the maximum. */
function findLargestCatches(
  catches: CatchStore,
  column: 'length_cm' | 'weight_kg',
  { startMs, endMs }: TimeRange,
) {
  return catches.findCatches(
    `WHERE rowid IN (SELECT best_rowid FROM (
       SELECT rowid AS best_rowid, max(${column}) FROM catches INDEXED BY catches_by_species
       WHERE caught_at_ms >= ? AND caught_at_ms < ? AND ${column} IS NOT NULL GROUP BY species))`,
    [startMs, endMs],
  );
}

/** In the order of `species`. */
async function findPersonalBests(
  catches: CatchStore,
  range: TimeRange,
  species: Tally<string>[],
): Promise<PersonalBest[]> {
  const bestsById = new Map<string, PersonalBest>();
  for (const fish of await findLargestCatches(catches, 'length_cm', range)) {
    bestsById.set(fish.id, { fish, isLongest: true, isHeaviest: false });
  }
  for (const fish of await findLargestCatches(catches, 'weight_kg', range)) {
    bestsById.set(fish.id, { fish, isLongest: bestsById.has(fish.id), isHeaviest: true });
  }
  const names = species.map(({ key }) => key.toLowerCase());
  const getRank = ({ fish }: PersonalBest) => names.indexOf(fish.species.toLowerCase());
  return [...bestsById.values()].sort((a, b) => getRank(a) - getRank(b));
}

/** Catches at a spot that has since been deleted count toward neither list. */
async function countSpotCatches(catches: CatchStore, spots: SpotStore, range: TimeRange) {
  const tallies = await countCatchesBy(catches, 'spot_id', range);
  const rows = await spots.queryRows<Pick<Spot, 'id' | 'type'>>(
    `SELECT id, type FROM spots WHERE id ${IN_JSON_ARRAY}`,
    [JSON.stringify(tallies.map(({ key }) => key))],
  );
  const typesById = new Map(rows.map(({ id, type }) => [id, type]));
  const countsByType = new Map<SpotType, number>();
  for (const { key, catchCount } of tallies) {
    const type = typesById.get(key);
    if (type) countsByType.set(type, (countsByType.get(type) ?? 0) + catchCount);
  }

  const topTallies = tallies.filter(({ key }) => typesById.has(key)).slice(0, TOP_SPOT_COUNT);
  const topSpots = await spots.getSpots(topTallies.map(({ key }) => key));
  return {
    spotTypes: [...countsByType]
      .map(([key, catchCount]) => ({ key, catchCount }))
      .sort((a, b) => b.catchCount - a.catchCount),
    topSpots: topTallies.flatMap(({ key, catchCount }) =>
      topSpots.filter(({ id }) => id === key).map((spot) => ({ key: spot, catchCount })),
    ),
  };
}

/** Observable. SQLite does the counting, so JavaScript never handles a row for each catch. */
export async function loadCatchStats(
  catches: CatchStore,
  spots: SpotStore,
  range: TimeRange,
): Promise<CatchStats> {
  spots.observeChanges();
  const species = await countCatchesBy(catches, 'species', range);
  return {
    hasCatches: species.length > 0 || (await catches.findCatches('LIMIT 1')).length > 0,
    catchCount: sumCatchCounts(species),
    species,
    months: await countCatchesBy(catches, 'month_index', range),
    methods: await countCatchesBy(catches, 'method', range),
    ...(await countSpotCatches(catches, spots, range)),
    personalBests: await findPersonalBests(catches, range, species),
  };
}
