import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useAccountStores } from '../../../shell/storeContexts';
import { DiscardDialog } from '../../../ui/DiscardGuard';
import { useToaster } from '../../../ui/Toast';
import type { CatchInput } from '../CatchStore';
import type { CatchFormValues } from './catchFormSchema';

interface UnsavedCatchGuardProps {
  catchId?: string;
  original: CatchInput;
  control: Control<CatchFormValues, unknown, CatchInput>;
  hasUnsavedChanges: boolean;
}

/** Stores the form while it has unsaved changes, and asks before its screen is left. */
export function UnsavedCatchGuard({
  catchId,
  original,
  control,
  hasUnsavedChanges,
}: UnsavedCatchGuardProps) {
  const navigation = useNavigation();
  const { unsavedCatch } = useAccountStores().catchLog;
  const { showError } = useToaster();
  // Every field has a default value, so none is absent.
  const values = useWatch({ control }) as CatchFormValues;
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  // No cleanup: Android also unmounts the form when it destroys the activity behind the gallery.
  useEffect(() => {
    if (hasUnsavedChanges) unsavedCatch.storeForm({ catchId, original, values }).catch(showError);
    else unsavedCatch.clearForm().catch(showError);
  }, [catchId, hasUnsavedChanges, original, showError, unsavedCatch, values]);

  if (!blockedAction) return null;
  const discardForm = () => {
    unsavedCatch.clearForm().catch(showError);
    navigation.dispatch(blockedAction);
  };
  return <DiscardDialog onDiscard={discardForm} onCancel={() => setBlockedAction(null)} />;
}
