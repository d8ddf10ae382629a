import X from 'lucide-react-native/icons/x';
import { createContext, useContext, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { compactFontScale, radii, sizes, spacing } from './theme';
import { ToastOutlet } from './Toast';
import { createStyleHook } from './useTheme';

/** An alert that no sheet may hide. A modal covers the root view, so each sheet repeats it. */
export const SheetAlertContext = createContext<ReactNode>(null);

interface SheetProps {
  title: string;
  /** Called for the close button, a tap outside and Android's back button. */
  onClose: () => void;
  layout?: 'form' | 'rows';
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * A modal bottom sheet, shown while it is mounted. iOS cannot present two sibling modals, so a
 * sheet that opens over another must be rendered among that one's children.
 */
export function Sheet({ title, onClose, layout = 'form', footer, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const alert = useContext(SheetAlertContext);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS refuses to present or dismiss a modal while another one is animating.
      animationType={Platform.OS === 'ios' ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + spacing.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <Text
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={compactFontScale}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton icon={X} label="Close" color="textMuted" onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={layout === 'form' && styles.form}
          >
            {children}
          </ScrollView>
          {!!footer && <View style={styles.footer}>{footer}</View>}
          {alert}
        </View>
      </KeyboardAvoidingView>
      <ToastOutlet errorsOnly />
    </Modal>
  );
}

const useStyles = createStyleHook((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
  form: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
}));
