import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDeviceStores } from '../../../shell/storeContexts';
import { sizes, spacing } from '../../../ui/theme';
import { BottomControls } from './BottomControls';
import { ChartCredit } from './ChartCredit';
import { PanelHost } from './PanelHost';
import { TopControls } from './TopControls';

const MAX_PANEL_HEIGHT_RATIO = 0.46;
const SIDE_PADDING = sizes.largeTarget + spacing.md;

function useMeasuredHeight() {
  const [height, setHeight] = useState(0);
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden screen measures zero.
    if (layout.height > 0) setHeight(Math.round(layout.height));
  }
  return [height, handleLayout] as const;
}

/** Everything that floats over the map. It keeps the camera's target in the part left clear. */
export function ChartControls() {
  const { chartCamera } = useDeviceStores();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [topHeight, handleTopLayout] = useMeasuredHeight();
  const [bottomHeight, handleBottomLayout] = useMeasuredHeight();

  useEffect(() => {
    chartCamera.setPadding({
      top: topHeight + spacing.xl,
      right: SIDE_PADDING,
      bottom: bottomHeight + spacing.xl,
      left: SIDE_PADDING,
    });
  }, [chartCamera, topHeight, bottomHeight]);

  return (
    <View style={[styles.container, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View
        style={[styles.top, { paddingTop: insets.top + spacing.sm }]}
        onLayout={handleTopLayout}
      >
        <TopControls />
      </View>
      <View style={styles.spacer} />
      <BottomControls />
      <View onLayout={handleBottomLayout}>
        <PanelHost maxHeight={windowHeight * MAX_PANEL_HEIGHT_RATIO} />
        <ChartCredit />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
  top: { flexShrink: 1, pointerEvents: 'box-none' },
  spacer: { flex: 1, pointerEvents: 'none' },
});
