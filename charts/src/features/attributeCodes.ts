// Enumerations of IHO S-57 Appendix A, chapter 2, each named after its attribute.
import type {
  ChartColor,
  Restriction,
  SeabedSurface,
  TileLayers,
  WaterLevel,
} from '@fishing-chart/core/chart/tileSchema';

type Aid = TileLayers['aids'];

export const WATLEV: Record<number, WaterLevel> = {
  1: 'dry',
  2: 'dry',
  3: 'submerged',
  4: 'covers',
  5: 'awash',
  6: 'dry',
  7: 'floating',
};

export const COLOUR: Record<number, ChartColor> = {
  1: 'white',
  2: 'black',
  3: 'red',
  4: 'green',
  5: 'blue',
  6: 'yellow',
  7: 'grey',
  8: 'brown',
  9: 'amber',
  10: 'violet',
  11: 'orange',
  12: 'magenta',
  13: 'pink',
};

export const NATSUR: Record<number, SeabedSurface> = {
  1: 'mud',
  2: 'clay',
  3: 'silt',
  4: 'sand',
  5: 'stones',
  6: 'gravel',
  7: 'pebbles',
  8: 'cobbles',
  9: 'rock',
  11: 'lava',
  14: 'coral',
  17: 'shell',
  18: 'boulders',
};

export const RESTRN: Record<number, Restriction> = {
  1: 'noAnchoring',
  3: 'noFishing',
  5: 'noTrawling',
  7: 'noEntry',
  11: 'noDiving',
  13: 'noWake',
};

export const CATOBS: Record<number, TileLayers['hazards']['kind']> = {
  6: 'foulGround',
  7: 'foulGround',
};

export const CATSLC: Record<number, TileLayers['structures']['kind']> = {
  1: 'breakwater',
  2: 'breakwater',
  3: 'breakwater',
  4: 'wharf',
  5: 'wharf',
  6: 'wharf',
  7: 'breakwater',
  12: 'ramp',
  13: 'ramp',
  15: 'wharf',
  16: 'wharf',
};

export const CATMOR: Record<number, TileLayers['structures']['kind']> = {
  1: 'pile',
  2: 'pile',
  4: 'wharf',
  5: 'pile',
};

/** A preferred-channel mark (3, 4) is passed like the lateral mark of the main channel. */
export const CATLAM: Record<number, Aid['purpose']> = {
  1: 'port',
  2: 'starboard',
  3: 'port',
  4: 'starboard',
};

export const CATCAM: Record<number, Aid['purpose']> = {
  1: 'north',
  2: 'east',
  3: 'south',
  4: 'west',
};

export const BOYSHP: Record<number, Aid['shape']> = {
  1: 'cone',
  2: 'can',
  3: 'sphere',
  4: 'pillar',
  5: 'spar',
  6: 'barrel',
  7: 'pillar',
  8: 'spar',
};

export const LITCHR: Record<number, string> = {
  1: 'F',
  2: 'Fl',
  3: 'LFl',
  4: 'Q',
  5: 'VQ',
  6: 'UQ',
  7: 'Iso',
  8: 'Oc',
  9: 'IQ',
  10: 'IVQ',
  11: 'IUQ',
  12: 'Mo',
  13: 'FFl',
  14: 'Fl+LFl',
  15: 'OcFl',
  16: 'FLFl',
  17: 'Al.Oc',
  18: 'Al.LFl',
  19: 'Al.Fl',
  20: 'Al.Fl',
  25: 'Q+LFl',
  26: 'VQ+LFl',
  27: 'UQ+LFl',
  28: 'Al',
  29: 'Al.FFl',
};
