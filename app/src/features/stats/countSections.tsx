import { formatDate, MONTH_NAMES } from '@fishing-chart/core/format/time';
import { useState } from 'react';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { useDataColors } from '../../ui/useDataColors';
import { formatCatchCount, getCatchZone } from '../catches/catchText';
import { CatchRow } from '../catches/log/CatchRow';
import { SpotSymbol } from '../spots/spotIcons';
import { SPOT_TYPE_LABELS } from '../spots/spotTypes';
import { useShowSpot } from '../spots/useShowSpot';
import { sumCatchCounts } from './countCatchesBy';
import { formatShare } from './describeBreakdown';
import { BarGraph, ColumnGraph, type GraphItem } from './graphs';
import type { CatchStats, PersonalBest } from './loadCatchStats';
import { StatsSection } from './StatsSection';

interface SectionProps {
  stats: CatchStats;
}

const COLLAPSED_ROW_COUNT = 6;

function createCountItem(label: string, catchCount: number): GraphItem {
  return { label, value: catchCount, valueText: String(catchCount) };
}

/** The first few of `rows`, and a button that reveals the rest. */
function useCollapsedRows<Item>(rows: Item[]) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  const expandButton = visibleRows.length < rows.length && (
    <Button label={`Show all ${rows.length}`} variant="plain" onPress={() => setIsExpanded(true)} />
  );
  return { visibleRows, expandButton };
}

function RankingSection({
  items,
  ...props
}: {
  title: string;
  caption: string;
  items: GraphItem[];
}) {
  const color = useDataColors().catches;
  const { visibleRows, expandButton } = useCollapsedRows(items);
  if (items.length === 0) return <StatsSection {...props} />;
  return (
    <StatsSection {...props}>
      <BarGraph items={visibleRows} color={color} />
      {expandButton}
    </StatsSection>
  );
}

export function SpeciesSection({ stats }: SectionProps) {
  const items = stats.species.map(({ key, catchCount }) => createCountItem(key, catchCount));
  return (
    <RankingSection title="Species" caption="Number caught, kept or released." items={items} />
  );
}

export function MonthsSection({ stats }: SectionProps) {
  const color = useDataColors().catches;
  const items = MONTH_NAMES.map((name, index) =>
    createCountItem(name, stats.months.find(({ key }) => key === index)?.catchCount ?? 0),
  );
  return (
    <StatsSection title="Months" caption="Number caught, with all years together.">
      <ColumnGraph items={items} color={color} />
    </StatsSection>
  );
}

export function MethodsSection({ stats }: SectionProps) {
  const sampleSize = sumCatchCounts(stats.methods);
  const items = stats.methods.map(({ key, catchCount }) => ({
    label: key,
    value: catchCount,
    valueText: `${catchCount} · ${formatShare(catchCount / sampleSize)}`,
  }));
  const caption =
    sampleSize > 0
      ? `Share of ${formatCatchCount(sampleSize)} with a bait noted. What you use most will tend to lead.`
      : 'Note the bait when you log a catch to see this.';
  return <RankingSection title="Best baits" caption={caption} items={items} />;
}

export function SpotTypesSection({ stats }: SectionProps) {
  const items = [
    ...stats.spotTypes.map(({ key, catchCount }) =>
      createCountItem(SPOT_TYPE_LABELS[key], catchCount),
    ),
    createCountItem('Not at a spot', stats.catchCount - sumCatchCounts(stats.spotTypes)),
  ].filter(({ value }) => value > 0);
  return <RankingSection title="Spot types" caption="Number caught at each." items={items} />;
}

export function TopSpotsSection({ stats }: SectionProps) {
  const showSpot = useShowSpot();
  const caption =
    stats.topSpots.length > 0
      ? 'By number caught.'
      : 'Log a catch at one of your spots to see this.';
  return (
    <StatsSection title="Top spots" caption={caption} layout="rows">
      {stats.topSpots.map(({ key: spot, catchCount }) => (
        <ListRow
          key={spot.id}
          leading={<SpotSymbol type={spot.type} />}
          title={spot.name}
          trailing={<Text variant="bodyStrong">{catchCount}</Text>}
          onPress={() => showSpot(spot)}
        />
      ))}
    </StatsSection>
  );
}

function describePersonalBest({ fish, isLongest, isHeaviest }: PersonalBest): string {
  const longestLabel = isHeaviest ? 'Longest and heaviest' : 'Longest';
  return `${isLongest ? longestLabel : 'Heaviest'} · ${formatDate(fish.caughtAtMs, getCatchZone(fish.place))}`;
}

export function PersonalBestsSection({ stats }: SectionProps) {
  const { visibleRows, expandButton } = useCollapsedRows(stats.personalBests);
  const caption =
    visibleRows.length > 0
      ? 'The biggest of each species.'
      : 'Give a catch a length or a weight to see this.';
  return (
    <StatsSection title="Personal bests" caption={caption} layout="rows">
      {visibleRows.map((best) => (
        <CatchRow key={best.fish.id} fish={best.fish} subtitle={describePersonalBest(best)} />
      ))}
      {expandButton}
    </StatsSection>
  );
}
