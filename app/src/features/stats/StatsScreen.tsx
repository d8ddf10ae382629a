import { useIsFocused } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Fish from 'lucide-react-native/icons/fish';
import { observer } from 'mobx-react-lite';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAccountStores } from '../../shell/storeContexts';
import { useLiveQuery } from '../../shell/useLiveQuery';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/layout';
import { QueryPlaceholder } from '../../ui/QueryPlaceholder';
import { TabScreen } from '../../ui/TabScreen';
import { spacing } from '../../ui/theme';
import { LogCatchButton } from '../catches/log/LogCatchButton';
import { SettingsButton } from '../settings/SettingsButton';
import { loadCatchStats } from './loadCatchStats';
import { ALL_TIME, type Period } from './period';
import { PeriodSheet } from './PeriodSheet';
import { StatsList } from './StatsList';

const StatsContent = observer(function StatsContent() {
  const { catchLog, spots } = useAccountStores();
  const [period, setPeriod] = useState(ALL_TIME);
  const [isChoosingPeriod, setIsChoosingPeriod] = useState(false);
  const query = useLiveQuery(
    useCallback(() => loadCatchStats(catchLog.catches, spots, period), [catchLog, spots, period]),
    useIsFocused(),
  );

  const stats = query.result;
  if (!stats || query.hasFailed) return <QueryPlaceholder query={query} subject="your catches" />;
  if (!stats.hasCatches) {
    return (
      <EmptyState icon={Fish} title="No catches yet" message="Log your first catch to see stats.">
        <LogCatchButton />
      </EmptyState>
    );
  }

  function choosePeriod(chosen: Period) {
    setPeriod(chosen);
    setIsChoosingPeriod(false);
  }

  return (
    <>
      {stats.catchCount > 0 ? (
        <StatsList stats={stats} range={period} />
      ) : (
        <EmptyState
          icon={CalendarDays}
          title="No catches in these dates"
          message="Choose other dates."
        >
          <Button label="Show all time" variant="secondary" onPress={() => setPeriod(ALL_TIME)} />
        </EmptyState>
      )}
      <Row gap="sm" style={styles.actions}>
        <Button
          label={period.label}
          accessibilityLabel={`Dates: ${period.label}`}
          icon={CalendarDays}
          variant="secondary"
          style={styles.periodButton}
          onPress={() => setIsChoosingPeriod(true)}
        />
        <LogCatchButton />
      </Row>
      {isChoosingPeriod && (
        <PeriodSheet
          period={period}
          onChoose={choosePeriod}
          onClose={() => setIsChoosingPeriod(false)}
        />
      )}
    </>
  );
});

export function StatsScreen() {
  return (
    <TabScreen title="Stats" actions={<SettingsButton />}>
      <StatsContent />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  periodButton: { flex: 1 },
});
