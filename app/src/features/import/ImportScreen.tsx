import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { useAccountStores } from '../../shell/storeContexts';
import { DiscardGuard } from '../../ui/DiscardGuard';
import { LoadingState } from '../../ui/LoadingState';
import { ChooseStep } from './ChooseStep';
import { DoneStep } from './DoneStep';
import { PreviewStep } from './PreviewStep';

export const ImportScreen = observer(function ImportScreen() {
  const { markImport } = useAccountStores();
  const { state } = markImport;
  // Held here, so that the text is still there to correct after a preview or an undo.
  const [pastedText, setPastedText] = useState('');
  useEffect(() => () => markImport.resetState(), [markImport]);

  return (
    <>
      {state.step === 'choose' && (
        <ChooseStep refusal={state.refusal} pastedText={pastedText} onChangeText={setPastedText} />
      )}
      {state.step === 'reading' && <LoadingState message="Reading your marks…" />}
      {state.step === 'preview' && <PreviewStep preview={state} />}
      {state.step === 'done' && <DoneStep completedImport={state} />}
      <DiscardGuard hasUnsavedChanges={pastedText !== '' && state.step !== 'done'} />
    </>
  );
});
