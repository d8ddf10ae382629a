import { useAccountStores, useDeviceStores } from '../../shell/storeContexts';

/** Returns a function that makes a personal invite link and opens the system share sheet. */
export function useSharePersonalInvite(): () => Promise<void> {
  const { sharing } = useDeviceStores().device;
  const { crews } = useAccountStores().messages;
  return async () => {
    const url = await crews.createPersonalInvite();
    await sharing.shareText(`Add me on Offline Fishing Chart, to swap spots and catches:\n${url}`);
  };
}
