import type { RegionPack } from '@fishing-chart/core/api/catalogue';
import { formatMegabytes } from '@fishing-chart/core/format/fileSize';
import { containsPosition } from '@fishing-chart/core/geo/bounds';
import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import type { DeviceStores } from '../../shell/deviceStores';
import { useDeviceStores } from '../../shell/storeContexts';
import { Banner } from '../../ui/Banner';
import { ChartBanner, ChartButton } from '../chart/extensions/chartExtensions';
import { observeDerived } from '../chart/observeDerived';
import { describePackStatus, getPackStatus, listRegions } from './packStatus';

/** Further out than this, the view spans several regions and the coastline alone is expected. */
const MIN_BANNER_ZOOM = 8;

export function DownloadsOverlay() {
  const { downloads } = useDeviceStores();
  const navigation = useNavigation();
  const openAreaDownload = () => navigation.navigate('AreaDownload');

  useEffect(() => void downloads.catalogueUpdater.refreshCatalogue(), [downloads]);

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
  const { downloads } = stores;
  const gap = observeDerived(() => findChartGap(stores));
  if (!gap) return null;

  const { region } = gap;
  let message = 'Depths and rocks aren’t shown.';
  let action = { label: 'Get charts', onPress: (): unknown => onOpenAreaDownload() };
  if (region && downloads.getDownload(region)) {
    message = `${region.name}: ${describePackStatus(getPackStatus(stores, region))}`;
    action = { label: 'Manage', onPress: onOpenAreaDownload };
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

/** Null while the view is charted; otherwise holds the region that would cover it, if one does. */
function findChartGap(stores: DeviceStores): { region?: RegionPack } | null {
  const { regions } = stores.packs;
  const { viewport } = stores.chartCamera;
  if (!viewport || (regions.length > 0 && viewport.zoom < MIN_BANNER_ZOOM)) return null;
  const coversView = (region: RegionPack) => containsPosition(region.bounds, viewport.center);
  return regions.some(coversView) ? null : { region: listRegions(stores).find(coversView) };
}
