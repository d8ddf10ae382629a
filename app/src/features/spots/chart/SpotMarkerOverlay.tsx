import type { Position } from '@fishing-chart/core/geo/position';
import type { Feature, FeatureCollection } from 'geojson';
import { observer } from 'mobx-react-lite';
import { useEffect, useMemo, useState } from 'react';
import { MAX_ZOOM } from '../../../device/chartView';
import { useAccountStores, useDeviceStores } from '../../../shell/storeContexts';
import { useAction } from '../../../ui/useAction';
import { ChartOverlay, useChartPalette } from '../../chart/extensions/chartExtensions';
import { createPinLayer, createPointFeature, createSpotLayers } from './spotLayers';
import { createMarkerQuery, type SpotMarker } from './spotMarkers';

const SELECTED_PIN_SCALE = 1.35;
const CLUSTER_ZOOM_STEP = 2;

function createMarkerFeature(marker: SpotMarker): Feature {
  const { id, name, type, spotCount } = marker;
  return createPointFeature(
    marker,
    spotCount > 1 ? { id, point_count: spotCount } : { id, name, type },
  );
}

export const SpotMarkerOverlay = observer(function SpotMarkerOverlay() {
  const { chartCamera, device } = useDeviceStores();
  const { spots } = useAccountStores();
  const { selectedSpot } = spots;
  const palette = useChartPalette();

  const [query] = useState(() => createMarkerQuery(spots, chartCamera, device.crashReporter));
  useEffect(() => query.start(), [query]);
  const markers = query.result;
  const data = useMemo((): FeatureCollection => {
    const unselected = markers?.filter(
      ({ id, spotCount }) => spotCount > 1 || id !== selectedSpot?.id,
    );
    return { type: 'FeatureCollection', features: unselected?.map(createMarkerFeature) ?? [] };
  }, [markers, selectedSpot?.id]);

  const { runAction: pressMarker } = useAction(
    async ({ properties }: Feature, position: Position) => {
      const zoom = chartCamera.viewport?.zoom ?? MAX_ZOOM;
      if (properties?.point_count && zoom < MAX_ZOOM) {
        chartCamera.flyTo(position, Math.min(zoom + CLUSTER_ZOOM_STEP, MAX_ZOOM));
      } else {
        const spot = await spots.collection.get(String(properties?.id));
        spots.selectSpot(spot);
        if (spot) chartCamera.revealPosition(spot.position);
      }
    },
  );

  return (
    <>
      <ChartOverlay
        id="spots"
        tier="markers"
        data={data}
        layers={createSpotLayers('spot', palette)}
        onPress={pressMarker}
      />
      {selectedSpot && (
        <ChartOverlay
          id="selected-spot"
          tier="markers"
          data={createMarkerFeature({ ...selectedSpot, ...selectedSpot.position, spotCount: 1 })}
          layers={[createPinLayer('selected-spot-pin', palette, SELECTED_PIN_SCALE)]}
          onPress={pressMarker}
        />
      )}
    </>
  );
});
