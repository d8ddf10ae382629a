import { MAX_BITE_RATING } from '@fishing-chart/core/bite/bitePeriods';
import type { Steps } from '@fishing-chart/core/routing/steps';
import { buildBreakdown, type Breakdown } from '@fishing-chart/core/stats/breakdown';
import {
  getHoursByBiteRating,
  getHoursByTidePhase,
  listOutings,
  sumHours,
  type Outing,
} from '@fishing-chart/core/stats/effort';
import { TIDE_PHASES, type TidePhase } from '@fishing-chart/core/tides/TideTable';
import type { TimeRange } from '@fishing-chart/core/time/timeRange';
import type { Clock } from '../../device/clock';
import type { CatchStore } from '../catches/CatchStore';
import type { TideStore } from '../conditions/TideStore';
import { runInSlices } from '../navigate/runInSlices';
import type { TripStore } from '../trips/TripStore';
import { countCatchesByCondition, type ConditionColumn, type KeysByColumn } from './countCatchesBy';

interface ConditionBreakdowns {
  tide: Breakdown<TidePhase>;
  bite: Breakdown<number>;
}

interface Effort<Key> extends TimeRange {
  hoursByKey: Map<Key, number>;
}

const BITE_RATINGS = Array.from({ length: MAX_BITE_RATING + 1 }, (_, rating) => rating);

/** Catches by tide phase and by bite rating, set against the hours that trips spent in each. */
export class ConditionStats {
  /** The astronomy is by far the slowest step, and an outing's result never changes. */
  private readonly biteHoursByOuting = new Map<string, Map<number, number>>();
  private latestLoad = new AbortController();

  constructor(
    private readonly catches: CatchStore,
    private readonly trips: Pick<TripStore, 'listTrips'>,
    private readonly tides: Pick<TideStore, 'loadAtlas' | 'findTides'>,
    private readonly clock: Clock,
  ) {}

  /** Observable. Resolves null if a later call supersedes it. */
  async loadBreakdowns(range: TimeRange): Promise<ConditionBreakdowns | null> {
    this.latestLoad.abort();
    this.latestLoad = new AbortController();
    const { signal } = this.latestLoad;
    this.catches.observeChanges();

    const outings = listOutings(await this.trips.listTrips(), range);
    if (outings.length > 0) await this.tides.loadAtlas();
    const efforts = await runInSlices(this.measureEfforts(outings), this.clock, signal);
    if (!efforts) return null;
    return {
      tide: await this.loadBreakdown('tide_phase', TIDE_PHASES, range, efforts.tide),
      bite: await this.loadBreakdown('bite_rating', BITE_RATINGS, range, efforts.bite),
    };
  }

  private *measureEfforts(
    outings: Outing[],
  ): Steps<{ tide: Effort<TidePhase>[]; bite: Effort<number>[] }> {
    const tide = [];
    const bite = [];
    for (const outing of outings) {
      const table = this.tides.findTides(outing.position)?.table;
      const hoursByPhase = table && getHoursByTidePhase(outing, table);
      if (hoursByPhase?.size) tide.push({ ...outing, hoursByKey: hoursByPhase });
      bite.push({ ...outing, hoursByKey: this.getBiteHours(outing) });
      yield;
    }
    return { tide, bite };
  }

  private getBiteHours(outing: Outing): Map<number, number> {
    const cacheKey = JSON.stringify(outing);
    const hours = this.biteHoursByOuting.get(cacheKey) ?? getHoursByBiteRating(outing);
    this.biteHoursByOuting.set(cacheKey, hours);
    return hours;
  }

  private async loadBreakdown<Column extends ConditionColumn>(
    column: Column,
    keys: readonly KeysByColumn[Column][],
    range: TimeRange,
    efforts: Effort<KeysByColumn[Column]>[],
  ): Promise<Breakdown<KeysByColumn[Column]>> {
    const countCatches = async (ranges: TimeRange[]) => {
      const tallies = await countCatchesByCondition(this.catches, column, ranges);
      return new Map(tallies.map(({ key, catchCount }) => [key, catchCount]));
    };
    return buildBreakdown({
      keys,
      catchCounts: await countCatches([range]),
      tripCatchCounts: await countCatches(efforts),
      hoursFished: sumHours(efforts.map(({ hoursByKey }) => hoursByKey)),
    });
  }
}
