import Wind from 'lucide-react-native/icons/wind';
import { compareStructural, computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useMemo, useState } from 'react';
import { useAccountStores, useDeviceStores } from '../../../shell/storeContexts';
import { useDataColors } from '../../../ui/useDataColors';
import { ChartButton, ChartOverlay, useChartPalette } from '../../chart/extensions/chartExtensions';
import type { Outlook } from '../Outlook';
import { useChartCenter } from '../useChartCenter';
import { useOutlook } from '../useOutlook';
import { ForecastPanel, type LayerChoiceProps } from './ForecastPanel';
import {
  createLattice,
  createTideMarkers,
  createWeatherMarkers,
  listTideSamples,
  listWeatherSamples,
  type Lattice,
  type WeatherLayerName,
} from './overlayFeatures';
import { createTideLayers, createWeatherLayers, type LayerName } from './overlayLayers';

const WeatherOverlay = observer(function WeatherOverlay({
  layerName,
  lattice,
}: {
  layerName: WeatherLayerName;
  lattice: Lattice;
}) {
  const { forecasts, time } = useDeviceStores().conditions;
  const { depthUnit, speedUnit } = useAccountStores().preferences;
  const palette = useChartPalette();
  const colors = useDataColors();
  useEffect(() => forecasts.watchBounds(lattice.bounds), [forecasts, lattice]);

  // The samples do not depend on the time, so a step of the slider only reads their values.
  const samples = useMemo(
    () => computed(() => listWeatherSamples(lattice, forecasts)),
    [lattice, forecasts],
  );
  const layers = useMemo(
    () => createWeatherLayers(layerName, colors, palette, lattice.zoom),
    [layerName, colors, palette, lattice.zoom],
  );
  const data = createWeatherMarkers(samples.get(), layerName, time.timeMs, {
    depthUnit,
    speedUnit,
  });
  // The `areas` tier keeps arrows from covering the chart's dangers.
  return <ChartOverlay id="forecast" tier="areas" data={data} layers={layers} />;
});

const TideOverlay = observer(function TideOverlay({
  lattice,
  outlook,
}: {
  lattice: Lattice;
  outlook: Outlook;
}) {
  const { tides, time } = useDeviceStores().conditions;
  const { preferences } = useAccountStores();
  const palette = useChartPalette();
  const colors = useDataColors();

  const samples = useMemo(
    () => computed(() => listTideSamples(lattice, tides.atlas, outlook)),
    [lattice, tides, outlook],
  );
  const layers = useMemo(() => createTideLayers(colors, palette), [colors, palette]);
  const data = createTideMarkers(samples.get(), time.timeMs, preferences);
  return <ChartOverlay id="tides" tier="weather" data={data} layers={layers} />;
});

/** For an observer component. Null until the chart has been shown. */
function useLattice(): Lattice | null {
  const { chartCamera } = useDeviceStores();
  return useMemo(() => {
    const getLattice = () =>
      chartCamera.viewport && createLattice(chartCamera.viewport.bounds, chartCamera.viewport.zoom);
    return computed(getLattice, { equals: compareStructural });
  }, [chartCamera]).get();
}

const ActiveForecast = observer(function ActiveForecast(props: LayerChoiceProps) {
  const { layerName } = props;
  const outlook = useOutlook(useChartCenter());
  const lattice = useLattice();
  return (
    <>
      {lattice && layerName === 'tide' && <TideOverlay lattice={lattice} outlook={outlook} />}
      {lattice && layerName !== 'tide' && (
        <WeatherOverlay layerName={layerName} lattice={lattice} />
      )}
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
