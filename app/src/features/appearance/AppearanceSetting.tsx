import { observer } from 'mobx-react-lite';
import { useDeviceStores } from '../../shell/storeContexts';
import { SegmentedControl } from '../../ui/SegmentedControl';

const OPTIONS = [
  { value: 'system', label: 'Match phone' },
  { value: 'day', label: 'Day' },
  { value: 'night', label: 'Night' },
] as const;

export const AppearanceSetting = observer(function AppearanceSetting() {
  const { appearance } = useDeviceStores();
  return (
    <SegmentedControl
      label="Colours"
      options={OPTIONS}
      value={appearance.paletteSetting}
      onChange={(setting) => appearance.setPaletteSetting(setting)}
    />
  );
});
