import type { Bounds } from '@fishing-chart/core/geo/bounds';
import { parseRegionName, type RegionDefinition } from './region';

/** North to south. The boxes adjoin without overlapping, and cover the whole coast. */
export const NEW_ZEALAND_REGIONS: RegionDefinition[] = [
  { id: 'far-north', name: 'Far North and Three Kings', bounds: [171.5, -36, 173.68, -33.7] },
  {
    id: 'bay-of-islands',
    name: 'Bay of Islands and Whangaroa',
    bounds: [173.68, -35.45, 175.6, -34.2],
  },
  { id: 'whangarei', name: 'Whangārei and Tutukaka', bounds: [173.68, -36, 176.4, -35.45] },
  { id: 'kaipara', name: 'Kaipara and Muriwai', bounds: [173, -37.35, 174.48, -36] },
  { id: 'hauraki-gulf', name: 'Hauraki Gulf and Manukau', bounds: [174.48, -37.35, 175.62, -36] },
  {
    id: 'coromandel',
    name: 'Mercury Bay and East Coromandel',
    bounds: [175.62, -37.35, 177.8, -36],
  },
  { id: 'raglan', name: 'Raglan and Kāwhia', bounds: [173.4, -38.6, 175.62, -37.35] },
  { id: 'bay-of-plenty', name: 'Bay of Plenty', bounds: [175.62, -38.9, 177.8, -37.35] },
  { id: 'east-cape', name: 'East Cape and Gisborne', bounds: [177.8, -38.9, 179.4, -36.9] },
  { id: 'taranaki', name: 'Taranaki and Whanganui', bounds: [172.8, -40.2, 175.62, -38.6] },
  { id: 'hawkes-bay', name: 'Hawke Bay and Māhia', bounds: [176.3, -40.2, 178.9, -38.9] },
  { id: 'wairarapa', name: 'Wairarapa', bounds: [175.35, -42.1, 177.6, -40.2] },
  { id: 'wellington', name: 'Wellington and Kāpiti', bounds: [174.5, -42.1, 175.35, -40.2] },
  { id: 'marlborough', name: 'Marlborough Sounds', bounds: [173.5, -42.1, 174.5, -40.2] },
  { id: 'nelson', name: 'Tasman and Golden Bays', bounds: [171.2, -41.5, 173.5, -40.2] },
  { id: 'west-coast', name: 'West Coast', bounds: [169.5, -43.2, 172.3, -41.5] },
  { id: 'canterbury', name: 'Kaikōura and Canterbury', bounds: [172.3, -44.5, 174.6, -42.1] },
  { id: 'south-westland', name: 'South Westland', bounds: [167.2, -44.2, 170.4, -43.2] },
  { id: 'south-canterbury', name: 'Timaru and Ōamaru', bounds: [170.4, -45.2, 172.3, -43.2] },
  { id: 'otago', name: 'Otago and the Catlins', bounds: [169, -47.2, 171.9, -45.2] },
  { id: 'fiordland', name: 'Fiordland', bounds: [165.6, -46.3, 169, -44.2] },
  {
    id: 'stewart-island',
    name: 'Foveaux Strait and Stewart Island',
    bounds: [165.6, -48.3, 169, -46.3],
  },
  { id: 'chatham-islands', name: 'Chatham Islands', bounds: [182.3, -44.9, 184.8, -43.1] },
];

export const NEW_ZEALAND_BOUNDS: Bounds = [165.5, -48.3, 185, -33.7];

export function findNewZealandRegion(idOrName: string): RegionDefinition {
  const { id } = parseRegionName(idOrName);
  const region = NEW_ZEALAND_REGIONS.find(
    (candidate) => candidate.id === id || parseRegionName(candidate.name).id === id,
  );
  if (region) return region;
  const ids = NEW_ZEALAND_REGIONS.map((candidate) => candidate.id);
  throw new Error(`There is no region "${idOrName}"; choose from ${ids.join(', ')}`);
}
