import { formatCount } from '@fishing-chart/core/format/quantities';
import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccountStores } from '../../shell/storeContexts';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { useToaster } from '../../ui/Toast';
import { MarksPreview } from '../import/MarksPreview';
import type { SetWithSpots } from './SetStore';

export function SetHeader({ set, onRename }: { set: SetWithSpots; onRename: () => void }) {
  const navigation = useNavigation();
  const { collection } = useAccountStores().sets;
  const { showToast } = useToaster();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  async function deleteSet() {
    await collection.delete(set.id);
    navigation.goBack();
    showToast({
      message: `Deleted ${set.name}`,
      action: { label: 'Undo', onPress: () => collection.restoreMany([set.id]) },
    });
  }

  return (
    <View>
      <Column padding="lg">
        <Row gap="xs">
          <View style={styles.titles}>
            <Text role="heading" variant="heading">
              {set.name}
            </Text>
            <Text variant="caption" color="textMuted">
              {formatCount(set.spots.length, 'spot')}
            </Text>
          </View>
          <IconButton icon={Pencil} label="Rename set" onPress={onRename} />
          <IconButton
            icon={Trash}
            label="Delete set"
            color="danger"
            onPress={() => setIsConfirmingDelete(true)}
          />
        </Row>
        {set.spots.length > 0 && <MarksPreview marks={set.spots} />}
      </Column>
      <ListRow
        icon={ListChecks}
        title="Add or remove spots"
        onPress={() => navigation.navigate('ChooseSetSpots', { setId: set.id })}
      />
      {isConfirmingDelete && (
        <ConfirmDialog
          title={`Delete ${set.name}?`}
          message="Its spots stay in your list and on the chart."
          confirmLabel="Delete"
          isDestructive
          onConfirm={deleteSet}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ titles: { flex: 1 } });
