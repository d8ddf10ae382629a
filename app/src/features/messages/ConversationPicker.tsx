import type { Card } from '@fishing-chart/core/api/snapshots';
import { normalizeSearchText } from '@fishing-chart/core/format/searchText';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccountStores, useDeviceStores } from '../../shell/storeContexts';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { SearchField } from '../../ui/SearchField';
import { Text } from '../../ui/Text';
import { useToaster } from '../../ui/Toast';
import { Avatar } from './Avatar';
import type { StoredConversation } from './data/MessageCache';
import { describeAudience } from './describeMessages';

/** The rest are reached by searching. */
const MAX_SHOWN_COUNT = 6;

interface ConversationPickerProps {
  card: Card;
  /** Called once the card is queued, which needs no signal. */
  onSent: () => void;
}

/** For the body of a sheet. Only a row's button sends, so a stray touch gives nothing away. */
export const ConversationPicker = observer(function ConversationPicker({
  card,
  onSent,
}: ConversationPickerProps) {
  const { session } = useDeviceStores();
  const { messages } = useAccountStores();
  const { showToast } = useToaster();
  const [searchText, setSearchText] = useState('');
  // Fixed at opening: a message that arrives must not move another row under the user's finger.
  const [conversations] = useState(
    () => messages.conversations.result?.filter(({ canSend }) => canSend) ?? [],
  );
  const matches = conversations.filter(({ name }) =>
    normalizeSearchText(name).includes(normalizeSearchText(searchText.trim())),
  );

  async function sendCard({ id, name }: StoredConversation) {
    await messages.outbox.sendMessage(id, card);
    showToast({
      message: session.isConnected
        ? `Sending to ${name}`
        : `${name} will get it when you have signal`,
    });
    onSent();
  }

  if (conversations.length === 0) {
    return (
      <Text variant="caption" color="textMuted">
        To send this in the app, first start a crew or invite a mate, in Messages.
      </Text>
    );
  }
  return (
    <Column>
      {conversations.length > MAX_SHOWN_COUNT && (
        <SearchField
          label="Search crews and contacts"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {matches.slice(0, MAX_SHOWN_COUNT).map((conversation) => (
        <Row key={conversation.id}>
          <Avatar name={conversation.name} isCrew={!!conversation.crew} />
          <View style={styles.texts}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {conversation.name}
            </Text>
            <Text variant="caption" color="textMuted">
              {describeAudience(
                messages.findConversation(conversation.id) ?? conversation,
                conversations,
              )}
            </Text>
          </View>
          <Button
            variant="secondary"
            label="Send"
            accessibilityLabel={`Send to ${conversation.name}`}
            onPress={() => sendCard(conversation)}
          />
        </Row>
      ))}
      {matches.length === 0 && <Text color="textMuted">No crew or contact has that name.</Text>}
    </Column>
  );
});

const styles = StyleSheet.create({ texts: { flex: 1 } });
