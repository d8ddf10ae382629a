import type { CatchSnapshot, SetSnapshot, SpotSnapshot } from '@fishing-chart/core/api/snapshots';
import { formatCatchSize } from '@fishing-chart/core/format/catch';
import { formatPosition } from '@fishing-chart/core/format/position';
import { formatCount } from '@fishing-chart/core/format/quantities';
import Fish from 'lucide-react-native/icons/fish';
import Layers from 'lucide-react-native/icons/layers';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAccountStores } from '../../../shell/storeContexts';
import { Icon, type IconComponent } from '../../../ui/Icon';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { radii, sizes, spacing } from '../../../ui/theme';
import { createStyleHook } from '../../../ui/useTheme';
import { SpotSymbol } from '../../spots/spotIcons';
import { formatSpotSummary } from '../../spots/spotTypes';

function CardSymbol({ icon }: { icon: IconComponent }) {
  return (
    <View style={useStyles().symbol}>
      <Icon icon={icon} color="surface" />
    </View>
  );
}

function Summary({ symbol, title, lines }: { symbol: ReactNode; title: string; lines: string[] }) {
  const styles = useStyles();
  return (
    <Row style={styles.summary}>
      {symbol}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {lines.filter(Boolean).map((line, index) => (
          <Text key={index} variant="caption" color="textMuted" numberOfLines={2}>
            {line}
          </Text>
        ))}
      </View>
    </Row>
  );
}

export const SpotSummary = observer(function SpotSummary({ spot }: { spot: SpotSnapshot }) {
  const { depthUnit, positionFormat } = useAccountStores().preferences;
  return (
    <Summary
      symbol={<SpotSymbol type={spot.type} />}
      title={spot.name}
      lines={[formatSpotSummary(spot, depthUnit), formatPosition(spot.position, positionFormat)]}
    />
  );
});

/** More than fit on the summary's two lines. */
const MAX_LISTED_NAMES = 20;

export function SetSummary({ set: { name, spots } }: { set: SetSnapshot }) {
  const spotNames = spots.slice(0, MAX_LISTED_NAMES).map((spot) => spot.name);
  return (
    <Summary
      symbol={<CardSymbol icon={Layers} />}
      title={name}
      lines={[`Set of ${formatCount(spots.length, 'spot')}`, spotNames.join(', ')]}
    />
  );
}

export const CatchSummary = observer(function CatchSummary({ fish }: { fish: CatchSnapshot }) {
  const { positionFormat } = useAccountStores().preferences;
  const details = [formatCatchSize(fish), fish.method, fish.isKept ? 'Kept' : 'Released'];
  const place = fish.spot?.name ?? (fish.position && formatPosition(fish.position, positionFormat));
  return (
    <Summary
      symbol={<CardSymbol icon={Fish} />}
      title={fish.species}
      lines={[details.filter(Boolean).join(' · '), place ? `At ${place}` : '']}
    />
  );
});

const useStyles = createStyleHook((colors) => ({
  summary: { minHeight: sizes.target },
  symbol: { padding: spacing.sm, borderRadius: radii.round, backgroundColor: colors.textMuted },
  texts: { flex: 1 },
}));
