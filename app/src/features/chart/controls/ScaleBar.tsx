import { chooseScaleBar, getMetersPerPixel } from '@fishing-chart/core/chart/scale';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { useDeviceStores } from '../../../shell/storeContexts';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { compactFontScale, radii, spacing } from '../../../ui/theme';
import { createStyleHook } from '../../../ui/useTheme';
import { observeDerived } from '../observeDerived';

const MAX_WIDTH_PX = 96;

const NorthArrow = observer(function NorthArrow() {
  const { chartCamera } = useDeviceStores();
  const bearingDeg = observeDerived(() => Math.round(chartCamera.viewport?.bearingDeg ?? 0));
  if (bearingDeg === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label="North arrow"
      style={{ alignItems: 'center', transform: [{ rotate: `${-bearingDeg}deg` }] }}
    >
      <Icon icon={ArrowUp} size={spacing.lg} />
      <Text variant="small" allowFontScaling={false}>
        N
      </Text>
    </View>
  );
});

export const ScaleBar = observer(function ScaleBar() {
  const styles = useStyles();
  const { chartCamera } = useDeviceStores();
  const scale = observeDerived(() => {
    const { viewport } = chartCamera;
    return (
      viewport &&
      chooseScaleBar(getMetersPerPixel(viewport.center.lat, viewport.zoom), MAX_WIDTH_PX)
    );
  });
  if (!scale) return null;
  return (
    <Row gap="sm" style={styles.plate}>
      <View accessible role="img" aria-label={`Scale ${scale.label}`}>
        <Text variant="small" maxFontSizeMultiplier={compactFontScale}>
          {scale.label}
        </Text>
        <View style={[styles.bar, { width: scale.widthPx }]} />
      </View>
      <NorthArrow />
    </Row>
  );
});

const useStyles = createStyleHook((colors) => ({
  plate: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.text },
}));
