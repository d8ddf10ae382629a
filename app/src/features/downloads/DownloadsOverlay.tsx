import { formatMegabytes } from '@fishing-chart/core/format/fileSize';
import { containsPosition } from '@fishing-chart/core/geo/bounds';
import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { useDeviceStores } from '../../shell/storeContexts';
import { Banner } from '../../ui/Banner';
import { useToaster } from '../../ui/Toast';
import { ChartBanner, ChartButton } from '../chart/extensions/chartExtensions';
import { describePackStatus, getPackStatus, listRegions } from './packStatus';

/** Further out than this, the view spans several regions and the coastline alone is expected. */
const MIN_BANNER_ZOOM = 8;

export function DownloadsOverlay() {
  const { firstRun } = useDeviceStores();
  const navigation = useNavigation();
  const { showError } = useToaster();
  const openAreaDownload = () => navigation.navigate('AreaDownload');

  useEffect(() => {
    if (!firstRun.isFirstRun) return;
    firstRun.completeFirstRun().catch(showError);
    navigation.navigate('AreaDownload');
  }, [firstRun, navigation, showError]);

  return (
    <>
      <ChartButton slot="tool" icon={Download} label="Downloads" onPress={openAreaDownload} />
      <MissingChartBanner onOpenAreaDownload={openAreaDownload} />
    </>
  );
}

const MissingChartBanner = observer(function MissingChartBanner({
  onOpenAreaDownload,
}: {
  onOpenAreaDownload: () => void;
}) {
  const stores = useDeviceStores();
  const { packs, downloads, chartCamera } = stores;
  const { viewport } = chartCamera;
  if (!viewport || (packs.regions.length > 0 && viewport.zoom < MIN_BANNER_ZOOM)) return null;
  if (packs.regions.some(({ bounds }) => containsPosition(bounds, viewport.center))) return null;

  const region = listRegions(stores).find(({ bounds }) =>
    containsPosition(bounds, viewport.center),
  );
  let message = 'Depths and rocks aren’t shown.';
  let action = { label: 'Get charts', onPress: (): unknown => onOpenAreaDownload() };
  if (region && downloads.getDownload(region)) {
    message = `${region.name}: ${describePackStatus(getPackStatus(stores, region))}`;
  } else if (region) {
    message = `${region.name}, ${formatMegabytes(region.sizeBytes)}`;
    action = { label: 'Download', onPress: () => downloads.enqueuePack(region) };
  }
  return (
    <ChartBanner>
      <Banner title="No chart here" message={message} action={action} />
    </ChartBanner>
  );
});
