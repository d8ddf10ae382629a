import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useAccountStores, useDeviceStores } from '../../shell/storeContexts';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { ListRow } from '../../ui/ListRow';

function describeSignOut(unsyncedWork: string | null): string {
  const syncStatus =
    unsyncedWork === null
      ? 'Everything has synced.'
      : `Not synced yet: ${unsyncedWork}. This stays on the phone, hidden from other accounts, and syncs when you sign in here again.`;
  return `${syncStatus}\n\nYou’ll need signal to sign back in and see the chart.`;
}

export function SignOutRow() {
  const { syncStatus } = useAccountStores();
  const { session } = useDeviceStores();
  const [message, setMessage] = useState<string | null>(null);

  async function openDialog() {
    setMessage(describeSignOut(await syncStatus.describeUnsynced()));
  }

  return (
    <>
      <ListRow icon={LogOut} title="Sign out" onPress={openDialog} />
      {message !== null && (
        <ConfirmDialog
          title="Sign out?"
          message={message}
          confirmLabel="Sign out"
          onConfirm={() => session.signOut()}
          onCancel={() => setMessage(null)}
        />
      )}
    </>
  );
}
