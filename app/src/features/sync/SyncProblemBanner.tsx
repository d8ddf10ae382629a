import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { Banner } from '../../ui/Banner';
import { Column } from '../../ui/layout';
import { describeSyncProblem } from './describeSync';
import { useSyncSummary } from './useSyncSummary';

/** Leads to a conflict or a rejection, and renders nothing if there is neither. */
export const SyncProblemBanner = observer(function SyncProblemBanner() {
  const navigation = useNavigation();
  const summary = useSyncSummary();
  const problem = summary && describeSyncProblem(summary);
  if (!problem) return null;
  return (
    <Column padding="lg" style={styles.container}>
      <Banner
        tone="warning"
        title={problem.title}
        message={problem.message}
        action={{ label: 'Review', onPress: () => navigation.navigate('Sync') }}
      />
    </Column>
  );
});

const styles = StyleSheet.create({ container: { paddingTop: 0 } });
