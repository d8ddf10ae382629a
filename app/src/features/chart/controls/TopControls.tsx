import { observer } from 'mobx-react-lite';
import { ScrollView, StyleSheet, View } from 'react-native';
import { floatingShadow, radii, sizes, spacing } from '../../../ui/theme';
import { Instruments } from '../boat/Instruments';
import { useChartContext } from '../extensions/chartContext';
import { ChartControl, CONTROL_INSET } from './ChartControl';
import { PlaceSearchButton } from './PlaceSearch';

const EmergencyButtons = observer(function EmergencyButtons() {
  const buttons = useChartContext().registry.listButtons('emergency');
  return buttons.map(({ icon, label, onPress }) => (
    <ChartControl key={label} icon={icon} label={label} color="danger" onPress={onPress} />
  ));
});

const Indicators = observer(function Indicators() {
  const { indicators } = useChartContext().registry;
  return [...indicators].map(([key, indicator]) => (
    <View key={key} style={styles.indicator}>
      {indicator.children}
    </View>
  ));
});

const Banners = observer(function Banners() {
  const banners = useChartContext().registry.listBanners();
  if (banners.length === 0) return null;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.bannerList}
      contentContainerStyle={styles.bannerContent}
    >
      {banners.map(([key, banner]) => (
        <View key={key} style={styles.banner}>
          {banner.children}
        </View>
      ))}
    </ScrollView>
  );
});

/** `noticeIndent` moves the indicators and banners right, clear of a side panel. */
export function TopControls({ noticeIndent }: { noticeIndent: number }) {
  return (
    <>
      <View style={styles.row}>
        <View style={styles.instruments}>
          <Instruments />
        </View>
        <PlaceSearchButton />
        <EmergencyButtons />
      </View>
      <View style={[styles.notices, { marginLeft: noticeIndent }]}>
        <Indicators />
        <Banners />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingLeft: spacing.md,
    paddingRight: CONTROL_INSET,
    pointerEvents: 'box-none',
  },
  instruments: { flex: 1, alignItems: 'flex-start', pointerEvents: 'box-none' },
  notices: { flexShrink: 1, pointerEvents: 'box-none' },
  // An indicator's target is taller than its visible part, and overlaps the gaps around it.
  indicator: {
    alignSelf: 'flex-start',
    marginHorizontal: spacing.md,
    marginVertical: -CONTROL_INSET,
  },
  bannerList: { flexGrow: 0, maxWidth: sizes.maxContentWidth },
  bannerContent: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  banner: { ...floatingShadow, borderRadius: radii.control },
});
