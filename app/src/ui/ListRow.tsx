import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { sizes, spacing } from './theme';
import { Touchable } from './Touchable';
import { useAction } from './useAction';
import { createStyleHook } from './useTheme';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  /** A thumbnail or a symbol, in place of `icon`. */
  leading?: ReactNode;
  /** Text or a badge at the end of the row, in place of the chevron. */
  trailing?: ReactNode;
  /** A separate control beside the pressable area. */
  control?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => unknown;
  onLongPress?: () => void;
  /** Extra lines below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  control,
  isDestructive,
  onPress,
  onLongPress,
  children,
}: ListRowProps) {
  const styles = useStyles();
  const { runAction } = useAction(() => onPress?.());
  const content = (
    <>
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'accent'} />}
      {leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={isDestructive ? 'danger' : 'text'} numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing}
      {onPress && !trailing && !control && <Icon icon={ChevronRight} color="outline" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable style={styles.content} onPress={runAction} onLongPress={onLongPress}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {!!control && <View style={styles.control}>{control}</View>}
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.target + spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    texts: { flex: 1 },
    control: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  }),
);
