import type { Restriction, TileLayers, WaterLevel } from './tileSchema';

export const HAZARD_NAMES: Record<TileLayers['hazards']['kind'], string> = {
  rock: 'Rock',
  reef: 'Reef',
  foulGround: 'Foul ground',
  wreck: 'Wreck',
  obstruction: 'Obstruction',
};

export const WATER_LEVEL_PHRASES: Record<WaterLevel, string> = {
  dry: 'above water',
  covers: 'covers and uncovers',
  awash: 'awash at low tide',
  submerged: 'under water, depth unknown',
  floating: 'floating',
};

export const AREA_NAMES: Record<TileLayers['areas']['kind'], string> = {
  kelp: 'Kelp',
  marineFarm: 'Marine farm',
  cableArea: 'Cable area',
  restricted: 'Restricted area',
  unsurveyed: 'Unsurveyed water, depth unknown',
  dumpingGround: 'Spoil ground',
  anchorage: 'Anchorage',
};

export const RESTRICTION_PHRASES: Record<Restriction, string> = {
  noAnchoring: 'no anchoring',
  noFishing: 'no fishing',
  noTrawling: 'no trawling',
  noEntry: 'no entry',
  noDiving: 'no diving',
  noWake: 'no wake',
};

export const STRUCTURE_NAMES: Record<TileLayers['structures']['kind'], string> = {
  wharf: 'Wharf or jetty',
  breakwater: 'Breakwater',
  seawall: 'Sea wall',
  ramp: 'Ramp',
  pile: 'Pile',
  bridge: 'Bridge',
  overheadCable: 'Overhead cable',
  overheadPipe: 'Overhead pipe',
  submarineCable: 'Submarine cable',
  pipeline: 'Pipeline',
};

export const AID_PURPOSE_NAMES: Record<TileLayers['aids']['purpose'], string> = {
  port: 'Port-hand',
  starboard: 'Starboard-hand',
  north: 'North cardinal',
  east: 'East cardinal',
  south: 'South cardinal',
  west: 'West cardinal',
  isolatedDanger: 'Isolated danger',
  safeWater: 'Safe water',
  special: 'Special-purpose',
};

export const LIGHT_RHYTHM_PHRASES: Record<string, string> = {
  F: 'steady',
  Fl: 'flashing',
  LFl: 'long-flashing',
  Q: 'quick-flashing',
  VQ: 'very quick-flashing',
  Iso: 'equally on and off',
  Oc: 'blinking off',
};
