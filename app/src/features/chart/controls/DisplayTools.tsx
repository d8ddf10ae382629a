import BookOpen from 'lucide-react-native/icons/book-open';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useDeviceStores } from '../../../shell/storeContexts';
import { useTheme } from '../../../ui/useTheme';
import { ChartButton } from '../extensions/chartExtensions';
import { ChartKey } from './ChartKey';

export const DisplayTools = observer(function DisplayTools() {
  const { appearance } = useDeviceStores();
  const isNight = useTheme().palette === 'night';
  const [isKeyOpen, setIsKeyOpen] = useState(false);
  return (
    <>
      <ChartButton
        slot="tool"
        icon={isNight ? Sun : Moon}
        label={isNight ? 'Day colours' : 'Night colours'}
        onPress={() => appearance.setPaletteSetting(isNight ? 'day' : 'night')}
      />
      <ChartButton
        slot="tool"
        icon={BookOpen}
        label="Chart key"
        onPress={() => setIsKeyOpen(true)}
      />
      {isKeyOpen && <ChartKey onClose={() => setIsKeyOpen(false)} />}
    </>
  );
});
