import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { BackHandler, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { floatingShadow, radii, sizes, spacing } from '../../../ui/theme';
import { createStyleHook } from '../../../ui/useTheme';
import { useChartContext } from '../extensions/chartContext';

function useBackButton(onPress: (() => unknown) | undefined): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!onPress || !isFocused || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress, isFocused]);
}

export const PanelHost = observer(function PanelHost({ maxHeight }: { maxHeight: number }) {
  const styles = useStyles();
  const { registry } = useChartContext();
  const panel = registry.topPanel;
  const panelKey = [...registry.panels.keys()].pop();

  useEffect(() => registry.closeCoveredTransientPanels(), [registry, panelKey]);
  useBackButton(panel?.isTransient ? panel.onClose : undefined);

  if (!panel) return null;
  const { title, subtitle, onClose, closeLabel = 'Close', footer } = panel;
  return (
    <View key={panelKey} role="region" aria-label={title} style={[styles.panel, { maxHeight }]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </View>
        {onClose && <IconButton icon={X} label={closeLabel} color="textMuted" onPress={onClose} />}
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={styles.content}
      >
        {panel.children}
      </ScrollView>
      {!!footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  panel: {
    ...floatingShadow,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', padding: spacing.xs, paddingBottom: 0, paddingLeft: spacing.lg },
  titles: { flex: 1, justifyContent: 'center', paddingVertical: spacing.sm },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  footer: {
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
}));
