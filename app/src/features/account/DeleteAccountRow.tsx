import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useAccountStores, useDeviceStores } from '../../shell/storeContexts';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';

/** Typed, because two stray taps on a wet screen must not erase an account. */
const CONFIRMATION_WORD = 'DELETE';

function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { session } = useDeviceStores();
  const { userId } = useAccountStores();
  const [typedWord, setTypedWord] = useState('');
  const deleteButton = (
    <Button
      label="Delete permanently"
      variant="danger"
      disabled={typedWord.trim().toUpperCase() !== CONFIRMATION_WORD}
      onPress={() => session.deleteAccount(userId)}
    />
  );

  return (
    <Sheet title="Delete your account?" onClose={onClose} footer={deleteButton}>
      <Text>
        Your spots, catches, photos and messages will be erased from our server and from this phone.
        This can’t be undone. To keep your spots, export them first.
      </Text>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typedWord}
        onChangeText={setTypedWord}
      />
    </Sheet>
  );
}

export function DeleteAccountRow() {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon={Trash}
        title="Delete account"
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeleteAccountSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
