/** The stacking order of overlays, bottom first. `areas` lies beneath the chart's own symbols. */
export const OVERLAY_TIERS = ['areas', 'weather', 'tracks', 'routes', 'markers', 'boat'] as const;

export type OverlayTier = (typeof OVERLAY_TIERS)[number];
