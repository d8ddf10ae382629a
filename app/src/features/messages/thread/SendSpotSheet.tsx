import { createSpotSnapshot } from '@fishing-chart/core/api/snapshots';
import type { Spot } from '@fishing-chart/core/api/spot';
import { normalizeSearchText } from '@fishing-chart/core/format/searchText';
import { useEffect, useState } from 'react';
import { useAccountStores } from '../../../shell/storeContexts';
import { Button } from '../../../ui/Button';
import { Checkbox } from '../../../ui/Checkbox';
import { SearchField } from '../../../ui/SearchField';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { useToaster } from '../../../ui/Toast';
import { Touchable } from '../../../ui/Touchable';
import { SpotSummary } from '../cards/cardSummaries';
import type { StoredConversation } from '../data/MessageCache';
import { describeAudience } from '../describeMessages';

/** The rest are reached by searching. */
const MAX_SHOWN_COUNT = 12;

function SpotSearch({ onPick }: { onPick: (spot: Spot) => void }) {
  const { spots } = useAccountStores();
  const { showError } = useToaster();
  const [searchText, setSearchText] = useState('');
  const [matches, setMatches] = useState<Spot[]>();

  useEffect(() => {
    spots
      .findSpots('WHERE instr(search_text, ?) ORDER BY created_at_ms DESC LIMIT ?', [
        normalizeSearchText(searchText.trim()),
        MAX_SHOWN_COUNT,
      ])
      .then(setMatches, showError);
  }, [spots, searchText, showError]);

  return (
    <>
      <SearchField label="Search your spots" value={searchText} onChangeText={setSearchText} />
      {matches?.map((spot) => (
        <Touchable key={spot.id} onPress={() => onPick(spot)}>
          <SpotSummary spot={spot} />
        </Touchable>
      ))}
      {matches?.length === 0 && (
        <Text color="textMuted">
          {searchText ? 'No spot matches that.' : 'Save a spot first, with + on the chart.'}
        </Text>
      )}
      {matches?.length === MAX_SHOWN_COUNT && (
        <Text color="textMuted">Search to find older spots.</Text>
      )}
    </>
  );
}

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
