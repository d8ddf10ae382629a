import type { FeatureCollection } from 'geojson';
import Wind from 'lucide-react-native/icons/wind';
import { compareStructural, computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useMemo, useState } from 'react';
import { useAccountStores, useDeviceStores } from '../../../shell/storeContexts';
import { useDataColors } from '../../../ui/dataColors';
import { ChartButton, ChartOverlay, useChartPalette } from '../../chart/extensions/chartExtensions';
import type { Outlook } from '../Outlook';
import { useChartCenter } from '../useChartCenter';
import { useOutlook } from '../useOutlook';
import { ForecastPanel } from './ForecastPanel';
import {
  createLattice,
  createTideMarkers,
  createWeatherMarkers,
  listTideSamples,
  listWeatherSamples,
  type Lattice,
} from './overlayFeatures';
import { createMarkerLayer, createWashLayer, getColorScale, type LayerName } from './overlayLayers';

interface ForecastLayerProps {
  layerName: LayerName;
  lattice: Lattice;
  outlook: Outlook;
}

const ForecastLayer = observer(function ForecastLayer({
  layerName,
  lattice,
  outlook,
}: ForecastLayerProps) {
  const { forecasts, tides, time } = useDeviceStores().conditions;
  const { depthUnit, speedUnit } = useAccountStores().preferences;
  const palette = useChartPalette();
  const dataColors = useDataColors();
  useEffect(() => forecasts.watchBounds(lattice.bounds), [forecasts, lattice]);

  // The samples do not depend on the time, so a step of the slider only reads their values.
  const samples = useMemo(
    () => ({
      weather: computed(() => listWeatherSamples(lattice, forecasts)),
      tide: computed(() => listTideSamples(lattice, tides.atlas, outlook)),
    }),
    [lattice, forecasts, tides, outlook],
  );
  const layers = useMemo(() => {
    const scale = getColorScale(layerName, dataColors);
    const markerLayer = createMarkerLayer(layerName, scale, palette);
    return [createWashLayer(layerName, scale, lattice.zoom), markerLayer];
  }, [layerName, dataColors, palette, lattice.zoom]);

  const units = { depthUnit, speedUnit };
  const features =
    layerName === 'tide'
      ? createTideMarkers(samples.tide.get(), time.timeMs, units)
      : createWeatherMarkers(samples.weather.get(), layerName, time.timeMs, units);
  const data: FeatureCollection = { type: 'FeatureCollection', features };
  return <ChartOverlay id="forecast" tier="weather" data={data} layers={layers} />;
});

const ActiveForecast = observer(function ActiveForecast(props: {
  layerName: LayerName;
  onChangeLayer: (layerName: LayerName | null) => void;
}) {
  const { chartCamera } = useDeviceStores();
  const outlook = useOutlook(useChartCenter());
  const lattice = useMemo(
    () =>
      computed(
        () =>
          chartCamera.viewport &&
          createLattice(chartCamera.viewport.bounds, chartCamera.viewport.zoom),
        {
          equals: compareStructural,
        },
      ),
    [chartCamera],
  ).get();
  return (
    <>
      {lattice && <ForecastLayer layerName={props.layerName} lattice={lattice} outlook={outlook} />}
      <ForecastPanel outlook={outlook} {...props} />
    </>
  );
});

/** Wind, swell, rain or tide over the area in view. */
export function ForecastOverlay() {
  const [layerName, setLayerName] = useState<LayerName | null>(null);
  return (
    <>
      <ChartButton
        slot="tool"
        icon={Wind}
        label="Forecast"
        isActive={layerName !== null}
        onPress={() => setLayerName(layerName ? null : 'wind')}
      />
      {layerName && <ActiveForecast layerName={layerName} onChangeLayer={setLayerName} />}
    </>
  );
}
