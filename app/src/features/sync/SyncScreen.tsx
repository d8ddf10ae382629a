import { formatDateTime } from '@fishing-chart/core/format/time';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { observer } from 'mobx-react-lite';
import { SectionList, StyleSheet, View } from 'react-native';
import { useAccountStores } from '../../shell/storeContexts';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { radii, sizes, spacing } from '../../ui/theme';
import { useToaster } from '../../ui/Toast';
import { useTheme } from '../../ui/useTheme';
import { ConflictChoice } from './ConflictChoice';
import { describeSync } from './describeSync';
import type { Rejection, SyncSummary, TitledConflict } from './SyncStatusStore';
import { useSyncSummary } from './useSyncSummary';

const TONES = {
  done: { icon: CloudCheck, foreground: 'success', background: 'successSurface' },
  working: { icon: RefreshCw, foreground: 'textMuted', background: 'surfaceMuted' },
  waiting: { icon: CloudOff, foreground: 'textMuted', background: 'surfaceMuted' },
  attention: { icon: CloudAlert, foreground: 'warning', background: 'warningSurface' },
} as const;

const SyncOverview = observer(function SyncOverview({ summary }: { summary: SyncSummary }) {
  const { syncStatus } = useAccountStores();
  const { colors } = useTheme();
  const { tone, title, message } = describeSync(syncStatus.state, summary);
  const { icon, foreground, background } = TONES[tone];
  return (
    <Column role="status" gap="sm" padding="xl" style={styles.overview}>
      <View style={[styles.disc, { backgroundColor: colors[background] }]}>
        <Icon icon={icon} color={foreground} size={sizes.largeIcon} />
      </View>
      <Text variant="heading" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      {summary.lastContactAtMs !== null && (
        <Text variant="caption" color="textMuted" align="center">
          Last connected {formatDateTime(summary.lastContactAtMs)}
        </Text>
      )}
    </Column>
  );
});

function RejectionRow({ rejection }: { rejection: Rejection }) {
  const { syncStatus } = useAccountStores();
  const { showToast } = useToaster();

  async function retrySend() {
    const isStillRejected = await syncStatus.retryRejection(rejection);
    if (isStillRejected)
      showToast({ message: 'Still not accepted. Edit it, or try again another day.' });
  }

  return (
    <ListRow
      title={rejection.title}
      subtitle={rejection.reason}
      control={
        <Button
          variant="plain"
          label="Try again"
          accessibilityLabel={`Try again: ${rejection.title}`}
          onPress={retrySend}
        />
      }
    />
  );
}

export const SyncScreen = observer(function SyncScreen() {
  const { sync } = useAccountStores();
  const summary = useSyncSummary();
  if (!summary) return <LoadingState message="Checking…" />;

  const sections = [
    { title: 'Your choice', data: summary.conflicts },
    { title: 'Not accepted', data: summary.rejections },
  ];
  return (
    <Screen
      layout="fixed"
      footer={
        <Button
          variant="secondary"
          icon={RefreshCw}
          label="Sync now"
          onPress={() => sync.syncNow()}
        />
      }
    >
      <SectionList<TitledConflict | Rejection, { title: string }>
        keyboardShouldPersistTaps="handled"
        sections={sections.filter(({ data }) => data.length > 0)}
        stickySectionHeadersEnabled={false}
        keyExtractor={(item) => item.kind + item.id + ('fieldName' in item ? item.fieldName : '')}
        ListHeaderComponent={<SyncOverview summary={summary} />}
        renderSectionHeader={({ section }) => <SectionHeader title={section.title} />}
        renderItem={({ item }) =>
          'fieldName' in item ? (
            <ConflictChoice conflict={item} />
          ) : (
            <RejectionRow rejection={item} />
          )
        }
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  overview: { alignItems: 'center', paddingBottom: 0 },
  disc: { padding: spacing.lg, borderRadius: radii.round },
});
