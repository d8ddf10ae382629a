import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';
import { View } from 'react-native';
import { useAccountStores } from '../../../shell/storeContexts';
import { useLiveQuery } from '../../../shell/useLiveQuery';
import { Button } from '../../../ui/Button';
import { spacing } from '../../../ui/theme';
import { CatchRow } from '../log/CatchRow';
import { findCatchPage } from '../log/findCatchPage';
import { LogCatchButton } from '../log/LogCatchButton';

const MAX_ROW_COUNT = 3;

/** Spot Detail's section: Log catch, and the latest catches there. */
export const SpotCatches = observer(function SpotCatches({ spotId }: { spotId: string }) {
  const navigation = useNavigation();
  const { catches } = useAccountStores().catchLog;
  const query = useLiveQuery(
    useCallback(() => findCatchPage(catches, { spotId }, MAX_ROW_COUNT + 1), [catches, spotId]),
  );
  const latestCatches = query.result ?? [];

  return (
    <View>
      <LogCatchButton spotId={spotId} variant="secondary" />
      <View style={{ marginHorizontal: -spacing.lg }}>
        {latestCatches.slice(0, MAX_ROW_COUNT).map((fish) => (
          <CatchRow key={fish.id} fish={fish} />
        ))}
      </View>
      {latestCatches.length > MAX_ROW_COUNT && (
        <Button
          label="All catches here"
          variant="plain"
          onPress={() => navigation.navigate('CatchLog', { spotId })}
        />
      )}
    </View>
  );
});
