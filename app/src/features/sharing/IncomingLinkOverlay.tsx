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

/** Opens the pending link. Mount it after `DownloadsOverlay`, whose first-run screen it replaces. */
export const IncomingLinkOverlay = observer(function IncomingLinkOverlay() {
  const navigation = useNavigation();
  const { incomingLinks } = useDeviceStores();
  const link = incomingLinks.pendingLink;
  const isValidInvite =
    link?.kind === 'invite' && inviteCodeSchema.safeParse(link.fragment).success;
  const dismissLink = () => incomingLinks.dismissLink();

  useEffect(() => {
    if (isValidInvite) {
      navigation.navigate('Invite', { code: link.fragment });
      incomingLinks.dismissLink();
    } else if (link) {
      navigation.navigate('Tabs', { screen: 'Chart' }, { pop: true });
    }
  }, [incomingLinks, isValidInvite, link, navigation]);

  if (!link || isValidInvite) return null;
  if (link.kind === 'invite') return <LinkProblemPanel problem="altered" onClose={dismissLink} />;
  return <SpotLinkPanel link={link} onClose={dismissLink} />;
});
