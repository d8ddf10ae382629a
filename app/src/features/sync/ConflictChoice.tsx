import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { useAccountStores } from '../../shell/storeContexts';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radii } from '../../ui/theme';
import { useToaster } from '../../ui/Toast';
import { createStyleHook } from '../../ui/useTheme';
import { formatField } from './formatField';
import type { TitledConflict } from './SyncStatusStore';

export const ConflictChoice = observer(function ConflictChoice({
  conflict,
}: {
  conflict: TitledConflict;
}) {
  const { preferences, records, syncStatus } = useAccountStores();
  const { showToast } = useToaster();
  const styles = useStyles();
  const presentation = records.getPresentation(conflict.kind);
  const formatValue = (value: unknown) =>
    formatField(presentation, conflict.fieldName, value, preferences);
  const options = [
    { source: 'This device', value: conflict.localValue },
    { source: 'Other device', value: conflict.remoteValue },
  ];

  async function keepValue(value: unknown) {
    await syncStatus.resolveConflict(conflict, value);
    showToast({ message: 'Kept. The other one is in Settings, under Restore.' });
  }

  return (
    <Column padding="lg" style={styles.conflict}>
      <Text variant="bodyStrong">
        {conflict.title}
        <Text color="textMuted"> · {formatValue(conflict.localValue).label}</Text>
      </Text>
      <Row style={styles.options}>
        {options.map(({ source, value }) => (
          <Column
            key={source}
            role="group"
            aria-label={source}
            gap="sm"
            padding="md"
            style={styles.option}
          >
            <Text variant="label" color="textMuted">
              {source}
            </Text>
            <Text style={styles.value}>{formatValue(value).text}</Text>
            <Button
              label="Keep"
              accessibilityLabel={`Keep ${formatValue(value).text}`}
              onPress={() => keepValue(value)}
            />
          </Column>
        ))}
      </Row>
    </Column>
  );
});

const useStyles = createStyleHook((colors) => ({
  conflict: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  options: { alignItems: 'stretch' },
  option: { flex: 1, borderRadius: radii.control, backgroundColor: colors.surfaceMuted },
  value: { flexGrow: 1 },
}));
