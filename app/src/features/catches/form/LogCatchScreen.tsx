import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useEffect, useLayoutEffect, useState } from 'react';
import { LiveQuery } from '../../../data/LiveQuery';
import { useAccountStores, useDeviceStores } from '../../../shell/storeContexts';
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
  const { showToast } = useToaster();

  const [draftQuery] = useState(() => {
    const request = { catchId, spotId, fix: position.currentFix, nowMs: device.clock.now() };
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

  const draft = draftQuery.result;
  if (!draft) return <QueryPlaceholder query={draftQuery} subject="your catches" />;

  const saveCatch = async (input: CatchInput) => {
    if (catchId)
      await catchLog.catches.updateCatch(catchId, pickEditedFields(input, draft.original));
    else await catchLog.catches.createCatch(input);
    showToast({ message: `${input.species} saved${input.place ? '' : ', with no place'}` });
    navigation.goBack();
  };
  return (
    <CatchForm catchId={catchId} draft={draft} cameraResult={cameraResult} onSave={saveCatch} />
  );
});
