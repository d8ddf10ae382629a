import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import type { LiveQuery } from '../data/LiveQuery';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

interface QueryPlaceholderProps {
  query: LiveQuery<unknown>;
  /** What is loading, such as `your sets`. */
  subject: string;
}

/** Shown until `query` has a result. */
export const QueryPlaceholder = observer(function QueryPlaceholder({
  query,
  subject,
}: QueryPlaceholderProps) {
  if (!query.hasFailed) return <LoadingState message={`Opening ${subject}…`} />;
  return (
    <EmptyState
      icon={TriangleAlert}
      title={`Couldn’t open ${subject}`}
      message="Nothing has been erased."
    >
      <Button label="Try again" onPress={() => query.run()} />
    </EmptyState>
  );
});
