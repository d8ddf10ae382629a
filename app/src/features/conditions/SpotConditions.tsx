import type { Position } from '@fishing-chart/core/geo/position';
import { observer } from 'mobx-react-lite';
import { useDeviceStores } from '../../shell/storeContexts';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { ConditionReadout } from './ConditionReadout';
import { describeTideSource } from './describeSources';
import { ForecastStatus } from './ForecastStatus';
import { useOutlook } from './useOutlook';

/** The tide, the wind and the next bite at a spot, now. */
export const SpotConditions = observer(function SpotConditions({
  position,
}: {
  position: Position;
}) {
  const { time } = useDeviceStores().conditions;
  const outlook = useOutlook(position);
  return (
    <Column gap="xs">
      <ConditionReadout name="tide" outlook={outlook} time="now" />
      <ConditionReadout name="wind" outlook={outlook} time="now" />
      <ConditionReadout name="bite" outlook={outlook} time="now" />
      <Text variant="caption" color="textMuted">
        {describeTideSource(outlook, time.nowMs)}
      </Text>
      <ForecastStatus outlook={outlook} />
    </Column>
  );
});
