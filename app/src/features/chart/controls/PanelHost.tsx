import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import {
  BackHandler,
  Platform,
  ScrollView,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { compactFontScale, floatingShadow, spacing } from '../../../ui/theme';
import { createStyleHook } from '../../../ui/useTheme';
import { useChartContext } from '../extensions/chartContext';

/** The header does not scroll, so unbounded text would leave no room for the content. */
const HEADER_TEXT_PROPS = { numberOfLines: 2, maxFontSizeMultiplier: compactFontScale };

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

export const PanelHost = observer(function PanelHost({ style }: { style: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const { registry } = useChartContext();
  const panel = registry.topPanel;
  const panelKey = [...registry.panels.keys()].pop();

  useEffect(() => registry.closeCoveredTransientPanels(), [registry, panelKey]);
  useBackButton(panel?.isTransient ? panel.onClose : undefined);

  if (!panel) return null;
  const { title, subtitle, onClose, closeLabel = 'Close', footer } = panel;
  return (
    <View key={panelKey} role="region" aria-label={title} style={[styles.panel, style]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading" {...HEADER_TEXT_PROPS}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="textMuted" {...HEADER_TEXT_PROPS}>
              {subtitle}
            </Text>
          )}
        </View>
        {panel.headerAction}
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
  panel: { ...floatingShadow, backgroundColor: colors.surface },
  header: { flexDirection: 'row', padding: spacing.xs, paddingBottom: 0, paddingLeft: spacing.lg },
  titles: { flex: 1, justifyContent: 'center', paddingVertical: spacing.sm },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  footer: {
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
