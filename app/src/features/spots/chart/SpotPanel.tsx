import type { Spot } from '@fishing-chart/core/api/spot';
import { formatPosition } from '@fishing-chart/core/format/position';
import { formatDate } from '@fishing-chart/core/format/time';
import Pencil from 'lucide-react-native/icons/pencil';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAccountStores } from '../../../shell/storeContexts';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { ChartPanel } from '../../chart/extensions/chartExtensions';
import { ClosedAreaWarning } from '../../closedAreas/ClosedAreaWarning';
import { formatSpotSummary } from '../spotTypes';
import { BearingReadouts } from './BearingReadouts';

/** What other features add to Spot Detail. The shell supplies these. */
export interface SpotPanelSlots {
  /** Buttons in the row that stays in view. */
  renderActions?: (spot: Spot) => ReactNode;
  /** Content that scrolls beneath the spot's own fields. */
  renderSections?: (spot: Spot) => ReactNode;
}

interface SpotPanelProps extends SpotPanelSlots {
  spot: Spot;
  onEdit: () => void;
}

export const SpotPanel = observer(function SpotPanel({
  spot,
  onEdit,
  renderActions,
  renderSections,
}: SpotPanelProps) {
  const { preferences, spots } = useAccountStores();
  const positionText = formatPosition(spot.position, preferences.positionFormat);

  const actions = (
    <Row gap="sm">
      <Button label="Edit" icon={Pencil} variant="secondary" size="large" onPress={onEdit} />
      {renderActions?.(spot)}
    </Row>
  );
  return (
    <ChartPanel
      title={spot.name}
      subtitle={formatSpotSummary(spot, preferences.depthUnit)}
      isTransient
      onClose={() => spots.selectSpot(null)}
      footer={actions}
    >
      <BearingReadouts target={spot.position} />
      <ClosedAreaWarning position={spot.position} />
      {spot.note !== '' && <Text selectable>{spot.note}</Text>}
      <Text selectable variant="caption" color="textMuted">
        {positionText} · Saved {formatDate(spot.createdAtMs)}
      </Text>
      {renderSections?.(spot)}
    </ChartPanel>
  );
});
