import type { Spot } from '@fishing-chart/core/api/spot';
import { getEnclosingBounds } from '@fishing-chart/core/geo/enclosingBounds';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import MapIcon from 'lucide-react-native/icons/map';
import Share2 from 'lucide-react-native/icons/share-2';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useAccountStores, useDeviceStores } from '../../shell/storeContexts';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { LIST_WINDOW_SIZE } from '../../ui/listWindow';
import { QueryPlaceholder } from '../../ui/QueryPlaceholder';
import { Screen } from '../../ui/Screen';
import { ShareSheet } from '../sharing/ShareSheet';
import { SpotSymbol } from '../spots/spotIcons';
import { formatSpotSummary } from '../spots/spotTypes';
import { useShowSpot } from '../spots/useShowSpot';
import { DeletedSetState } from './DeletedSetState';
import { SetHeader } from './SetHeader';
import { SetNameSheet } from './SetNameSheet';
import { useSetQuery } from './setQueries';
import type { SetWithSpots } from './SetStore';

const MemberRow = observer(function MemberRow({ spot }: { spot: Spot }) {
  const { depthUnit } = useAccountStores().preferences;
  const showSpot = useShowSpot();
  return (
    <ListRow
      title={spot.name}
      subtitle={formatSpotSummary(spot, depthUnit)}
      leading={<SpotSymbol type={spot.type} />}
      onPress={() => showSpot(spot)}
    />
  );
});

function SetActions({ set }: { set: SetWithSpots }) {
  const navigation = useNavigation();
  const { chartCamera } = useDeviceStores();
  const { sets, spots } = useAccountStores();
  const [isSharing, setIsSharing] = useState(false);

  function showOnChart() {
    spots.selectSpot(null);
    sets.showSet(set.id);
    chartCamera.fitBounds(getEnclosingBounds(set.spots.map((spot) => spot.position)));
    navigation.navigate('Tabs', { screen: 'Chart' }, { pop: true });
  }

  return (
    <Row wrap gap="sm">
      <Button
        variant="secondary"
        label="Show on chart"
        icon={MapIcon}
        style={styles.action}
        onPress={showOnChart}
      />
      <Button
        label="Share"
        accessibilityLabel="Share set"
        icon={Share2}
        style={styles.action}
        onPress={() => setIsSharing(true)}
      />
      {isSharing && (
        <ShareSheet
          spotIds={set.spots.map(({ id }) => id)}
          setName={set.name}
          onClose={() => setIsSharing(false)}
        />
      )}
    </Row>
  );
}

function SetDetails({ set, onRename }: { set: SetWithSpots; onRename: () => void }) {
  return (
    <Screen layout="fixed" footer={set.spots.length > 0 && <SetActions set={set} />}>
      <FlatList
        keyboardShouldPersistTaps="handled"
        data={set.spots}
        windowSize={LIST_WINDOW_SIZE}
        renderItem={({ item }) => <MemberRow spot={item} />}
        ListHeaderComponent={<SetHeader set={set} onRename={onRename} />}
        ListEmptyComponent={
          <EmptyState
            icon={Layers}
            title="Nothing in this set yet"
            message="Add some spots, then show them on the chart or share them."
          />
        }
      />
    </Screen>
  );
}

export const SetScreen = observer(function SetScreen({
  route,
}: StaticScreenProps<{ setId: string }>) {
  const { setId } = route.params;
  const { sets } = useAccountStores();
  const query = useSetQuery(setId);
  // Held outside `SetDetails`, which unmounts when sync deletes the set.
  const [editedName, setEditedName] = useState<string | null>(null);
  if (!query.result) return <QueryPlaceholder query={query} subject="this set" />;
  const { set } = query.result;

  return (
    <>
      {set ? (
        <SetDetails set={set} onRename={() => setEditedName(set.name)} />
      ) : (
        <DeletedSetState />
      )}
      {editedName !== null && (
        <SetNameSheet
          currentName={editedName}
          hint={set ? undefined : 'This set was deleted on another device. Saving brings it back.'}
          onSave={(name) => sets.collection.restoreAndUpdate(setId, { name })}
          onClose={() => setEditedName(null)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({ action: { flexGrow: 1, flexShrink: 1 } });
