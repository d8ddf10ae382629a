import { ActivityIndicator, StyleSheet } from 'react-native';
import { Column } from './layout';
import { Text } from './Text';
import { useTheme } from './useTheme';

export function LoadingState({ message }: { message: string }) {
  const { colors } = useTheme();
  return (
    <Column role="status" padding="xl" style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
