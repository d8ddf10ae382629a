import { formatCount } from '@fishing-chart/core/format/quantities';
import { useNavigation } from '@react-navigation/native';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { observer } from 'mobx-react-lite';
import { useAccountStores } from '../../shell/storeContexts';
import { IconButton } from '../../ui/IconButton';

export const RouteLegsButton = observer(function RouteLegsButton() {
  const navigation = useNavigation();
  const { route } = useAccountStores().activeRoute;
  if (!route) return null;
  return (
    <IconButton
      icon={ListOrdered}
      label={`Show ${formatCount(route.waypoints.length - 1, 'leg')}`}
      onPress={() => navigation.navigate('RouteLegs')}
    />
  );
});
