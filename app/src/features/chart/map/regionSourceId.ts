import type { RegionPack } from '@fishing-chart/core/api/catalogue';

/** Includes the version, because MapLibre Native cannot change the URL of a source. */
export function getRegionSourceId({ id, version }: Pick<RegionPack, 'id' | 'version'>): string {
  return `${id}@${version}`;
}
