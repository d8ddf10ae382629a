import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { radii, sizes, spacing } from '../../ui/theme';
import { createStyleHook } from '../../ui/useTheme';

const DIAMETER = sizes.target - spacing.xs;

function getInitials(name: string): string {
  const words = name.split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, isCrew = false }: { name: string; isCrew?: boolean }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.disc, isCrew && styles.crewDisc]}>
      {isCrew ? (
        <Icon icon={Users} color="surface" />
      ) : (
        <Text variant="bodyStrong" color="textMuted" allowFontScaling={false}>
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  disc: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surfaceMuted,
  },
  crewDisc: { backgroundColor: colors.textMuted },
}));
