import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { Banner } from '../../ui/Banner';
import { describeSyncProblem } from './describeSync';
import { useSyncSummary } from './useSyncSummary';

/** Leads to a conflict or a rejection, and renders nothing if there is neither. */
export const SyncProblemBanner = observer(function SyncProblemBanner() {
  const navigation = useNavigation();
  const summary = useSyncSummary();
  const problem = summary && describeSyncProblem(summary);
  if (!problem) return null;
  return (
    <Banner
      tone="warning"
      title={problem.title}
      message={problem.message}
      action={{ label: 'Review', onPress: () => navigation.navigate('Sync') }}
    />
  );
});
