import type { Spot } from '@fishing-chart/core/api/spot';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useAccountStores } from '../../../shell/storeContexts';
import { IconButton } from '../../../ui/IconButton';
import { DeleteSpotsDialog } from '../DeleteSpotsDialog';
import {
  createSpotFormValues,
  pickEditedFields,
  type SpotFormResult,
  type SpotFormValues,
} from './spotForm';
import { SpotFormSheet } from './SpotFormSheet';

export function EditSpotSheet({ spot, onClose }: { spot: Spot; onClose: () => void }) {
  const { preferences, spots } = useAccountStores();
  const [initialValues] = useState(() => createSpotFormValues(spot, preferences));
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  async function saveEdits(result: SpotFormResult, values: SpotFormValues) {
    await spots.collection.update(spot.id, pickEditedFields(result, values, initialValues));
    onClose();
  }

  const deleteAction = (
    <>
      <IconButton
        icon={Trash}
        label="Delete spot"
        color="danger"
        size="large"
        onPress={() => setIsConfirmingDelete(true)}
      />
      {isConfirmingDelete && (
        <DeleteSpotsDialog
          spotIds={[spot.id]}
          subject={spot.name}
          onDeleted={onClose}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
  return (
    <SpotFormSheet
      title="Edit spot"
      initialValues={initialValues}
      secondaryAction={deleteAction}
      onSave={saveEdits}
      onClose={onClose}
    />
  );
}
