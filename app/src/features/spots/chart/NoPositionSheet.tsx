import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useDeviceStores } from '../../../shell/storeContexts';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { NewSpotSheet } from '../form/NewSpotSheet';
import { EMPTY_DRAFT } from '../form/spotDraft';

interface NoPositionSheetProps {
  onClose: () => void;
}

export const NoPositionSheet = observer(function NoPositionSheet({
  onClose,
}: NoPositionSheetProps) {
  const { position } = useDeviceStores();
  const [isTyping, setIsTyping] = useState(false);
  const isAllowed = position.permission === 'granted';

  const buttons = (
    <>
      {!isAllowed && (
        <Button label="Allow location" onPress={() => position.requestPermission().then(onClose)} />
      )}
      <Button label="Type a position" variant="secondary" onPress={() => setIsTyping(true)} />
    </>
  );
  return (
    <Sheet
      title={isAllowed ? 'No GPS position yet' : 'Location is off'}
      onClose={onClose}
      footer={buttons}
    >
      <Text>
        {isAllowed
          ? 'Give the phone a clear view of the sky.'
          : 'The app needs your location to save where you are.'}{' '}
        You can still press and hold on the chart to save a spot there.
      </Text>
      {isTyping && <NewSpotSheet draft={EMPTY_DRAFT} onClose={onClose} />}
    </Sheet>
  );
});
