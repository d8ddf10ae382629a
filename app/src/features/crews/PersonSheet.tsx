import type { Person } from '@fishing-chart/core/api/conversations';
import Ban from 'lucide-react-native/icons/ban';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useAccountStores } from '../../shell/storeContexts';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { BlockDialog } from './BlockDialog';
import { useBlockedUsers } from './useBlockedUsers';

interface PersonSheetProps {
  person: Person;
  onClose: () => void;
  /** Rows to show above Block. */
  children?: ReactNode;
}

export const PersonSheet = observer(function PersonSheet({
  person,
  onClose,
  children,
}: PersonSheetProps) {
  const { crews } = useAccountStores().messages;
  const isBlocked = useBlockedUsers().some(({ id }) => id === person.id);
  const [isBlocking, setIsBlocking] = useState(false);

  return (
    <Sheet title={person.name} layout="rows" onClose={onClose}>
      {children}
      {isBlocked ? (
        <ListRow
          icon={Ban}
          title="Unblock"
          onPress={() => crews.unblockUser(person.id).then(onClose)}
        />
      ) : (
        <ListRow
          icon={Ban}
          title={`Block ${person.name}`}
          isDestructive
          onPress={() => setIsBlocking(true)}
        />
      )}
      <Column padding="lg">
        <Text variant="caption" color="textMuted">
          To report them, tap one of their messages.
        </Text>
      </Column>
      {isBlocking && (
        <BlockDialog person={person} onBlocked={onClose} onCancel={() => setIsBlocking(false)} />
      )}
    </Sheet>
  );
});
