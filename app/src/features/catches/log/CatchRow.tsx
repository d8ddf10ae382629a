import type { Catch } from '@fishing-chart/core/api/catch';
import { formatCatchSize } from '@fishing-chart/core/format/catch';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useAccountStores } from '../../../shell/storeContexts';
import { ListRow } from '../../../ui/ListRow';
import { sizes } from '../../../ui/theme';
import { formatCatchTime } from '../catchText';
import { CatchPhoto } from '../photos/CatchPhoto';
import { getPhotoKey } from '../photos/photoKey';
import { PhotoStatus } from '../photos/PhotoStatus';

const THUMBNAIL_STYLE = { width: sizes.largeTarget, height: sizes.target };

interface CatchRowProps {
  fish: Catch;
  /** Replaces the time and bait. */
  subtitle?: string;
}

export const CatchRow = memo(function CatchRow({ fish, subtitle }: CatchRowProps) {
  const navigation = useNavigation();
  const photo = getPhotoKey(useAccountStores().userId, fish);
  return (
    <ListRow
      leading={<CatchPhoto photo={photo} size="thumbnail" style={THUMBNAIL_STYLE} />}
      title={[fish.species, formatCatchSize(fish)].filter(Boolean).join(' · ')}
      subtitle={subtitle ?? [formatCatchTime(fish), fish.method].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('Catch', { catchId: fish.id })}
    >
      {photo && <PhotoStatus catchId={fish.id} />}
    </ListRow>
  );
});
