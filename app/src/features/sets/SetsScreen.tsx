import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { useAccountStores } from '../../shell/storeContexts';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { LIST_WINDOW_SIZE } from '../../ui/listWindow';
import { QueryPlaceholder } from '../../ui/QueryPlaceholder';
import { Screen } from '../../ui/Screen';
import { SetNameSheet } from './SetNameSheet';
import { useSetListQuery } from './setQueries';
import { SetRow } from './SetRow';

const SetList = observer(function SetList({ onOpen }: { onOpen: (setId: string) => void }) {
  const query = useSetListQuery();
  if (!query.result) return <QueryPlaceholder query={query} subject="your sets" />;
  if (query.result.length === 0) {
    return (
      <EmptyState
        icon={Layers}
        title="No sets yet"
        message="Group spots for a trip or a season, see them together on the chart and send them to your crew."
      />
    );
  }
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      data={query.result}
      windowSize={LIST_WINDOW_SIZE}
      renderItem={({ item }) => <SetRow set={item} onPress={() => onOpen(item.id)} />}
    />
  );
});

export function SetsScreen() {
  const navigation = useNavigation();
  const { sets } = useAccountStores();
  const [isNaming, setIsNaming] = useState(false);
  const openSet = (setId: string) => navigation.navigate('Set', { setId });

  return (
    <Screen
      layout="fixed"
      footer={<Button label="New set" icon={Plus} onPress={() => setIsNaming(true)} />}
    >
      <SetList onOpen={openSet} />
      {isNaming && (
        <SetNameSheet
          onSave={(name) => sets.createSet(name, []).then(openSet)}
          onClose={() => setIsNaming(false)}
        />
      )}
    </Screen>
  );
}
