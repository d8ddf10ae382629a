import type { Spot } from '@fishing-chart/core/api/spot';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useCallback, useState } from 'react';
import { useAccountStores } from '../../../shell/storeContexts';
import { useLiveQuery } from '../../../shell/useLiveQuery';
import { Banner } from '../../../ui/Banner';
import { IconButton } from '../../../ui/IconButton';
import { DeleteSpotsDialog } from '../DeleteSpotsDialog';
import {
  createSpotFormValues,
  pickEditedFields,
  type SpotFormResult,
  type SpotFormValues,
} from './spotForm';
import { SpotFormSheet } from './SpotFormSheet';

/** `spot` is as it was when the form opened. */
export const EditSpotSheet = observer(function EditSpotSheet({
  spot,
  onClose,
}: {
  spot: Spot;
  onClose: () => void;
}) {
  const { preferences, spots } = useAccountStores();
  const [initialValues] = useState(() => createSpotFormValues(spot, preferences));
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const query = useLiveQuery(useCallback(() => spots.getSpots([spot.id]), [spots, spot.id]));
  const isDeleted = query.result?.length === 0;

  async function saveEdits(result: SpotFormResult, values: SpotFormValues) {
    await spots.collection.restoreAndUpdate(
      spot.id,
      pickEditedFields(result, values, initialValues),
    );
    onClose();
  }

  const deletedWarning = (
    <Banner
      tone="warning"
      title="Deleted on another device"
      message="Saving brings this spot back, with your changes."
    />
  );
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
      saveLabel={isDeleted ? 'Restore and save' : 'Save'}
      warning={isDeleted && deletedWarning}
      secondaryAction={!isDeleted && deleteAction}
      onSave={saveEdits}
      onClose={onClose}
    />
  );
});
