import { observer } from 'mobx-react-lite';
import { useDeviceStores } from '../../shell/storeContexts';
import { Banner } from '../../ui/Banner';

const TITLES = { spot: 'A shared spot is waiting', invite: 'An invite is waiting' };

/** For the sign-in screen. */
export const PendingLinkBanner = observer(function PendingLinkBanner() {
  const { pendingLink } = useDeviceStores().incomingLinks;
  if (!pendingLink) return null;
  return (
    <Banner title={TITLES[pendingLink.kind]} message="Sign in or create an account to open it." />
  );
});
