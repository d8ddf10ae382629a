import type { TimeRange } from '@fishing-chart/core/time/timeRange';
import { useNavigation } from '@react-navigation/native';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useDeferredValue } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { Readout } from '../../ui/Readout';
import { useTheme } from '../../ui/useTheme';
import { ConditionSections } from './ConditionSections';
import {
  MethodsSection,
  MonthsSection,
  PersonalBestsSection,
  SpeciesSection,
  SpotTypesSection,
  TopSpotsSection,
} from './countSections';
import type { CatchStats } from './loadCatchStats';

function CountReadout({ label, count }: { label: string; count: number }) {
  const text = count.toLocaleString('en-NZ');
  return <Readout label={label} quantity={{ value: text, unit: '', text }} />;
}

function Totals({ stats }: { stats: CatchStats }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <Row wrap gap="xl" padding="lg" style={{ backgroundColor: colors.surface }}>
      <CountReadout label="Catches" count={stats.catchCount} />
      <CountReadout label="Species" count={stats.species.length} />
      <Button
        label="Catch log"
        icon={NotebookText}
        variant="secondary"
        style={{ marginLeft: 'auto' }}
        onPress={() => navigation.navigate('CatchLog', {})}
      />
    </Row>
  );
}

export function StatsList({ stats, range }: { stats: CatchStats; range: TimeRange }) {
  // The first screenful is shown before the rest is rendered.
  const showsAllSections = useDeferredValue(true, false);
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Totals stats={stats} />
      <SpeciesSection stats={stats} />
      <PersonalBestsSection stats={stats} />
      {showsAllSections && (
        <>
          <MonthsSection stats={stats} />
          <ConditionSections range={range} />
          <MethodsSection stats={stats} />
          <TopSpotsSection stats={stats} />
          <SpotTypesSection stats={stats} />
        </>
      )}
    </ScrollView>
  );
}
