import type { BasePack } from '@fishing-chart/core/api/catalogue';
import catalogue from '../../../assets/base-pack/catalogue.json';

export const BUNDLED_BASE_PACK: BasePack = catalogue.base;
