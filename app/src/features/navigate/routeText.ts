import type { RegionPack } from '@fishing-chart/core/api/catalogue';
import { convertDepth, formatDepth, type DepthUnit } from '@fishing-chart/core/format/quantities';
import { containsPosition } from '@fishing-chart/core/geo/bounds';
import { MAX_ROUTE_NM, MAX_STUB_M, type OverheadCrossing } from '@fishing-chart/core/routing/route';
import type { RoutePlan, SearchFailure } from './routePlan';

type Region = Pick<RegionPack, 'name' | 'bounds'>;

interface FailureText {
  title: string;
  message: string;
}

const OVERHEAD_LABELS = { bridge: 'Bridge', cable: 'Overhead cable', pipeline: 'Overhead pipe' };

/** `missingRegions` are those of the catalogue that are not on the phone. */
export function describeFailure(
  failure: SearchFailure,
  plan: RoutePlan,
  depthUnit: DepthUnit,
  missingRegions: readonly Region[],
): FailureText {
  const depth = formatDepth(plan.safeDepthM, depthUnit).text;
  switch (failure.status) {
    case 'no_passage':
      return {
        title: `No safe passage at ${depth}`,
        message:
          failure.greatestDepthM === null
            ? 'Your downloaded charts show no way through at any depth.'
            : `The deepest way through is ${formatDepth(failure.greatestDepthM, depthUnit).text}.`,
      };
    case 'start_too_shallow':
      return {
        title: `The start is too shallow for ${depth}`,
        message: `No safe passage begins within ${MAX_STUB_M} m of it.`,
      };
    case 'spot_too_shallow':
      return {
        title: `The spot is too shallow for ${depth}`,
        message: `No safe passage comes within ${MAX_STUB_M} m of it.`,
      };
    case 'outside_chart': {
      const end = failure.end === 'start' ? plan.from : plan.to;
      const region = missingRegions.find(({ bounds }) => containsPosition(bounds, end));
      return {
        title: `The ${failure.end} is outside your charts`,
        message: region
          ? `Download ${region.name} to get a route.`
          : 'Check for new or updated charts of that area.',
      };
    }
    case 'too_far':
      return {
        title: 'Too far for a route',
        message: `Your downloaded charts show no way within ${MAX_ROUTE_NM} nm. Choose a nearer spot.`,
      };
    case 'chart_unreadable':
      return { title: 'The chart could not be read', message: 'Delete it and download it again.' };
  }
}

/** `Bridge, clearance 12 m`. The clearance is rounded down. */
export function describeOverhead(
  { kind, name, clearanceM }: OverheadCrossing,
  unit: DepthUnit,
): string {
  const label = name ? `${OVERHEAD_LABELS[kind]} (${name})` : OVERHEAD_LABELS[kind];
  if (clearanceM === null) return `${label}, clearance not charted`;
  return `${label}, clearance ${Math.floor(convertDepth(clearanceM, unit) * 10) / 10} ${unit}`;
}
