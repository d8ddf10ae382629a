import type { SpotSnapshot } from '@fishing-chart/core/api/snapshots';
import { formatDateTime } from '@fishing-chart/core/format/time';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { observer } from 'mobx-react-lite';
import { useLayoutEffect, useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useAccountStores } from '../../../shell/storeContexts';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/layout';
import { LIST_WINDOW_SIZE } from '../../../ui/listWindow';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { createStyleHook } from '../../../ui/useTheme';
import { ClosedAreaWarning } from '../../closedAreas/ClosedAreaWarning';
import { MarksPreview } from '../../import/MarksPreview';
import { PositionPreview } from '../../spots/form/PositionPreview';
import { useShowSpot } from '../../spots/useShowSpot';
import { listContentSpots } from '../describeMessages';
import { ReportSheet } from '../thread/ReportSheet';
import { SpotSummary } from './cardSummaries';
import type { CardMessage } from './MessageCard';
import { SaveSpotsButton } from './SaveSpotsButton';
import { SharedCatch } from './SharedCatch';
import { useSpotCopies } from './useSpotCopies';

const SpotRow = observer(function SpotRow({
  snapshot,
  canSave,
}: {
  snapshot: SpotSnapshot;
  canSave: boolean;
}) {
  const styles = useStyles();
  const { spots } = useAccountStores();
  const showSpot = useShowSpot();
  const { savedIds, saveCopies } = useSpotCopies(useMemo(() => [snapshot], [snapshot]));
  const savedId = savedIds?.[0];

  async function openSpot(id: string) {
    const spot = await spots.collection.get(id);
    if (spot) showSpot(spot);
  }

  return (
    <Column gap="sm" style={styles.row}>
      <Row gap="xs">
        <View style={styles.summary}>
          <SpotSummary spot={snapshot} />
        </View>
        {!!savedId && (
          <Button
            variant="plain"
            label="Open"
            accessibilityLabel={`Open ${snapshot.name}`}
            onPress={() => openSpot(savedId)}
          />
        )}
        {savedId === null && canSave && (
          <Button
            variant="secondary"
            label="Save"
            accessibilityLabel={`Save ${snapshot.name}`}
            onPress={() => saveCopies([snapshot])}
          />
        )}
      </Row>
      {!!snapshot.note && <Text selectable>{snapshot.note}</Text>}
      <ClosedAreaWarning position={snapshot.position} />
    </Column>
  );
});

function CardOverview({ message, snapshots }: { message: CardMessage; snapshots: SpotSnapshot[] }) {
  const { content, senderId, senderName, sentAtMs } = message;
  const marks = useMemo(
    () => snapshots.map((spot) => ({ ...spot, note: '', createdAtMs: null })),
    [snapshots],
  );
  const fish = content.kind === 'catch' ? content.catch : null;
  return (
    <Column padding="lg">
      {fish && <SharedCatch fish={fish} ownerId={senderId} layout="page" />}
      <View>
        {content.kind === 'set' && (
          <Text role="heading" variant="heading">
            {content.set.name}
          </Text>
        )}
        <Text variant="caption" color="textMuted">
          {fish ? 'Caught by' : 'From'} {senderName} ·{' '}
          {formatDateTime(fish?.caughtAtMs ?? sentAtMs)}
        </Text>
      </View>
      {marks.length > 0 && <MarksPreview marks={marks} />}
      {fish?.position && !fish.spot && <PositionPreview candidates={[fish.position]} />}
    </Column>
  );
}

export function CardScreen({ route }: StaticScreenProps<{ message: CardMessage }>) {
  const navigation = useNavigation();
  const { message } = route.params;
  const isOwn = message.senderId === useAccountStores().userId;
  const [isReporting, setIsReporting] = useState(false);
  const snapshots = useMemo(() => listContentSpots(message.content), [message]);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: `Shared ${message.content.kind}`,
      headerRight: () =>
        !isOwn && (
          <IconButton
            icon={Flag}
            label="Report or block"
            color="textMuted"
            onPress={() => setIsReporting(true)}
          />
        ),
    });
  }, [navigation, message, isOwn]);

  return (
    <Screen
      layout="fixed"
      footer={
        snapshots.length > 0 && (
          <SaveSpotsButton variant="primary" message={message} snapshots={snapshots} />
        )
      }
    >
      <FlatList
        keyboardShouldPersistTaps="handled"
        data={snapshots}
        keyExtractor={(_, index) => String(index)}
        ListHeaderComponent={<CardOverview message={message} snapshots={snapshots} />}
        windowSize={LIST_WINDOW_SIZE}
        renderItem={({ item }) => <SpotRow snapshot={item} canSave={snapshots.length > 1} />}
      />
      {isReporting && <ReportSheet message={message} onClose={() => setIsReporting(false)} />}
    </Screen>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  summary: { flex: 1 },
}));
