import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { radii, sizes, spacing } from './theme';
import { useTheme } from './useTheme';

const TONES = {
  info: { icon: Info, foreground: 'accent', background: 'accentSurface', role: 'status' },
  success: {
    icon: CircleCheck,
    foreground: 'success',
    background: 'successSurface',
    role: 'status',
  },
  warning: {
    icon: TriangleAlert,
    foreground: 'warning',
    background: 'warningSurface',
    role: 'alert',
  },
  danger: { icon: OctagonAlert, foreground: 'danger', background: 'dangerSurface', role: 'alert' },
} as const;

interface BannerProps {
  tone?: keyof typeof TONES;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => unknown };
}

/** Beside a longer message, the action would squeeze it into a narrow column. */
const MAX_INLINE_MESSAGE_LENGTH = 100;

export function Banner({ tone = 'info', title, message, action }: BannerProps) {
  const { colors } = useTheme();
  const { icon, foreground, background, role } = TONES[tone];
  const { fontScale } = useWindowDimensions();
  // A character's area grows with the square of the font scale.
  const isActionInline = message.length * fontScale ** 2 <= MAX_INLINE_MESSAGE_LENGTH;
  return (
    <View role={role} style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} />
      <View style={styles.texts}>
        {!!title && (
          <Text variant="bodyStrong" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant="caption">{message}</Text>
        {action && !isActionInline && (
          <Button variant="plain" style={styles.actionBelow} {...action} />
        )}
      </View>
      {action && isActionInline && (
        <Button variant="plain" style={styles.inlineAction} {...action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  texts: { flex: 1, paddingVertical: spacing.sm },
  actionBelow: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-start',
    minWidth: sizes.target,
    marginBottom: -spacing.sm,
    paddingHorizontal: 0,
  },
  inlineAction: { maxWidth: '40%', paddingHorizontal: spacing.xs },
});
