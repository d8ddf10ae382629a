import { formatDateTime } from '@fishing-chart/core/format/time';
import { observer } from 'mobx-react-lite';
import type { ArchivedVersion } from '../../data/records/history';
import { useAccountStores } from '../../shell/storeContexts';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { useToaster } from '../../ui/Toast';
import { formatField } from './formatField';

const REASON_TEXTS = { deleted: 'Deleted', edited: 'Changed here', replaced: 'Changed by sync' };

export function describeArchiving({ reason, archivedAtMs }: ArchivedVersion): string {
  return `${REASON_TEXTS[reason]} ${formatDateTime(archivedAtMs)}`;
}

/** Shows the values that Restore brings back. */
export const VersionRow = observer(function VersionRow({ version }: { version: ArchivedVersion }) {
  const { history, preferences } = useAccountStores();
  const { showToast } = useToaster();
  const { fields, kind, reason, replacedNames } = version;
  const presentation = history.getPresentation(kind);
  const title = presentation.getTitle(fields);
  const formatNamed = (name: string) => formatField(presentation, name, fields[name], preferences);
  const lines =
    reason === 'deleted'
      ? Object.keys(presentation.fields)
          .filter((name) => (fields[name] ?? '') !== '')
          .map(formatNamed)
          .filter(({ text }) => text !== title)
      : replacedNames.map(formatNamed);

  async function restoreVersion() {
    await history.restoreVersion(version);
    showToast({ message: `Restored ${title}` });
  }

  return (
    <ListRow
      title={title}
      subtitle={describeArchiving(version)}
      control={
        <Button
          variant="plain"
          label="Restore"
          accessibilityLabel={`Restore ${title}`}
          onPress={restoreVersion}
        />
      }
    >
      {lines.map(({ label, text }) => (
        <Text key={label} variant="caption" numberOfLines={3}>
          {label}
          {reason === 'deleted' ? ':' : ' was'} {text}
        </Text>
      ))}
    </ListRow>
  );
});
