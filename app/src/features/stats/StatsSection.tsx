import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { createStyleHook } from '../../ui/useTheme';

interface StatsSectionProps {
  title: string;
  /** Says what the figures are, and how many catches they rest on. */
  caption: string;
  /** `rows` run edge to edge. */
  layout?: 'graph' | 'rows';
  children?: ReactNode;
}

export function StatsSection({ title, caption, layout = 'graph', children }: StatsSectionProps) {
  const styles = useStyles();
  return (
    <View role="region" aria-label={title} style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </View>
      {!!children && <View style={layout === 'graph' && styles.graph}>{children}</View>}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  section: { marginTop: spacing.sm, backgroundColor: colors.surface },
  header: { padding: spacing.lg, paddingBottom: spacing.md },
  graph: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
