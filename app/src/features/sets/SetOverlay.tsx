import { formatCount } from '@fishing-chart/core/format/quantities';
import type { FeatureCollection } from 'geojson';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import type { ChartLayer } from '../../device/chartView';
import { useAccountStores } from '../../shell/storeContexts';
import { Banner } from '../../ui/Banner';
import { useTheme } from '../../ui/useTheme';
import { ChartBanner, ChartOverlay } from '../chart/extensions/chartExtensions';
import { createPointFeature } from '../spots/chart/spotLayers';
import { useSetQuery } from './setQueries';

/** Encircles the pin that stands on each point. */
function createRingLayer(color: string): ChartLayer {
  return {
    id: 'shown-set-rings',
    type: 'circle',
    paint: {
      'circle-radius': 22,
      'circle-translate': [0, -19],
      'circle-translate-anchor': 'viewport',
      'circle-color': color,
      'circle-opacity': 0.12,
      'circle-stroke-color': color,
      'circle-stroke-width': 2.5,
    },
  };
}

const ShownSet = observer(function ShownSet({ setId }: { setId: string }) {
  const { sets } = useAccountStores();
  const { colors } = useTheme();
  const set = useSetQuery(setId).result?.set;
  const data = useMemo(
    (): FeatureCollection => ({
      type: 'FeatureCollection',
      features: set?.spots.map((spot) => createPointFeature(spot.position)) ?? [],
    }),
    [set],
  );
  if (!set) return null;

  return (
    <>
      <ChartOverlay
        id="shown-set"
        tier="markers"
        data={data}
        layers={[createRingLayer(colors.accent)]}
      />
      <ChartBanner>
        <Banner
          title={set.name}
          message={`${formatCount(set.spots.length, 'spot')} circled`}
          action={{ label: 'Done', onPress: () => sets.showSet(null) }}
        />
      </ChartBanner>
    </>
  );
});

export const SetOverlay = observer(function SetOverlay() {
  const { shownSetId } = useAccountStores().sets;
  return shownSetId === null ? null : <ShownSet setId={shownSetId} />;
});
