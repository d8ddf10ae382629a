import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useEffect, useLayoutEffect, useState } from 'react';
import { LiveQuery } from '../../../data/LiveQuery';
import { useAccountStores, useDeviceStores } from '../../../shell/storeContexts';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { QueryPlaceholder } from '../../../ui/QueryPlaceholder';
import { useToaster } from '../../../ui/Toast';
import type { CatchInput } from '../CatchStore';
import { loadCatchDraft } from './catchDraft';
import { CatchForm, type CameraResult } from './CatchForm';
import { pickEditedFields } from './catchFormSchema';

type LogCatchParams = { catchId?: string; spotId?: string; cameraResult?: CameraResult };

export const LogCatchScreen = observer(function LogCatchScreen({
  route,
}: StaticScreenProps<LogCatchParams>) {
  const { catchId, spotId, cameraResult } = route.params;
  const navigation = useNavigation();
  const { device, position } = useDeviceStores();
  const { catchLog, spots } = useAccountStores();
  const { catches } = catchLog;
  const { showError, showToast } = useToaster();
  const [isSaved, setIsSaved] = useState(false);
  const [inputAwaitingRestore, setInputAwaitingRestore] = useState<CatchInput | null>(null);

  const [draftQuery] = useState(() => {
    const request = {
      catchId,
      spotId,
      fix: position.currentFix,
      nowMs: device.clock.now(),
      unsavedForm: catchLog.unsavedCatch.form,
    };
    return new LiveQuery(
      () => loadCatchDraft(catchLog.catches, spots, request),
      device.crashReporter,
    );
  });
  // Run once, not started: the form must not change under the user.
  useEffect(() => void draftQuery.run(), [draftQuery]);
  useLayoutEffect(() => {
    if (catchId) navigation.setOptions({ title: 'Edit catch' });
  }, [catchId, navigation]);
  // An effect, so that the form's guard is released first.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const draft = draftQuery.result;
  if (!draft) return <QueryPlaceholder query={draftQuery} subject="your catches" />;

  const saveCatch = async (input: CatchInput) => {
    if (catchId) await catches.updateCatch(catchId, pickEditedFields(input, draft.original));
    else await catches.createCatch(input);
    // Awaited, so that a catch reported as saved is never reopened as unsaved.
    await catchLog.unsavedCatch.clearForm().catch(showError);
    showToast({ message: `${input.species} saved${input.place ? '' : ', with no place'}` });
    setIsSaved(true);
  };
  const requestSave = async (input: CatchInput) => {
    if (catchId && !(await catches.collection.get(catchId))) setInputAwaitingRestore(input);
    else await saveCatch(input);
  };
  const restoreAndSave = async (id: string, input: CatchInput) => {
    await catches.collection.restoreMany([id]);
    setInputAwaitingRestore(null);
    await saveCatch(input);
  };
  return (
    <>
      <CatchForm
        catchId={catchId}
        draft={draft}
        cameraResult={cameraResult}
        isSaved={isSaved}
        onSave={requestSave}
      />
      {catchId && inputAwaitingRestore && (
        <ConfirmDialog
          title="Restore this catch?"
          message="It was deleted on another device while you were editing it."
          confirmLabel="Restore and save"
          onConfirm={() => restoreAndSave(catchId, inputAwaitingRestore)}
          onCancel={() => setInputAwaitingRestore(null)}
        />
      )}
    </>
  );
});
