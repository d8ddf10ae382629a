import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import FishOff from 'lucide-react-native/icons/fish-off';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAccountStores } from '../../../shell/storeContexts';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { Row } from '../../../ui/layout';
import { SearchField } from '../../../ui/SearchField';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { SPOT_TYPE_OPTIONS } from '../spotIcons';
import { SPOT_ORDERS, type SpotOrder } from './SpotListStore';

const ORDER_LABELS: Record<SpotOrder, string> = {
  date: 'Newest',
  distance: 'Nearest',
  name: 'A to Z',
};

const SortButton = observer(function SortButton() {
  const { spotList } = useAccountStores();
  const [isOpen, setIsOpen] = useState(false);
  const label = ORDER_LABELS[spotList.order];

  return (
    <>
      <Button
        variant="secondary"
        icon={ArrowDownUp}
        label={label}
        accessibilityLabel={`Sort: ${label}`}
        style={styles.sortButton}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Sort spots" onClose={() => setIsOpen(false)}>
          <SegmentedControl
            label="Order"
            isLabelHidden
            options={SPOT_ORDERS.map((value) => ({ value, label: ORDER_LABELS[value] }))}
            value={spotList.order}
            onChange={(order) => {
              spotList.setOrder(order);
              setIsOpen(false);
            }}
          />
          <Text variant="caption" color="textMuted">
            Nearest is from the boat or, without GPS, from the middle of the chart.
          </Text>
        </Sheet>
      )}
    </>
  );
});

const FilterChips = observer(function FilterChips() {
  const { spotList } = useAccountStores();
  const { type, isNoFishingOnly } = spotList;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      {SPOT_TYPE_OPTIONS.map(({ value, label, icon }) => (
        <Chip
          key={value}
          label={label}
          icon={icon}
          isSelected={type === value}
          onPress={() => spotList.setFilter({ type: type === value ? null : value })}
        />
      ))}
      <Chip
        label="In no-fishing areas"
        icon={FishOff}
        isSelected={isNoFishingOnly}
        onPress={() => spotList.setFilter({ isNoFishingOnly: !isNoFishingOnly })}
      />
    </ScrollView>
  );
});

export const SpotFilters = observer(function SpotFilters() {
  const { spotList } = useAccountStores();
  return (
    <View>
      <Row gap="sm" style={styles.searchRow}>
        <View style={styles.search}>
          <SearchField
            label="Search spots"
            value={spotList.filter.searchText}
            onChangeText={(text) => spotList.setFilter({ searchText: text })}
          />
        </View>
        <SortButton />
      </Row>
      <FilterChips />
    </View>
  );
});

const styles = StyleSheet.create({
  searchRow: { paddingHorizontal: spacing.lg },
  search: { flex: 1 },
  sortButton: { paddingHorizontal: spacing.md },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
