import path from 'node:path';
import { ROOT_DIRECTORY } from '../paths';

export const STARTER_SOURCE = {
  sourceDirectory: path.join(ROOT_DIRECTORY, 'dev/data/starter'),
  credit: '© OpenStreetMap contributors (ODbL); GeoNames (CC BY 4.0)',
};
