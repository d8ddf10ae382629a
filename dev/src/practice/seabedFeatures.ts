import type { Position } from '@fishing-chart/core/geo/position';
import { HEADLAND_PASSAGE } from './practicePositions';

export interface Channel {
  depthM: number;
  halfWidthM: number;
  centerline: Position[];
}

export interface Shoal extends Position {
  radiusM: number;
  /** Negative where it dries; far enough below zero, it makes an islet. */
  leastDepthM: number;
  isReef?: true;
}

export const CHANNELS: Channel[] = [
  // Rangitoto Channel and Waitematā Harbour
  {
    depthM: 16,
    halfWidthM: 750,
    centerline: [
      { lat: -36.74, lon: 174.81 },
      { lat: -36.785, lon: 174.808 },
      { lat: -36.818, lon: 174.828 },
      { lat: -36.835, lon: 174.818 },
      { lat: -36.838, lon: 174.79 },
      { lat: -36.831, lon: 174.75 },
      { lat: -36.833, lon: 174.7 },
    ],
  },
  // Motukorea and Motuihe Channels
  {
    depthM: 14,
    halfWidthM: 700,
    centerline: [
      { lat: -36.822, lon: 174.84 },
      { lat: -36.815, lon: 174.895 },
      { lat: -36.79, lon: 174.945 },
      { lat: -36.75, lon: 174.965 },
    ],
  },
  // Tāmaki River
  {
    depthM: 10,
    halfWidthM: 420,
    centerline: [
      { lat: -36.825, lon: 174.872 },
      HEADLAND_PASSAGE.bar,
      HEADLAND_PASSAGE.target,
      { lat: -36.886, lon: 174.883 },
    ],
  },
  // Tāmaki Strait and Waiheke Channel
  {
    depthM: 12,
    halfWidthM: 800,
    centerline: [
      HEADLAND_PASSAGE.start,
      { lat: -36.845, lon: 174.98 },
      { lat: -36.865, lon: 175.13 },
      { lat: -36.84, lon: 175.164 },
      { lat: -36.8, lon: 175.178 },
    ],
  },
];

export const SHOALS: Shoal[] = [
  // The Noises
  { lat: -36.694, lon: 174.974, radiusM: 950, leastDepthM: -7 },
  { lat: -36.689, lon: 174.96, radiusM: 750, leastDepthM: -6 },
  { lat: -36.699, lon: 174.998, radiusM: 750, leastDepthM: -0.9, isReef: true },
  // Around the Rangitoto Channel
  { lat: -36.833, lon: 174.832, radiusM: 330, leastDepthM: -1.1, isReef: true },
  { lat: -36.781, lon: 174.823, radiusM: 380, leastDepthM: -1, isReef: true },
  { lat: -36.791, lon: 174.789, radiusM: 400, leastDepthM: -0.6, isReef: true },
  { lat: -36.806, lon: 174.808, radiusM: 380, leastDepthM: 1.4 },
  { lat: -36.752, lon: 174.835, radiusM: 700, leastDepthM: 4.2 },
  // The outer Gulf
  { lat: -36.603, lon: 174.914, radiusM: 600, leastDepthM: 0.8, isReef: true },
  { lat: -36.668, lon: 174.865, radiusM: 1500, leastDepthM: 8.5 },
  { lat: -36.64, lon: 175.08, radiusM: 2200, leastDepthM: 16 },
  // Around Waiheke
  { lat: -36.752, lon: 175.06, radiusM: 650, leastDepthM: -0.4, isReef: true },
  { lat: -36.722, lon: 175.175, radiusM: 750, leastDepthM: -6 },
  { lat: -36.812, lon: 174.973, radiusM: 380, leastDepthM: -0.8, isReef: true },
  { lat: -36.872, lon: 175.085, radiusM: 1100, leastDepthM: -0.7 },
];
