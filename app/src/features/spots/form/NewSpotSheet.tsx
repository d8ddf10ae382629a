import { formatAge, formatDateTime } from '@fishing-chart/core/format/time';
import { getTimeZone } from '@fishing-chart/core/time/zones';
import { useState } from 'react';
import { useAccountStores, useDeviceStores } from '../../../shell/storeContexts';
import { Banner } from '../../../ui/Banner';
import { useToaster } from '../../../ui/Toast';
import { useShowSpot } from '../useShowSpot';
import { createPositionInput, parsePositionInput } from './positionInput';
import type { SpotDraft } from './spotDraft';
import type { SpotFormResult } from './spotForm';
import { SpotFormSheet } from './SpotFormSheet';

export function NewSpotSheet({ draft, onClose }: { draft: SpotDraft; onClose: () => void }) {
  const { clock } = useDeviceStores().device;
  const { preferences, spots } = useAccountStores();
  const { showToast } = useToaster();
  const showSpot = useShowSpot();
  const [createdAtMs] = useState(() => clock.now());
  const position = draft.position
    ? createPositionInput(draft.position, preferences.positionFormat)
    : parsePositionInput('');

  async function saveSpot(result: SpotFormResult) {
    const spot = await spots.collection.create({ ...result, createdAtMs });
    onClose();
    showToast({ message: `Saved ${spot.name}` });
    // A typed position may be far outside the current view.
    if (!draft.position) showSpot(spot);
  }

  const oldFixWarning = draft.oldFixAgeMs !== null && (
    <Banner
      tone="warning"
      title="This position is old"
      message={`The last GPS fix was ${formatAge(draft.oldFixAgeMs)}. You may have moved since.`}
    />
  );
  return (
    <SpotFormSheet
      title="New spot"
      initialValues={{ type: 'fishing', name: draft.suggestedName, depth: '', note: '', position }}
      defaultName={formatDateTime(
        createdAtMs,
        draft.position ? getTimeZone(draft.position) : undefined,
      )}
      saveLabel={oldFixWarning ? 'Save anyway' : 'Save'}
      warning={oldFixWarning}
      onSave={saveSpot}
      onClose={onClose}
    />
  );
}
