import type { Conversation, Person } from '@fishing-chart/core/api/conversations';
import { formatCount } from '@fishing-chart/core/format/quantities';
import { formatDate } from '@fishing-chart/core/format/time';
import type { StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { useAccountStores } from '../../shell/storeContexts';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { Avatar } from '../messages/Avatar';
import { MissingConversation } from '../messages/MissingConversation';
import { CrewActions } from './CrewActions';
import { CrewInviteButton } from './CrewInviteButton';
import { MemberSheet } from './MemberSheet';
import { RenameCrewSheet } from './RenameCrewSheet';

interface CrewDetailsProps {
  conversationId: string;
  onRename: (conversation: Conversation) => void;
}

const CrewDetails = observer(function CrewDetails({ conversationId, onRename }: CrewDetailsProps) {
  const { messages, userId } = useAccountStores();
  const [selectedMember, setSelectedMember] = useState<Person | null>(null);
  const conversation = messages.findConversation(conversationId);
  if (!conversation?.crew || !conversation.isMember) return <MissingConversation />;
  const { name, crew, members } = conversation;

  const header = (
    <>
      <Column padding="lg" style={{ paddingBottom: 0 }}>
        <Text role="heading" variant="title">
          {name}
        </Text>
        <CrewInviteButton name={name} inviteUrl={crew.inviteUrl} />
        <Text variant="caption" color="textMuted">
          Anyone with the link can join, and sees what is sent from then on.
        </Text>
      </Column>
      <SectionHeader title={formatCount(members.length, 'member')} />
    </>
  );
  return (
    <Screen layout="fixed">
      <FlatList
        data={members}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        ListFooterComponent={
          <CrewActions conversation={conversation} onRename={() => onRename(conversation)} />
        }
        renderItem={({ item: member }) => (
          <ListRow
            leading={<Avatar name={member.name} />}
            title={member.id === userId ? `${member.name} (you)` : member.name}
            subtitle={
              member.id === crew.ownerId ? 'Owner' : `Joined ${formatDate(member.joinedAtMs)}`
            }
            onPress={member.id === userId ? undefined : () => setSelectedMember(member)}
          />
        )}
      />
      {selectedMember && (
        <MemberSheet
          conversation={conversation}
          member={selectedMember}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </Screen>
  );
});

export function CrewScreen({ route }: StaticScreenProps<{ conversationId: string }>) {
  // Held here, so that the sheet and its text outlive leaving the crew on another device.
  const [crewToRename, setCrewToRename] = useState<Conversation | null>(null);
  return (
    <>
      <CrewDetails conversationId={route.params.conversationId} onRename={setCrewToRename} />
      {crewToRename && (
        <RenameCrewSheet conversation={crewToRename} onClose={() => setCrewToRename(null)} />
      )}
    </>
  );
}
