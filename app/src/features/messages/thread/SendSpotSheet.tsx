import { createSpotSnapshot } from '@fishing-chart/core/api/snapshots';
import type { Spot } from '@fishing-chart/core/api/spot';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useAccountStores } from '../../../shell/storeContexts';
import { Button } from '../../../ui/Button';
import { Checkbox } from '../../../ui/Checkbox';
import { QueryPlaceholder } from '../../../ui/QueryPlaceholder';
import { SearchField } from '../../../ui/SearchField';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { useSpotSearch } from '../../spots/useSpotSearch';
import { SpotSummary } from '../cards/cardSummaries';
import type { StoredConversation } from '../data/MessageCache';
import { describeAudience } from '../describeMessages';

const SpotSearch = observer(function SpotSearch({ onPick }: { onPick: (spot: Spot) => void }) {
  const spotList = useSpotSearch('date');
  const page = spotList.page.result;
  if (!page) return <QueryPlaceholder query={spotList.page} subject="your spots" />;

  return (
    <>
      <SearchField
        label="Search your spots"
        value={spotList.filter.searchText}
        onChangeText={(searchText) => spotList.setFilter({ searchText })}
      />
      {page.spots.map((spot) => (
        <Touchable key={spot.id} onPress={() => onPick(spot)}>
          <SpotSummary spot={spot} />
        </Touchable>
      ))}
      {page.spots.length === 0 && (
        <Text color="textMuted">
          {page.isFiltered ? 'No spot matches that.' : 'Save a spot first, with + on the chart.'}
        </Text>
      )}
      {page.hasMore && <Text color="textMuted">Search to find older spots.</Text>}
    </>
  );
});

interface SendSpotSheetProps {
  conversation: StoredConversation;
  onClose: () => void;
}

export function SendSpotSheet({ conversation, onClose }: SendSpotSheetProps) {
  const { outbox } = useAccountStores().messages;
  const [spot, setSpot] = useState<Spot | null>(null);
  const [includeNote, setIncludeNote] = useState(false);

  if (!spot) {
    return (
      <Sheet title="Send a spot" onClose={onClose}>
        <SpotSearch onPick={setSpot} />
      </Sheet>
    );
  }

  const sendSpot = async () => {
    await outbox.sendMessage(conversation.id, {
      kind: 'spot',
      spot: createSpotSnapshot(spot, { includeNote }),
    });
    onClose();
  };
  return (
    <Sheet
      title="Send a spot"
      onClose={onClose}
      footer={<Button label={`Send to ${conversation.name}`} onPress={sendSpot} />}
    >
      <SpotSummary spot={spot} />
      {!!spot.note && (
        <Checkbox label="Include my note" isChecked={includeNote} onChange={setIncludeNote} />
      )}
      {includeNote && <Text>{spot.note}</Text>}
      <Text variant="caption" color="textMuted">
        {describeAudience(conversation)}. Once sent, a spot can’t be taken back.
      </Text>
    </Sheet>
  );
}
