import { observer } from 'mobx-react-lite';
import { useDeviceStores } from '../../shell/storeContexts';
import { Banner } from '../../ui/Banner';
import { PROBLEM_TEXTS } from './describeWatch';

export const WatchProblems = observer(function WatchProblems() {
  const { watchDiagnostics } = useDeviceStores();
  return watchDiagnostics.problems.map((problem) => {
    const { actionLabel, ...texts } = PROBLEM_TEXTS[problem];
    const action = actionLabel
      ? { label: actionLabel, onPress: () => watchDiagnostics.resolveProblem(problem) }
      : undefined;
    return <Banner key={problem} tone="warning" action={action} {...texts} />;
  });
});
