import type { PhotoSize } from '@fishing-chart/core/api/media';
import type { CatchSnapshot } from '@fishing-chart/core/api/snapshots';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { CatchSummary } from './cardSummaries';

interface SharedCatchProps {
  fish: CatchSnapshot;
  ownerId: string;
  size: PhotoSize;
}

export function SharedCatch({ fish, size }: SharedCatchProps) {
  const { note } = fish;
  return (
    <Column gap="sm">
      <CatchSummary fish={fish} />
      {!!note && <Text numberOfLines={size === 'thumbnail' ? 3 : undefined}>{note}</Text>}
    </Column>
  );
}
