import Layers from 'lucide-react-native/icons/layers';
import { EmptyState } from '../../ui/EmptyState';

export function DeletedSetState() {
  return (
    <EmptyState
      icon={Layers}
      title="This set was deleted"
      message="You can restore it in Settings for 30 days."
    />
  );
}
