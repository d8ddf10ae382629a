import type { SpotSnapshot } from '@fishing-chart/core/api/snapshots';
import Share2 from 'lucide-react-native/icons/share-2';
import { useDeviceStores } from '../../shell/storeContexts';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { formatShareText, MAX_TEXT_SPOT_COUNT } from './shareText';

interface ShareLinkSectionProps {
  snapshots: SpotSnapshot[];
  signaturesById: ReadonlyMap<string, string>;
}

function describeMissingLinks(spotCount: number, linkCount: number): string {
  return spotCount === 1
    ? 'This spot gets its link once it has synced. You can still send its name and position.'
    : `Until they sync, ${spotCount - linkCount} of these will go as a name and position with no link.`;
}

function formatButtonLabel(spotCount: number, linkCount: number): string {
  if (spotCount === 1) return linkCount > 0 ? 'Send a link' : 'Send name and position';
  return linkCount > 0 ? 'Send links' : 'Send names and positions';
}

/** Sends spots as text through the system share sheet. */
export function ShareLinkSection({ snapshots, signaturesById }: ShareLinkSectionProps) {
  const { network, sharing } = useDeviceStores().device;
  const spotCount = snapshots.length;
  const linkCount = signaturesById.size;

  if (spotCount > MAX_TEXT_SPOT_COUNT) {
    return (
      <Text variant="caption" color="textMuted">
        Links go up to {MAX_TEXT_SPOT_COUNT} at a time. To send more outside the app, select them in
        Spots and choose Export.
      </Text>
    );
  }
  return (
    <>
      {linkCount < spotCount && <Banner message={describeMissingLinks(spotCount, linkCount)} />}
      <Button
        icon={Share2}
        label={formatButtonLabel(spotCount, linkCount)}
        onPress={() =>
          sharing.shareText(formatShareText(network.serverUrl, snapshots, signaturesById))
        }
      />
      <Text variant="caption" color="textMuted">
        A {linkCount > 0 ? 'link' : 'position'} can’t be taken back. Anyone who gets it can keep the
        spot and pass it on.
      </Text>
    </>
  );
}
