import type { SpotSnapshot } from '@fishing-chart/core/api/snapshots';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { sizes } from '../../../ui/theme';
import { useSpotCopies } from './useSpotCopies';

function formatSaveLabel(unsavedCount: number, totalCount: number): string {
  if (totalCount === 1) return 'Save a copy';
  return unsavedCount === totalCount ? `Save all ${totalCount}` : `Save ${unsavedCount} more`;
}

interface SaveSpotsButtonProps {
  /** Must be memoized. */
  snapshots: SpotSnapshot[];
  variant: 'primary' | 'secondary';
}

export const SaveSpotsButton = observer(function SaveSpotsButton({
  snapshots,
  variant,
}: SaveSpotsButtonProps) {
  const { savedIds, saveCopies } = useSpotCopies(snapshots);
  if (!savedIds) return <Row style={styles.status} />;

  const unsavedCount = savedIds.filter((id) => id === null).length;
  if (unsavedCount > 0) {
    return (
      <Button
        variant={variant}
        label={formatSaveLabel(unsavedCount, snapshots.length)}
        onPress={() => saveCopies(snapshots)}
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
