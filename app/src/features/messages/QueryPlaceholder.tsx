import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import type { LiveQuery } from '../../data/LiveQuery';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { LoadingState } from '../../ui/LoadingState';

/** Shown until `query` has a result. */
export const QueryPlaceholder = observer(function QueryPlaceholder({
  query,
}: {
  query: LiveQuery<unknown>;
}) {
  if (!query.hasFailed) return <LoadingState message="Opening your messages…" />;
  return (
    <EmptyState
      icon={TriangleAlert}
      title="Couldn’t open your messages"
      message="Nothing has been erased."
    >
      <Button label="Try again" onPress={() => query.run()} />
    </EmptyState>
  );
});
