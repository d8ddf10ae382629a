import {
  CLOSED_AREA_RULES,
  isActivityBanned,
  type RestrictedActivity,
} from '@fishing-chart/core/base/closedAreas';
import type { Position } from '@fishing-chart/core/geo/position';
import { observer } from 'mobx-react-lite';
import { useDeviceStores } from '../../shell/storeContexts';
import { Banner } from '../../ui/Banner';
import { describeProvenance } from './describeClosedArea';

interface ClosedAreaWarningProps {
  position: Position;
  /** Warns only of areas that ban this. Without it, warns of every area. */
  activity?: RestrictedActivity;
}

/** Renders nothing outside the known areas: the data is too incomplete to say that water is open. */
export const ClosedAreaWarning = observer(function ClosedAreaWarning({
  position,
  activity,
}: ClosedAreaWarningProps) {
  const { closedAreas, device } = useDeviceStores();
  return closedAreas
    .findAreasAt(position)
    .filter((area) => !activity || isActivityBanned(area, activity))
    .map((area) => {
      const { summary, rulesUrl } = CLOSED_AREA_RULES[area.kind];
      return (
        <Banner
          key={area.name}
          tone="warning"
          title={`Inside ${area.name}`}
          message={`${summary} ${describeProvenance(area)}`}
          action={{ label: 'Rules', onPress: () => device.links.openUrl(rulesUrl) }}
        />
      );
    });
});
