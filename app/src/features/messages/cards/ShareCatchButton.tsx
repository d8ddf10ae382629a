import type { Catch } from '@fishing-chart/core/api/catch';
import { createCatchSnapshot } from '@fishing-chart/core/api/snapshots';
import Share2 from 'lucide-react-native/icons/share-2';
import { observer } from 'mobx-react-lite';
import { useCallback, useState } from 'react';
import { useAccountStores } from '../../../shell/storeContexts';
import { useLiveQuery } from '../../../shell/useLiveQuery';
import { Button } from '../../../ui/Button';
import { Checkbox } from '../../../ui/Checkbox';
import { Column } from '../../../ui/layout';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { ConversationPicker } from '../ConversationPicker';
import { CatchSummary } from './cardSummaries';

const ShareCatchSheet = observer(function ShareCatchSheet({
  fish,
  onClose,
}: {
  fish: Catch;
  onClose: () => void;
}) {
  const { spots } = useAccountStores();
  const [includePlace, setIncludePlace] = useState(false);
  const [includeNote, setIncludeNote] = useState(false);
  const spotId = fish.place?.spotId;
  const spotQuery = useLiveQuery(
    useCallback(() => spots.getSpots(spotId ? [spotId] : []), [spots, spotId]),
  );
  const snapshot = createCatchSnapshot(fish, spotQuery.result?.[0] ?? null, {
    includePlace,
    includeNote,
  });

  return (
    <Sheet title="Share this catch" onClose={onClose}>
      <CatchSummary fish={snapshot} />
      <Column gap="xs">
        {fish.place && (
          <Checkbox
            label="Include where I caught it"
            isChecked={includePlace}
            onChange={setIncludePlace}
          />
        )}
        {!!fish.note && (
          <Checkbox label="Include my note" isChecked={includeNote} onChange={setIncludeNote} />
        )}
        <Text variant="caption" color="textMuted">
          {snapshot.spot && `They also get your spot “${snapshot.spot.name}”. `}
          {includePlace
            ? 'Once sent, the place can’t be taken back.'
            : 'No position or spot is sent.'}
          {!!fish.photoId && ' The photo goes too, so check it for landmarks.'}
        </Text>
      </Column>
      <ConversationPicker card={{ kind: 'catch', catch: snapshot }} onSent={onClose} />
    </Sheet>
  );
});

export function ShareCatchButton({ fish }: { fish: Catch }) {
  const [isSharing, setIsSharing] = useState(false);
  return (
    <>
      <Button variant="secondary" icon={Share2} label="Share" onPress={() => setIsSharing(true)} />
      {isSharing && <ShareCatchSheet fish={fish} onClose={() => setIsSharing(false)} />}
    </>
  );
}
