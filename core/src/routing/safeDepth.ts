export const MIN_SAFE_DEPTH_M = 0.5;
export const MAX_SAFE_DEPTH_M = 30;
