import {
  createSpotSnapshot,
  MAX_SHARED_SPOT_COUNT,
  type Card,
} from '@fishing-chart/core/api/snapshots';
import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, useState } from 'react';
import { useAccountStores, useDeviceStores } from '../../shell/storeContexts';
import { useLiveQuery } from '../../shell/useLiveQuery';
import { Checkbox } from '../../ui/Checkbox';
import { Column } from '../../ui/layout';
import { QueryPlaceholder } from '../../ui/QueryPlaceholder';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { SetSummary, SpotSummary } from '../messages/cards/cardSummaries';
import { ConversationPicker } from '../messages/ConversationPicker';
import { ShareLinkSection } from './ShareLinkSection';
import { loadSpotsToShare, type SpotsToShare } from './shareText';

interface ShareSheetProps {
  /** Read once, so a spot that syncs into a set while the sheet is open is not sent unseen. */
  spotIds: string[];
  /** Given when the spots are a set. */
  setName?: string;
  onClose: () => void;
}

const ShareOptions = observer(function ShareOptions({
  spots,
  signaturesById,
  setName,
  onClose,
}: SpotsToShare & Omit<ShareSheetProps, 'spotIds'>) {
  const { user } = useDeviceStores().session;
  const [includeNote, setIncludeNote] = useState(false);
  const snapshots = spots.map((spot) => createSpotSnapshot(spot, { includeNote }));
  const [firstSnapshot] = snapshots;
  if (!firstSnapshot || !user) return <Text>What you chose to share has been deleted.</Text>;

  const card: Card =
    setName === undefined && snapshots.length === 1
      ? { kind: 'spot', spot: firstSnapshot }
      : {
          kind: 'set',
          set: { name: setName ?? `Spots from ${user.displayName}`, spots: snapshots },
        };

  return (
    <>
      <Column gap="sm">
        {card.kind === 'spot' ? <SpotSummary spot={card.spot} /> : <SetSummary set={card.set} />}
        {spots.some((spot) => spot.note) && (
          <Checkbox
            label={spots.length === 1 ? 'Include my note' : 'Include my notes'}
            isChecked={includeNote}
            onChange={setIncludeNote}
          />
        )}
        <ShareLinkSection snapshots={snapshots} signaturesById={signaturesById} />
      </Column>
      <Column gap="sm">
        <Text role="heading" variant="bodyStrong">
          Send to a crew or contact
        </Text>
        {setName !== undefined && (
          <Text variant="caption" color="textMuted">
            They get the set as it is now. Spots you add later stay private.
          </Text>
        )}
        {spots.length > MAX_SHARED_SPOT_COUNT ? (
          <Text variant="caption" color="textMuted">
            A message holds up to {MAX_SHARED_SPOT_COUNT} spots. Choose fewer.
          </Text>
        ) : (
          <ConversationPicker card={card} onSent={onClose} />
        )}
      </Column>
    </>
  );
});

/** Shares a spot, a selection or a set, as links or as a card. */
export const ShareSheet = observer(function ShareSheet({
  spotIds,
  setName,
  onClose,
}: ShareSheetProps) {
  const { records, spots } = useAccountStores();
  const [ids] = useState(spotIds);
  const query = useLiveQuery(useCallback(() => loadSpotsToShare(spots, ids), [spots, ids]));
  // A signature arrives in a commit that changes no spot.
  useEffect(() => records.watchCommits(() => void query.run()), [records, query]);
  const spotsNoun = ids.length === 1 ? 'spot' : 'spots';

  return (
    <Sheet title={`Share ${setName === undefined ? spotsNoun : 'set'}`} onClose={onClose}>
      {query.result ? (
        <ShareOptions {...query.result} setName={setName} onClose={onClose} />
      ) : (
        <QueryPlaceholder query={query} subject={`your ${spotsNoun}`} />
      )}
    </Sheet>
  );
});
