import { useNavigation } from '@react-navigation/native';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ConnectionNotice } from './ConnectionNotice';
import { UnsentDraft } from './UnsentDraft';

export function MissingConversation({ draft }: { draft?: string }) {
  const navigation = useNavigation();
  return (
    <Screen layout="rows">
      <ConnectionNotice />
      {!!draft && <UnsentDraft text={draft} />}
      <EmptyState
        icon={MessageSquareOff}
        title="You’re not in this conversation"
        message="Any spots that you saved from it are still yours."
      >
        <Button
          label="Back to Messages"
          onPress={() => navigation.navigate('Tabs', { screen: 'Messages' }, { pop: true })}
        />
      </EmptyState>
    </Screen>
  );
}
