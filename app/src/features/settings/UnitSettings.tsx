import { formatLatitude, POSITION_FORMATS } from '@fishing-chart/core/format/position';
import { observer } from 'mobx-react-lite';
import { useAccountStores } from '../../shell/storeContexts';
import { SegmentedControl } from '../../ui/SegmentedControl';

const DEPTH_OPTIONS = [
  { value: 'm', label: 'Metres' },
  { value: 'ft', label: 'Feet' },
] as const;

const SPEED_OPTIONS = [
  { value: 'kn', label: 'Knots' },
  { value: 'km/h', label: 'km/h' },
] as const;

const EXAMPLE_LAT = -36.79167;
const POSITION_OPTIONS = POSITION_FORMATS.map((format) => ({
  value: format,
  label: formatLatitude(EXAMPLE_LAT, format),
}));

export const UnitSettings = observer(function UnitSettings() {
  const { preferences } = useAccountStores();
  return (
    <>
      <SegmentedControl
        label="Depth"
        options={DEPTH_OPTIONS}
        value={preferences.depthUnit}
        onChange={(depthUnit) => preferences.update({ depthUnit })}
      />
      <SegmentedControl
        label="Speed"
        options={SPEED_OPTIONS}
        value={preferences.speedUnit}
        onChange={(speedUnit) => preferences.update({ speedUnit })}
      />
      <SegmentedControl
        label="Positions"
        options={POSITION_OPTIONS}
        value={preferences.positionFormat}
        onChange={(positionFormat) => preferences.update({ positionFormat })}
      />
    </>
  );
});
