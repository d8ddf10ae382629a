import type { SpotSet } from '@fishing-chart/core/api/spotSet';
import { formatCount } from '@fishing-chart/core/format/quantities';
import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useAccountStores } from '../../shell/storeContexts';
import { ListRow } from '../../ui/ListRow';
import { QueryPlaceholder } from '../../ui/QueryPlaceholder';
import { Sheet } from '../../ui/Sheet';
import { useToaster } from '../../ui/Toast';
import { BulkActionButton } from '../spots/list/BulkActionButton';
import { SetNameSheet } from './SetNameSheet';
import { useSetListQuery } from './setQueries';
import { SetRow } from './SetRow';

interface AddToSetSheetProps {
  spotIds: string[];
  onClose: () => void;
}

const AddToSetSheet = observer(function AddToSetSheet({ spotIds, onClose }: AddToSetSheetProps) {
  const navigation = useNavigation();
  const { sets, spotList } = useAccountStores();
  const { showToast } = useToaster();
  const [isNaming, setIsNaming] = useState(false);
  const query = useSetListQuery();

  function confirmAddition({ id, name }: SpotSet) {
    spotList.setSelectedIds(null);
    showToast({
      message: `Added to ${name}`,
      action: { label: 'View', onPress: () => navigation.navigate('Set', { setId: id }) },
    });
  }

  async function addToSet(set: SpotSet) {
    await sets.addSpots(set.id, spotIds);
    confirmAddition(set);
  }

  async function addToNewSet(name: string) {
    confirmAddition({ id: await sets.createSet(name, spotIds), name });
  }

  return (
    <Sheet title={`Add ${formatCount(spotIds.length, 'spot')} to`} layout="rows" onClose={onClose}>
      <ListRow icon={Plus} title="New set" onPress={() => setIsNaming(true)} />
      {!query.result && <QueryPlaceholder query={query} subject="your sets" />}
      {query.result?.map((set) => (
        <SetRow key={set.id} set={set} onPress={() => addToSet(set)} />
      ))}
      {isNaming && <SetNameSheet onSave={addToNewSet} onClose={() => setIsNaming(false)} />}
    </Sheet>
  );
});

export function AddToSetButton({ spotIds }: { spotIds: string[] }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <BulkActionButton icon={Layers} label="Add to set" onPress={() => setIsOpen(true)} />
      {isOpen && <AddToSetSheet spotIds={spotIds} onClose={() => setIsOpen(false)} />}
    </>
  );
}
