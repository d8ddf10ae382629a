import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { spacing } from './theme';

/** Titles a run of edge-to-edge rows. */
export function SectionHeader({ title }: { title: string }) {
  return (
    <Text role="heading" variant="label" color="textMuted" style={styles.header}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
});
