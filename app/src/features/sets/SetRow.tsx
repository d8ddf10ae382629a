import { formatCount } from '@fishing-chart/core/format/quantities';
import Layers from 'lucide-react-native/icons/layers';
import { ListRow } from '../../ui/ListRow';
import type { SetSummary } from './SetStore';

export function SetRow({ set, onPress }: { set: SetSummary; onPress: () => unknown }) {
  return (
    <ListRow
      icon={Layers}
      title={set.name}
      subtitle={formatCount(set.spotCount, 'spot')}
      onPress={onPress}
    />
  );
}
