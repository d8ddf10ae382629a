import type { Message } from '@fishing-chart/core/api/messages';
import type { Card } from '@fishing-chart/core/api/snapshots';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAccountStores } from '../../../shell/storeContexts';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { listContentSpots } from '../describeMessages';
import { SetSummary, SpotSummary } from './cardSummaries';
import { SaveSpotsButton } from './SaveSpotsButton';
import { SharedCatch } from './SharedCatch';

export type CardMessage = Message & { content: Card };

export function MessageCard({
  message,
  onLongPress,
}: {
  message: CardMessage;
  onLongPress: () => void;
}) {
  const navigation = useNavigation();
  const { userId } = useAccountStores();
  const { content, senderId } = message;
  // A message's content never changes, although each query parses a new object.
  const [snapshots] = useState(() => listContentSpots(content));

  return (
    <>
      <Touchable
        style={styles.card}
        onPress={() => navigation.navigate('SharedCard', { message })}
        onLongPress={onLongPress}
      >
        {content.kind === 'spot' && <SpotSummary spot={content.spot} />}
        {content.kind === 'spot' && !!content.spot.note && (
          <Text numberOfLines={3}>{content.spot.note}</Text>
        )}
        {content.kind === 'set' && <SetSummary set={content.set} />}
        {content.kind === 'catch' && (
          <SharedCatch fish={content.catch} ownerId={senderId} layout="card" />
        )}
      </Touchable>
      {senderId !== userId && snapshots.length > 0 && (
        <SaveSpotsButton variant="secondary" message={message} snapshots={snapshots} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, paddingVertical: spacing.xs } });
