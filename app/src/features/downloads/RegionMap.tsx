import type { RegionPack } from '@fishing-chart/core/api/catalogue';
import { unwrapLongitude } from '@fishing-chart/core/geo/antimeridian';
import { getBoundsCenter, type Bounds } from '@fishing-chart/core/geo/bounds';
import { getCoordinateBounds, toRing } from '@fishing-chart/core/geo/polygon';
import { toLonLat } from '@fishing-chart/core/geo/position';
import type { Feature, FeatureCollection } from 'geojson';
import { compareStructural, computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { DeviceStores } from '../../shell/deviceStores';
import { useDeviceStores } from '../../shell/storeContexts';
import { useTheme } from '../../ui/useTheme';
import { ChartPreview } from '../chart/ChartPreview';
import { ChartOverlay } from '../chart/extensions/chartExtensions';
import { getPackStatus, listRegions } from './packStatus';
import { createRegionLayers } from './regionLayers';

const WINDOW_HEIGHT_FRACTION = 0.32;
const NEIGHBOR_MARGIN_FRACTION = 0.3;

interface RegionMapProps {
  selectedId: string | undefined;
  onSelect: (regionId: string) => void;
}

/** The regions as boxes on the coastline, green once they are installed. */
export const RegionMap = observer(function RegionMap({ selectedId, onSelect }: RegionMapProps) {
  const stores = useDeviceStores();
  const { colors } = useTheme();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  // Compared by value, so that download progress does not resend the data to the map.
  const data = useMemo(
    () => computed(() => createRegionFeatures(stores), { equals: compareStructural }),
    [stores],
  ).get();

  return (
    <ChartPreview
      label="Map of the chart regions"
      target={{ bounds: getViewBounds(listRegions(stores), selectedId) }}
      height={height}
      isInteractive
    >
      <ChartOverlay
        id="download-regions"
        tier="markers"
        data={data}
        layers={createRegionLayers(colors, selectedId)}
        onPress={(feature) => onSelect(String(feature.properties?.id))}
      />
    </ChartPreview>
  );
});

/** The selected region with enough of its neighbors to tap one, or else every region. */
function getViewBounds(regions: RegionPack[], selectedId: string | undefined): Bounds {
  const selectedRegion = regions.find((region) => region.id === selectedId);
  if (!selectedRegion) return getOverallBounds(regions);
  const [west, south, east, north] = selectedRegion.bounds;
  const marginDeg = (north - south) * NEIGHBOR_MARGIN_FRACTION;
  return [west - marginDeg, south - marginDeg, east + marginDeg, north + marginDeg];
}

function getOverallBounds(regions: RegionPack[]): Bounds {
  const corners = regions.flatMap((region) => toRing(region.bounds));
  const referenceLon = corners[0]?.[0] ?? 0;
  return getCoordinateBounds(
    corners.map(([lon, lat]) => [unwrapLongitude(lon, referenceLon), lat]),
  );
}

function createRegionFeatures(stores: DeviceStores): FeatureCollection {
  const features = listRegions(stores).flatMap((region): Feature[] => {
    const { id, name, bounds } = region;
    const properties = { id, name, isInstalled: getPackStatus(stores, region).isInstalled };
    const center = toLonLat(getBoundsCenter(bounds));
    return [
      { type: 'Feature', properties, geometry: { type: 'Polygon', coordinates: [toRing(bounds)] } },
      { type: 'Feature', properties, geometry: { type: 'Point', coordinates: center } },
    ];
  });
  return { type: 'FeatureCollection', features };
}
