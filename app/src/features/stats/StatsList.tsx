import type { TimeRange } from '@fishing-chart/core/time/timeRange';
import { useNavigation } from '@react-navigation/native';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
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

/** Only the sections near the screen are mounted, because each graph holds a GPU surface. */
const INITIAL_SECTION_COUNT = 3;
const RENDER_WINDOW_SIZE = 3;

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

function renderSection({ item }: { item: ReactElement }) {
  return item;
}

export function StatsList({ stats, range }: { stats: CatchStats; range: TimeRange }) {
  const sections = [
    <Totals key="totals" stats={stats} />,
    <SpeciesSection key="species" stats={stats} />,
    <PersonalBestsSection key="bests" stats={stats} />,
    <MonthsSection key="months" stats={stats} />,
    <ConditionSections key="conditions" range={range} />,
    <MethodsSection key="methods" stats={stats} />,
    <TopSpotsSection key="spots" stats={stats} />,
    <SpotTypesSection key="spotTypes" stats={stats} />,
  ];
  return (
    <FlatList
      data={sections}
      renderItem={renderSection}
      initialNumToRender={INITIAL_SECTION_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
    />
  );
}
