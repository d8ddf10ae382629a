import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useAccountStores } from '../../shell/storeContexts';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { LIST_WINDOW_SIZE } from '../../ui/listWindow';
import { QueryPlaceholder } from '../../ui/QueryPlaceholder';
import { TabScreen } from '../../ui/TabScreen';
import { NewCrewSheet } from '../crews/NewCrewSheet';
import { useSharePersonalInvite } from '../crews/useSharePersonalInvite';
import { SettingsButton } from '../settings/SettingsButton';
import { ConnectionNotice } from './ConnectionNotice';
import { ConversationRow } from './ConversationRow';
import type { StoredConversation } from './data/MessageCache';

/** Crew mates with no messages would bury the list. They are under Crews and contacts. */
function omitIdleCrewMates(conversations: StoredConversation[]): StoredConversation[] {
  const crewMateIds = new Set(
    conversations.flatMap(({ crew, members }) => (crew ? members.map(({ id }) => id) : [])),
  );
  return conversations.filter(
    ({ crew, members, latestMessage, draft }) =>
      crew || latestMessage || draft || members.some(({ id }) => !crewMateIds.has(id)),
  );
}

export const MessagesScreen = observer(function MessagesScreen() {
  const navigation = useNavigation();
  const { conversations } = useAccountStores().messages;
  const sharePersonalInvite = useSharePersonalInvite();
  const [isCreatingCrew, setIsCreatingCrew] = useState(false);

  const actions = (
    <>
      <IconButton
        icon={Users}
        label="Crews and contacts"
        onPress={() => navigation.navigate('Contacts')}
      />
      <SettingsButton />
    </>
  );
  const emptyState = (
    <EmptyState
      icon={MessagesSquare}
      title="Fish with your mates"
      message="Start a crew and invite them with a link. They see only the spots and catches that you send."
    >
      <Button label="Start a crew" onPress={() => setIsCreatingCrew(true)} />
      <Button variant="plain" label="Invite a mate" onPress={sharePersonalInvite} />
    </EmptyState>
  );

  return (
    <TabScreen title="Messages" actions={actions}>
      <ConnectionNotice />
      <FlatList
        keyboardShouldPersistTaps="handled"
        data={omitIdleCrewMates(conversations.result ?? [])}
        keyExtractor={({ id }) => id}
        windowSize={LIST_WINDOW_SIZE}
        renderItem={({ item }) => <ConversationRow conversation={item} />}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          conversations.result ? (
            emptyState
          ) : (
            <QueryPlaceholder query={conversations} subject="your messages" />
          )
        }
      />
      {isCreatingCrew && <NewCrewSheet onClose={() => setIsCreatingCrew(false)} />}
    </TabScreen>
  );
});

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
