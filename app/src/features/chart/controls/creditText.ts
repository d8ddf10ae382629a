import type { BasePack, RegionPack } from '@fishing-chart/core/api/catalogue';
import { formatDate } from '@fishing-chart/core/format/time';
import { containsPosition, getBoundsCenter, type Bounds } from '@fishing-chart/core/geo/bounds';

interface CreditedPacks {
  regions: Pick<RegionPack, 'bounds' | 'credit' | 'notice' | 'dataDate'>[];
  basePack: Pick<BasePack, 'credit'> | null;
}

function isInView([west, south, east, north]: Bounds, view: Bounds): boolean {
  const halfWidth = (view[2] - view[0]) / 2;
  const halfHeight = (view[3] - view[1]) / 2;
  return containsPosition(
    [west - halfWidth, south - halfHeight, east + halfWidth, north + halfHeight],
    getBoundsCenter(view),
  );
}

/** Drops repeats, and ends each text with a full stop. */
export function joinSentences(texts: (string | undefined)[]): string {
  const sentences = texts.flatMap((text) => (text ? text.replace(/\.?$/, '.') : []));
  return [...new Set(sentences)].join(' ');
}

/** The small print for the regions in view. Of several data dates, it gives the oldest. */
export function createCreditText({ regions, basePack }: CreditedPacks, view: Bounds | undefined) {
  const visibleRegions = regions.filter((region) => view && isInView(region.bounds, view));
  if (visibleRegions.length === 0) {
    return {
      caution: 'Not for navigation. Coastline only.',
      credit: joinSentences([basePack?.credit]),
    };
  }
  const [oldestDate] = visibleRegions.flatMap((region) => region.dataDate ?? []).sort();
  return {
    caution: joinSentences([
      'Not for navigation',
      ...visibleRegions.map((region) => region.notice),
    ]),
    credit: joinSentences([
      oldestDate && `Data as at ${formatDate(Date.parse(oldestDate))}`,
      ...visibleRegions.map((region) => region.credit),
    ]),
  };
}
