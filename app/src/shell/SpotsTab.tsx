import { SpotsScreen } from '../features/spots/list/SpotsScreen';

export function SpotsTab() {
  return <SpotsScreen />;
}
