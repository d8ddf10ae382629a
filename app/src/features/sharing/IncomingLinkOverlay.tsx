import { inviteCodeSchema } from '@fishing-chart/core/api/invites';
import type { IncomingLink } from '@fishing-chart/core/links/incomingLink';
import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useCallback, useEffect } from 'react';
import { useDeviceStores } from '../../shell/storeContexts';
import { useLiveQuery } from '../../shell/useLiveQuery';
import { LinkProblemPanel } from './LinkProblemPanel';
import { ReceivedSpotPanel } from './ReceivedSpotPanel';

interface SpotLinkPanelProps {
  link: IncomingLink;
  onClose: () => void;
}

const SpotLinkPanel = observer(function SpotLinkPanel({ link, onClose }: SpotLinkPanelProps) {
  const { linkVerifier } = useDeviceStores();
  const query = useLiveQuery(
    useCallback(() => linkVerifier.verifyLink(link.fragment), [linkVerifier, link]),
  );
  const { result, hasFailed } = query;
  if (result?.status === 'valid') return <ReceivedSpotPanel spot={result.spot} onClose={onClose} />;

  const problem = hasFailed ? 'failed' : result?.status;
  if (!problem) return null;
  const canRetry = problem === 'failed' || problem === 'keys_unavailable';
  return (
    <LinkProblemPanel
      problem={problem}
      onRetry={canRetry ? () => query.run() : undefined}
      onClose={onClose}
    />
  );
});

function isValidInvite({ kind, fragment }: IncomingLink): boolean {
  return kind === 'invite' && inviteCodeSchema.safeParse(fragment).success;
}

/** Navigates to where the pending link is shown: the Invite screen, or the chart. */
export const IncomingLinkOpener = observer(function IncomingLinkOpener() {
  const navigation = useNavigation();
  const { incomingLinks } = useDeviceStores();
  const link = incomingLinks.pendingLink;

  useEffect(() => {
    if (!link) return;
    if (isValidInvite(link)) {
      navigation.navigate('Invite', { code: link.fragment });
      incomingLinks.dismissLink();
    } else {
      navigation.navigate('Tabs', { screen: 'Chart' }, { pop: true });
    }
  }, [incomingLinks, link, navigation]);

  return null;
});

export const IncomingLinkOverlay = observer(function IncomingLinkOverlay() {
  const { incomingLinks } = useDeviceStores();
  const link = incomingLinks.pendingLink;
  const dismissLink = () => incomingLinks.dismissLink();

  if (!link || isValidInvite(link)) return null;
  if (link.kind === 'invite') return <LinkProblemPanel problem="altered" onClose={dismissLink} />;
  return <SpotLinkPanel link={link} onClose={dismissLink} />;
});
