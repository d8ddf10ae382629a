/** The paper chart's colors: buff land, green drying ground, blue shallows fading to white. */
export const DAY_PALETTE = {
  /** The prefix of this palette's symbols in the sprite sheet. */
  name: 'day',

  unchartedWater: '#D5E0E7',
  unchartedLand: '#EBE4CC',
  land: '#F3E2A9',
  coastline: '#5E5434',
  structure: '#8C8468',
  drying: '#B4CD8E',
  /** Shallower than the safe depth. */
  unsafeWater: '#8CC7EE',
  shallowWater: '#B7DDF5',
  mediumWater: '#D3EBFA',
  deepWater: '#E9F5FD',
  deepestWater: '#FFFFFF',
  contour: '#7FA6C2',
  safetyContour: '#174A78',
  reef: '#7C8F63',
  kelp: '#3E6B3A',

  ink: '#15222C',
  halo: '#FFFFFF',
  sounding: '#384C5E',
  seabedText: '#5A4424',
  waterText: '#124C7A',
  landText: '#4A4024',
  /** Routes, limits and lights. */
  magenta: '#B81E88',
  danger: '#CC1F1A',
  warning: '#B45309',

  red: '#DB2B27',
  green: '#12904A',
  yellow: '#F7C71B',
  white: '#FFFFFF',
  black: '#15222C',

  boat: '#10212E',
  staleBoat: '#8794A0',
  track: '#7A4BC4',
  fishingSpot: '#E2590B',
  divingSpot: '#0B7F8C',
  rampSpot: '#4D5A66',
  anchorageSpot: '#2447A8',
  catch: '#1E7B45',
};

export type ChartPalette = typeof DAY_PALETTE;

/** Dim enough to keep night vision. Shallows stay the lightest water, as on a ship's plotter. */
export const NIGHT_PALETTE: ChartPalette = {
  name: 'night',

  unchartedWater: '#191C1F',
  unchartedLand: '#29271F',
  land: '#2E2917',
  coastline: '#6F6545',
  structure: '#575240',
  drying: '#1D311E',
  unsafeWater: '#103052',
  shallowWater: '#0C2238',
  mediumWater: '#081828',
  deepWater: '#050F1A',
  deepestWater: '#02060B',
  contour: '#2A465E',
  safetyContour: '#5E8FB8',
  reef: '#4F6040',
  kelp: '#6B9163',

  ink: '#A9B5BE',
  halo: '#02060B',
  sounding: '#8A9CAB',
  seabedText: '#AA9672',
  waterText: '#79A6CB',
  landText: '#A79C78',
  magenta: '#C467A8',
  danger: '#E0605A',
  warning: '#CF9440',

  red: '#B8403C',
  green: '#2F8A55',
  yellow: '#B39526',
  white: '#A9B5BE',
  black: '#070B0F',

  boat: '#C9D3DA',
  staleBoat: '#56626C',
  track: '#8F73C2',
  fishingSpot: '#C26A35',
  divingSpot: '#3C96A0',
  rampSpot: '#84919C',
  anchorageSpot: '#6884CF',
  catch: '#4E9C6E',
};
