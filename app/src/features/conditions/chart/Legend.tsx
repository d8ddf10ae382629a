import { formatDepth, formatSpeed } from '@fishing-chart/core/format/quantities';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useAccountStores } from '../../../shell/storeContexts';
import { useDataColors } from '../../../ui/useDataColors';
import { Text } from '../../../ui/Text';
import type { Units } from '../describeConditions';
import { getColorScale, type LayerName } from './overlayLayers';

function formatStop(layerName: LayerName, value: number, units: Units): string {
  switch (layerName) {
    case 'wind':
      return formatSpeed(value, units.speedUnit, 0).text;
    case 'swell':
      return formatDepth(value, units.depthUnit).text;
    case 'rain':
      return `${value} mm/h`;
    case 'tide':
      return value === 1 ? 'Rising' : 'Falling';
  }
}

export const Legend = observer(function Legend({ layerName }: { layerName: LayerName }) {
  const { preferences } = useAccountStores();
  return (
    <View role="group" aria-label="Legend" style={styles.legend}>
      {getColorScale(layerName, useDataColors()).map(({ value, color }) => (
        <View key={value} style={[styles.stop, { borderColor: color }]}>
          <Text variant="small" color="textMuted" align="center">
            {formatStop(layerName, value, preferences)}
          </Text>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: { flexDirection: 'row' },
  stop: { flex: 1, borderTopWidth: 6 },
});
