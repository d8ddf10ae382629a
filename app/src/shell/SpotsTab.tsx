import { AddToSetButton } from '../features/sets/AddToSetButton';
import { SetsButton } from '../features/sets/SetsButton';
import { ShareSelectionButton } from '../features/sharing/shareButtons';
import { SpotsScreen } from '../features/spots/list/SpotsScreen';

export function SpotsTab() {
  return (
    <SpotsScreen
      headerActions={<SetsButton />}
      renderBulkActions={(spotIds) => (
        <>
          <ShareSelectionButton spotIds={spotIds} />
          <AddToSetButton spotIds={spotIds} />
        </>
      )}
    />
  );
}
