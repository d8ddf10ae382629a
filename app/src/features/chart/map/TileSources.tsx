import { observer } from 'mobx-react-lite';
import { useAccountStores, useDeviceStores } from '../../../shell/storeContexts';
import { useChartPalette } from '../extensions/chartExtensions';
import { createBasePackLayers, createRegionLayers } from '../style/chartStyle';
import { getRegionSourceId } from './regionSourceId';

const BasePackSource = observer(function BasePackSource() {
  const { device, packs } = useDeviceStores();
  const palette = useChartPalette();
  if (!packs.basePack) return null;
  const id = `base@${packs.basePack.version}`;
  return (
    <device.chartView.TileSource
      key={id}
      id={id}
      path={packs.basePack.paths.coastline}
      layers={createBasePackLayers(id, palette)}
    />
  );
});

/** The coastline and every downloaded region. With neither, the map is plain water. */
export const TileSources = observer(function TileSources() {
  const { device, packs } = useDeviceStores();
  const { safeDepthM, depthUnit } = useAccountStores().preferences;
  const palette = useChartPalette();
  return (
    <>
      <BasePackSource />
      {packs.regions.map((region) => {
        const id = getRegionSourceId(region);
        const layers = createRegionLayers(id, { palette, safeDepthM, depthUnit });
        return (
          <device.chartView.TileSource key={id} id={id} path={region.paths.tiles} layers={layers} />
        );
      })}
    </>
  );
});
