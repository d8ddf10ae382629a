import type { Spot } from '@fishing-chart/core/api/spot';
import { useNavigation } from '@react-navigation/native';
import { useAccountStores, useDeviceStores } from '../../shell/storeContexts';

/** Returns a function that opens a spot's panel on the chart, from any screen. */
export function useShowSpot(): (spot: Spot) => void {
  const navigation = useNavigation();
  const { chartCamera } = useDeviceStores();
  const { spots } = useAccountStores();
  return (spot) => {
    spots.selectSpot(spot);
    chartCamera.flyTo(spot.position);
    navigation.navigate('Tabs', { screen: 'Chart' }, { pop: true });
  };
}
