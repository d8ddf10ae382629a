import { CLOSED_AREA_RULES, type ClosedArea } from '@fishing-chart/core/base/closedAreas';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useDeviceStores } from '../../shell/storeContexts';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { ChartPanel } from '../chart/extensions/chartExtensions';
import { describeProvenance } from './describeClosedArea';

export function ClosedAreaPanel({ area, onClose }: { area: ClosedArea; onClose: () => void }) {
  const { links } = useDeviceStores().device;
  const { label, summary, rulesUrl } = CLOSED_AREA_RULES[area.kind];
  const footer = (
    <Button
      label="Official rules"
      variant="secondary"
      icon={ExternalLink}
      onPress={() => links.openUrl(rulesUrl)}
    />
  );
  return (
    <ChartPanel title={area.name} subtitle={label} onClose={onClose} isTransient footer={footer}>
      <Banner tone="warning" title={summary} message={describeProvenance(area)} />
      <Text variant="caption" color="textMuted">
        The chart doesn’t show every closure, such as rāhui and mātaitai. Check the local rules
        before you fish.
      </Text>
    </ChartPanel>
  );
}
