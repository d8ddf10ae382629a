import { formatCount } from '@fishing-chart/core/format/quantities';
import { useNavigation } from '@react-navigation/native';
import { useAccountStores } from '../../shell/storeContexts';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import type { CompletedImport } from './ImportStore';
import { MarksPreview } from './MarksPreview';
import { UndoImportButton } from './UndoImportButton';

function describeNoFishingCount(count: number): string {
  return count === 1
    ? '1 of your marks is in a no-fishing area'
    : `${count} of your marks are in no-fishing areas`;
}

export function DoneStep({ completedImport }: { completedImport: CompletedImport }) {
  const navigation = useNavigation();
  const { spotList } = useAccountStores();
  const { marks, noFishingCount, spotIds } = completedImport;

  function showSpots(isNoFishingOnly: boolean) {
    spotList.setFilter({ searchText: '', type: null, isNoFishingOnly });
    navigation.navigate('Tabs', { screen: 'Spots' }, { pop: true });
  }

  const buttons = (
    <>
      <Button label="Done" onPress={() => showSpots(false)} />
      <UndoImportButton spotIds={spotIds} />
    </>
  );
  return (
    <Screen footer={buttons}>
      <Banner
        tone="success"
        title={`Imported ${formatCount(marks.length, 'mark')}`}
        message="You’ll find them on the chart and in Spots."
      />
      {noFishingCount > 0 && (
        <Banner
          tone="warning"
          title={describeNoFishingCount(noFishingCount)}
          message="Some areas have closed only recently."
          action={{ label: 'Show', onPress: () => showSpots(true) }}
        />
      )}
      <MarksPreview marks={marks} />
    </Screen>
  );
}
