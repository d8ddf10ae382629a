import type { Message } from '@fishing-chart/core/api/messages';
import type { SpotSnapshot } from '@fishing-chart/core/api/snapshots';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { useAccountStores } from '../../../shell/storeContexts';
import { useLiveQuery } from '../../../shell/useLiveQuery';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { sizes } from '../../../ui/theme';
import { useSpotCopies } from './useSpotCopies';

function formatSaveLabel(unsavedCount: number, totalCount: number): string {
  if (unsavedCount === 0) return 'Save as a set';
  if (totalCount === 1) return 'Save a copy';
  return unsavedCount === totalCount ? `Save all ${totalCount}` : `Save ${unsavedCount} more`;
}

interface SaveSpotsButtonProps {
  message: Message;
  /** The message's spots, memoized. */
  snapshots: SpotSnapshot[];
  variant: 'primary' | 'secondary';
}

export const SaveSpotsButton = observer(function SaveSpotsButton({
  message: { id, content, senderId },
  snapshots,
  variant,
}: SaveSpotsButtonProps) {
  const { sets, userId } = useAccountStores();
  const { savedIds, saveCopies } = useSpotCopies(snapshots);
  const isReceivedSet = content.kind === 'set' && senderId !== userId;
  // A saved set takes the message's id, so that saving on two devices makes one set.
  const { result: isSetUnsaved } = useLiveQuery(
    useCallback(async () => isReceivedSet && !(await sets.getSet(id)), [isReceivedSet, sets, id]),
  );
  if (!savedIds || isSetUnsaved === null) return <Row style={styles.status} />;

  async function saveAll() {
    const spotIds = await saveCopies(snapshots);
    if (content.kind === 'set') await sets.createSet(content.set.name, spotIds, id);
  }

  const unsavedCount = savedIds.filter((savedId) => savedId === null).length;
  if (unsavedCount > 0 || isSetUnsaved) {
    return (
      <Button
        variant={variant}
        label={formatSaveLabel(unsavedCount, snapshots.length)}
        onPress={saveAll}
      />
    );
  }
  return (
    <Row gap="sm" style={styles.status}>
      <Icon icon={CircleCheck} color="success" />
      <Text variant="bodyStrong" color="success">
        In your spots
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({ status: { justifyContent: 'center', minHeight: sizes.target } });
