import type { Conversation, Person } from '@fishing-chart/core/api/conversations';
import { PERSONAL_INVITE_LIFETIME_DAYS } from '@fishing-chart/core/api/invites';
import { formatCount } from '@fishing-chart/core/format/quantities';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { SectionList } from 'react-native';
import { useAccountStores } from '../../shell/storeContexts';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { Avatar } from '../messages/Avatar';
import { NewCrewSheet } from './NewCrewSheet';
import { useBlockedUsers } from './useBlockedUsers';
import { useSharePersonalInvite } from './useSharePersonalInvite';

function ContactRow({ conversation: { id, name, crew, members } }: { conversation: Conversation }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={name} isCrew={!!crew} />}
      title={name}
      subtitle={crew ? formatCount(members.length, 'member') : undefined}
      onPress={() => navigation.navigate(crew ? 'Crew' : 'Thread', { conversationId: id })}
    />
  );
}

function BlockedRow({ person: { id, name } }: { person: Person }) {
  const { crews } = useAccountStores().messages;
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      control={
        <Button
          variant="plain"
          label="Unblock"
          accessibilityLabel={`Unblock ${name}`}
          onPress={() => crews.unblockUser(id)}
        />
      }
    />
  );
}

export const ContactsScreen = observer(function ContactsScreen() {
  const { messages } = useAccountStores();
  const blockedUsers = useBlockedUsers();
  const sharePersonalInvite = useSharePersonalInvite();
  const [isCreatingCrew, setIsCreatingCrew] = useState(false);
  const conversations = (messages.conversations.result ?? [])
    .filter(({ canSend }) => canSend)
    .sort((a, b) => a.name.localeCompare(b.name));
  const sections = [
    { title: 'Crews', data: conversations.filter(({ crew }) => crew) },
    { title: 'Contacts', data: conversations.filter(({ crew }) => !crew) },
    { title: 'Blocked', data: blockedUsers },
  ];

  const actions = (
    <>
      <ListRow
        icon={Plus}
        title="Start a crew"
        subtitle="One conversation for everyone on the boat"
        onPress={() => setIsCreatingCrew(true)}
      />
      <ListRow
        icon={UserPlus}
        title="Invite a mate"
        subtitle={`Nobody can look you up. Send a link, which works for ${PERSONAL_INVITE_LIFETIME_DAYS} days.`}
        onPress={sharePersonalInvite}
      />
    </>
  );
  return (
    <Screen layout="fixed">
      <SectionList<Conversation | Person, { title: string }>
        keyboardShouldPersistTaps="handled"
        sections={sections.filter(({ data }) => data.length > 0)}
        stickySectionHeadersEnabled={false}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={actions}
        renderSectionHeader={({ section }) => <SectionHeader title={section.title} />}
        renderItem={({ item }) =>
          'members' in item ? <ContactRow conversation={item} /> : <BlockedRow person={item} />
        }
      />
      {isCreatingCrew && <NewCrewSheet onClose={() => setIsCreatingCrew(false)} />}
    </Screen>
  );
});
