import { MAX_BITE_RATING } from '@fishing-chart/core/bite/bitePeriods';
import type { Breakdown } from '@fishing-chart/core/stats/breakdown';
import type { TimeRange } from '@fishing-chart/core/time/timeRange';
import { useIsFocused } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';
import { useAccountStores } from '../../shell/storeContexts';
import { useLiveQuery } from '../../shell/useLiveQuery';
import { QueryPlaceholder } from '../../ui/QueryPlaceholder';
import { useDataColors } from '../../ui/useDataColors';
import { TIDE_PHASE_LABELS } from '../catches/catchText';
import { describeBreakdown, describeRow } from './describeBreakdown';
import { ColumnGraph } from './graphs';
import { StatsSection } from './StatsSection';

interface BreakdownSectionProps<Key> {
  title: string;
  breakdown: Breakdown<Key>;
  formatKey: (key: Key) => string;
  color: string;
  emptyCaption: string;
}

function BreakdownSection<Key>({
  title,
  breakdown,
  formatKey,
  color,
  emptyCaption,
}: BreakdownSectionProps<Key>) {
  if (breakdown.sampleSize === 0) return <StatsSection title={title} caption={emptyCaption} />;
  const items = breakdown.rows.map((row) => ({
    label: formatKey(row.key),
    value: row.value ?? 0,
    ...describeRow(breakdown.basis, row),
  }));
  return (
    <StatsSection title={title} caption={describeBreakdown(breakdown)}>
      <ColumnGraph items={items} color={color} />
    </StatsSection>
  );
}

export const ConditionSections = observer(function ConditionSections({
  range,
}: {
  range: TimeRange;
}) {
  const { conditionStats } = useAccountStores();
  const colors = useDataColors();
  const query = useLiveQuery(
    useCallback(() => conditionStats.loadBreakdowns(range), [conditionStats, range]),
    useIsFocused(),
  );
  if (!query.result || query.hasFailed)
    return <QueryPlaceholder query={query} subject="your catches" />;

  return (
    <>
      <BreakdownSection
        title="Tide"
        breakdown={query.result.tide}
        formatKey={(phase) => TIDE_PHASE_LABELS[phase]}
        color={colors.tide}
        emptyCaption="This needs catches with a place, and the tide tables that come with a chart download."
      />
      <BreakdownSection
        title="Bite rating"
        breakdown={query.result.bite}
        formatKey={(rating) => (rating === 0 ? 'Between' : `${rating} of ${MAX_BITE_RATING}`)}
        color={colors.bite}
        emptyCaption="This needs catches with a place."
      />
    </>
  );
});
