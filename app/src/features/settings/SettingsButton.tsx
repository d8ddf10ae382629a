import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { IconButton } from '../../ui/IconButton';
import { ChartButton } from '../chart/extensions/chartExtensions';

/** For the header of a tab. */
export function SettingsButton() {
  const navigation = useNavigation();
  return (
    <IconButton icon={Settings} label="Settings" onPress={() => navigation.navigate('Settings')} />
  );
}

export function SettingsChartButton() {
  const navigation = useNavigation();
  return (
    <ChartButton
      slot="tool"
      icon={Settings}
      label="Settings"
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
