import { createCirclePath } from './drawing';

// SVG paths shared by several symbols, each centered in a box of about 18 points.

export const FISH_PATH = 'M-8.5 0Q-3 -7.5 4 -1.4L8.5 -4.6Q7 0 8.5 4.6L4 1.4Q-3 7.5 -8.5 0z';

export const ANCHOR_PATH = `${createCirclePath(0, -6, 1.7)}M0 -4.3V7M-3.4 -1.8H3.4M-6.2 2Q-5.4 7 0 7Q5.4 7 6.2 2`;

export const KELP_PATH =
  'M-9 1Q-4.5 -2.5 0 0T9 -1M-5.5 -0.7Q-4.5 -4 -1.5 -4.5M-1.5 -0.6Q-0.5 3.5 2.5 4.5M3.5 1Q4.5 -3 7 -4';
