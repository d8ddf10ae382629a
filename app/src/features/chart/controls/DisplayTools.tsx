import Compass from 'lucide-react-native/icons/compass';
import Moon from 'lucide-react-native/icons/moon';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import Sun from 'lucide-react-native/icons/sun';
import { observer } from 'mobx-react-lite';
import { useDeviceStores } from '../../../shell/storeContexts';
import { useTheme } from '../../../ui/useTheme';
import { ChartButton } from '../extensions/chartExtensions';

export const DisplayTools = observer(function DisplayTools() {
  const { appearance, chartCamera } = useDeviceStores();
  const isNight = useTheme().palette === 'night';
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
        icon={chartCamera.isCourseUp ? Compass : Navigation2}
        label={chartCamera.isCourseUp ? 'North-up' : 'Course-up'}
        onPress={() => chartCamera.toggleCourseUp()}
      />
    </>
  );
});
