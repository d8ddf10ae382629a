import type { Spot } from '@fishing-chart/core/api/spot';
import { formatCompassPoint, formatDistance } from '@fishing-chart/core/format/quantities';
import { getBearingDeg, getDistanceM } from '@fishing-chart/core/geo/greatCircle';
import type { Position } from '@fishing-chart/core/geo/position';
import { useIsFocused } from '@react-navigation/native';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { useAccountStores, useDeviceStores } from '../../../shell/storeContexts';
import { Icon } from '../../../ui/Icon';
import { ListRow } from '../../../ui/ListRow';
import { Text } from '../../../ui/Text';
import { sizes } from '../../../ui/theme';
import { SpotSymbol } from '../spotIcons';
import { formatSpotSummary } from '../spotTypes';
import { useShowSpot } from '../useShowSpot';

const LiveDistance = observer(function LiveDistance({ target }: { target: Position }) {
  const { position } = useDeviceStores();
  // A hidden tab stays mounted, and would otherwise render every row on every fix.
  const fix = useIsFocused() ? position.currentFix : null;
  if (!fix) return null;
  return (
    <View>
      <Text variant="bodyStrong" align="right">
        {formatDistance(getDistanceM(fix, target)).text}
      </Text>
      <Text variant="caption" color="textMuted" align="right">
        {formatCompassPoint(getBearingDeg(fix, target))}
      </Text>
    </View>
  );
});

export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  return (
    <View role="img" aria-label={isSelected ? 'Selected' : 'Not selected'}>
      <Icon
        icon={isSelected ? SquareCheck : Square}
        color={isSelected ? 'accent' : 'outline'}
        size={sizes.largeIcon}
      />
    </View>
  );
}

export const SpotRow = observer(function SpotRow({ spot }: { spot: Spot }) {
  const { closedAreas } = useDeviceStores();
  const { preferences, spotList } = useAccountStores();
  const showSpot = useShowSpot();
  const { selectedIds } = spotList;
  const toggleSelected = () => spotList.toggleSelected(spot.id);

  return (
    <ListRow
      title={spot.name}
      subtitle={formatSpotSummary(spot, preferences.depthUnit)}
      leading={<SpotSymbol type={spot.type} />}
      trailing={
        selectedIds ? (
          <SelectionMark isSelected={selectedIds.has(spot.id)} />
        ) : (
          <LiveDistance target={spot.position} />
        )
      }
      onPress={selectedIds ? toggleSelected : () => showSpot(spot)}
      onLongPress={toggleSelected}
    >
      {closedAreas.isFishingBannedAt(spot.position) && (
        <Text variant="label" color="danger">
          In a no-fishing area
        </Text>
      )}
    </ListRow>
  );
});
