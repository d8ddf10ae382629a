import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import type { LiveQuery } from '../../data/LiveQuery';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { LoadingState } from '../../ui/LoadingState';

/** Fills a screen whose query has no result yet, or has failed. */
export const CatchesFallback = observer(function CatchesFallback({
  query,
}: {
  query: LiveQuery<unknown>;
}) {
  if (!query.hasFailed) return <LoadingState message="Loading your catches…" />;
  return (
    <EmptyState
      icon={TriangleAlert}
      title="Couldn’t load your catches"
      message="Nothing has been erased."
    >
      <Button label="Try again" onPress={() => query.run()} />
    </EmptyState>
  );
});
