import { HeaderHeightContext } from '@react-navigation/elements';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from './theme';
import { createStyleHook } from './useTheme';

interface ScreenProps {
  /**
   * `form` scrolls with padding, `rows` scrolls edge to edge, and `fixed` does not scroll, for
   * content that is itself a virtualized list or a map.
   */
  layout?: 'form' | 'rows' | 'fixed';
  /** The main action, pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The body of a screen in the stack, below its navigation header. */
export function Screen({ layout = 'form', footer, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const safePadding = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.screen, safePadding]}>
      {/* Edge-to-edge Android does not resize the window, so both platforms need the padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={styles.column}
      >
        {layout === 'fixed' ? (
          <View style={styles.fixedContent}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.scrollContent, layout === 'form' && styles.form]}
          >
            {children}
          </ScrollView>
        )}
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth },
  fixedContent: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  form: { gap: spacing.lg, padding: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
