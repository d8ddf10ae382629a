import { observer } from 'mobx-react-lite';
import { useDeviceStores } from '../../shell/storeContexts';
import { Banner } from '../../ui/Banner';
import { Text } from '../../ui/Text';
import { describeForecastStatus } from './describeSources';
import type { Outlook } from './Outlook';

export const ForecastStatus = observer(function ForecastStatus({ outlook }: { outlook: Outlook }) {
  const { text, isWarning } = describeForecastStatus(useDeviceStores().conditions, outlook);
  if (isWarning) return <Banner tone="warning" message={text} />;
  return (
    <Text variant="caption" color="textMuted">
      {text}
    </Text>
  );
});
