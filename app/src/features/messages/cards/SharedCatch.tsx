import type { CatchSnapshot } from '@fishing-chart/core/api/snapshots';
import { StyleSheet } from 'react-native';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { CatchPhoto } from '../../catches/photos/CatchPhoto';
import { CatchSummary } from './cardSummaries';

interface SharedCatchProps {
  fish: CatchSnapshot;
  ownerId: string;
  layout: 'card' | 'page';
}

export function SharedCatch({ fish, ownerId, layout }: SharedCatchProps) {
  const { id: catchId, photoId, note } = fish;
  return (
    <Column gap="sm">
      {!!photoId && (
        <CatchPhoto photo={{ ownerId, catchId, photoId }} size="full" style={styles[layout]} />
      )}
      <CatchSummary fish={fish} />
      {!!note && <Text numberOfLines={layout === 'card' ? 3 : undefined}>{note}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({ card: { aspectRatio: 3 / 2 }, page: { aspectRatio: 1 } });
