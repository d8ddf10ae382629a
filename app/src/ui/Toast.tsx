import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DatabaseClosedError } from '../data/Database';
import { UserFacingError } from '../data/UserFacingError';
import { Text } from './Text';
import { floatingShadow, radii, sizes, spacing } from './theme';
import { Touchable } from './Touchable';
import { createStyleHook } from './useTheme';

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => unknown };
}

interface Toaster {
  showToast: (toast: Toast) => void;
  hideToast: () => void;
  /**
   * Shows a `UserFacingError`'s message, and nothing for work that sign-out cancelled. Any other
   * error is reported and shown generically.
   */
  showError: (error: unknown) => void;
}

/** Below the headers, and the chart's readouts and Emergency button. */
const TOP_OFFSET = sizes.largeTarget + spacing.lg;
const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 9000;
const UNEXPECTED_ERROR_MESSAGE =
  'That didn’t work. Check the phone has free space, then try again.';

const ToasterContext = createContext<Toaster | null>(null);
const CurrentToastContext = createContext<Toast | null>(null);

export function useToaster(): Toaster {
  const toaster = useContext(ToasterContext);
  if (!toaster) throw new Error('useToaster was called outside ToastProvider.');
  return toaster;
}

interface ToastProviderProps {
  onUnexpectedError: (error: unknown) => void;
  children: ReactNode;
}

export function ToastProvider({ onUnexpectedError, children }: ToastProviderProps) {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const showError = useCallback(
    (error: unknown) => {
      if (error instanceof DatabaseClosedError) return;
      const isExpected = error instanceof UserFacingError;
      if (!isExpected) onUnexpectedError(error);
      setToast({ message: isExpected ? error.message : UNEXPECTED_ERROR_MESSAGE, isError: true });
    },
    [onUnexpectedError],
  );
  const toaster = useMemo(
    () => ({ showToast: setToast, hideToast: () => setToast(null), showError }),
    [showError],
  );

  return (
    <ToasterContext value={toaster}>
      <CurrentToastContext value={toast}>
        {children}
        <ToastOutlet />
      </CurrentToastContext>
    </ToasterContext>
  );
}

/** A native modal covers the root view, so each `Sheet` renders an outlet of its own for errors. */
export function ToastOutlet({ errorsOnly = false }: { errorsOnly?: boolean }) {
  const toast = useContext(CurrentToastContext);
  const { hideToast, showError } = useToaster();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  if (!toast || (errorsOnly && !toast.isError)) return null;

  const { message, isError, action } = toast;
  const textColor = isError ? 'onAccent' : 'onInstrument';
  return (
    <View style={[styles.container, { top: insets.top + TOP_OFFSET }]}>
      <View role={isError ? 'alert' : 'status'} style={[styles.toast, isError && styles.error]}>
        <Text color={textColor} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hideToast();
              Promise.resolve(action.onPress()).catch(showError);
            }}
          >
            <Text variant="bodyStrong" color={textColor} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    ...floatingShadow,
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    minHeight: sizes.target,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.instrument,
    pointerEvents: 'box-none',
  },
  error: { backgroundColor: colors.danger, borderColor: colors.danger },
  message: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    pointerEvents: 'none',
  },
  action: { minHeight: sizes.target, justifyContent: 'center', paddingHorizontal: spacing.lg },
  actionLabel: { textDecorationLine: 'underline' },
}));
