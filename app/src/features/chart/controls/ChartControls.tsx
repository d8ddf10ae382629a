import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDeviceStores } from '../../../shell/storeContexts';
import { radii, sizes, spacing } from '../../../ui/theme';
import { useChartContext } from '../extensions/chartContext';
import { observeDerived } from '../observeDerived';
import { BottomControls } from './BottomControls';
import { CONTROL_INSET } from './ChartControl';
import { ChartCredit } from './ChartCredit';
import { PanelHost } from './PanelHost';
import { TopControls } from './TopControls';

/** Of the chart's own height, which the tab bar and the anchor watch's bar reduce. */
const BOTTOM_PANEL_MAX_HEIGHT_RATIO = 0.5;
const SIDE_PANEL_WIDTH = 360;
/** From this window width, a panel beside the chart leaves at least as much again in view. */
const SIDE_PANEL_MIN_WINDOW_WIDTH = 2 * SIDE_PANEL_WIDTH;
const SIDE_PANEL_RIGHT_EDGE = spacing.md + SIDE_PANEL_WIDTH;
/** On a shorter chart, such as a phone held sideways, a side panel needs the banners' space too. */
const BANNERS_ABOVE_PANEL_MIN_HEIGHT = 480;
const READOUTS_HEIGHT = sizes.largeTarget + spacing.md;
/**
 * More than the three stacked buttons need. Banners shrink to leave them exactly that, so a clipped
 * banner always measures below this.
 */
const STACKED_CONTROLS_MIN_HEIGHT = 3 * sizes.largeTarget + spacing.xl;
const SIDE_PADDING = sizes.largeTarget + spacing.md;

function useMeasuredHeight(initialHeight = 0) {
  const [height, setHeight] = useState(initialHeight);
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden screen measures zero.
    if (layout.height > 0) setHeight(Math.round(layout.height));
  }
  return [height, handleLayout] as const;
}

/** Everything that floats over the map. It keeps the camera's target in the part left clear. */
export const ChartControls = observer(function ChartControls() {
  const { chartCamera } = useDeviceStores();
  const { registry } = useChartContext();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [chartHeight, handleChartLayout] = useMeasuredHeight(height);
  const [topHeight, handleTopLayout] = useMeasuredHeight();
  const [middleHeight, handleMiddleLayout] = useMeasuredHeight();
  const [creditHeight, handleCreditLayout] = useMeasuredHeight();

  const hasPanel = observeDerived(() => registry.panels.size > 0);
  const isWide = width > height && width >= SIDE_PANEL_MIN_WINDOW_WIDTH;
  const isCompact = middleHeight > 0 && middleHeight < STACKED_CONTROLS_MIN_HEIGHT;
  const hasSidePanel = hasPanel && isWide;
  const coveredWidth = hasSidePanel ? insets.left + SIDE_PANEL_WIDTH : 0;
  const bottomHeight = middleHeight > 0 ? Math.max(0, chartHeight - topHeight - middleHeight) : 0;
  const isPanelBesideBanners = hasSidePanel && chartHeight < BANNERS_ABOVE_PANEL_MIN_HEIGHT;
  const sidePanelTop = isPanelBesideBanners ? insets.top + READOUTS_HEIGHT : topHeight;
  const sidePanelBottom = creditHeight + CONTROL_INSET;
  const sidePanelFrame = {
    left: insets.left + spacing.md,
    bottom: sidePanelBottom,
    maxHeight: chartHeight - sidePanelTop - sidePanelBottom,
  };
  const bottomPanelFrame = { maxHeight: chartHeight * BOTTOM_PANEL_MAX_HEIGHT_RATIO };

  useEffect(() => {
    chartCamera.setPadding({
      top: topHeight + spacing.xl,
      right: SIDE_PADDING,
      bottom: bottomHeight + (isCompact ? sizes.target : spacing.xl),
      left: coveredWidth + SIDE_PADDING,
    });
  }, [chartCamera, topHeight, bottomHeight, coveredWidth, isCompact]);

  return (
    <View
      style={[styles.fill, { paddingLeft: insets.left, paddingRight: insets.right }]}
      onLayout={handleChartLayout}
    >
      <View
        style={[styles.top, { paddingTop: insets.top + spacing.sm }]}
        onLayout={handleTopLayout}
      >
        <TopControls noticeIndent={isPanelBesideBanners ? SIDE_PANEL_RIGHT_EDGE : 0} />
      </View>
      <View
        style={[styles.middle, hasSidePanel && styles.besidePanel]}
        onLayout={handleMiddleLayout}
      >
        <BottomControls isCompact={isCompact} />
      </View>
      {/* One host for both layouts: remounting it on rotation would close the panel's sheets. */}
      <PanelHost
        style={isWide ? [styles.sidePanel, sidePanelFrame] : [styles.bottomPanel, bottomPanelFrame]}
      />
      <View onLayout={handleCreditLayout}>
        <ChartCredit />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1, pointerEvents: 'box-none' },
  top: { flexShrink: 1, pointerEvents: 'box-none' },
  middle: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingBottom: CONTROL_INSET,
    pointerEvents: 'box-none',
  },
  besidePanel: { paddingLeft: SIDE_PANEL_RIGHT_EDGE },
  sidePanel: {
    position: 'absolute',
    width: SIDE_PANEL_WIDTH,
    paddingBottom: spacing.sm,
    borderRadius: radii.panel,
  },
  bottomPanel: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
  },
});
