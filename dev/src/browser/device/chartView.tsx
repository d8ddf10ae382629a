import {
  BACKGROUND_LAYER_ID,
  type AnchoredLayer,
  type CameraProps,
  type ChartMapProps,
  type ChartView,
  type GeoJsonSourceProps,
  type TileSourceProps,
} from '@fishing-chart/app/device/chartView';
import {
  addProtocol,
  type GeoJSONSource,
  type Map as MapLibreMap,
  type SourceSpecification,
} from 'maplibre-gl';
import { FileSource, PMTiles, Protocol } from 'pmtiles';
import { createContext, useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { BrowserFiles } from './BrowserFiles';
import { createMap, moveCamera } from './mapLibreMap';

const MapContext = createContext<MapLibreMap | null>(null);

function useMap(): MapLibreMap {
  const map = useContext(MapContext);
  if (!map) throw new Error('A camera or a source must be inside ChartView.Map');
  return map;
}

function ChartMap(props: ChartMapProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    if (!containerRef.current) return;
    const map = createMap(containerRef.current, () => getProps());
    map.on('style.load', () => setLoadedMap(map));
    // React cleans up a parent first, and the sources still need the map to remove themselves.
    return () => queueMicrotask(() => map.remove());
  }, []);

  useEffect(() => {
    loadedMap?.setPaintProperty(BACKGROUND_LAYER_ID, 'background-color', props.backgroundColor);
  }, [loadedMap, props.backgroundColor]);

  return (
    <div ref={containerRef} style={{ position: 'absolute', inset: 0 }}>
      {loadedMap && <MapContext value={loadedMap}>{props.children}</MapContext>}
    </div>
  );
}

function Camera({ move }: CameraProps) {
  const map = useMap();
  const [firstMove] = useState(move);
  useEffect(() => {
    moveCamera(map, move === firstMove ? { ...move, animation: 'none' } : move);
  }, [map, move, firstMove]);
  return null;
}

function removeLayers(map: MapLibreMap, sourceId: string): void {
  for (const layerId of map.getLayersOrder()) {
    if (map.getLayer(layerId)?.source === sourceId) map.removeLayer(layerId);
  }
}

/** Adds the source once, and replaces its layers whenever their content changes. */
function useSource(id: string, specification: SourceSpecification, layers: AnchoredLayer[]): void {
  const map = useMap();
  const addSource = useEffectEvent(() => map.addSource(id, specification));
  useEffect(() => {
    addSource();
    return () => {
      removeLayers(map, id);
      map.removeSource(id);
    };
  }, [map, id]);

  const replaceLayers = useEffectEvent(() => {
    removeLayers(map, id);
    for (const { beforeId, ...layer } of layers) {
      map.addLayer({ ...layer, source: id }, beforeId);
    }
  });
  const layersJson = JSON.stringify(layers);
  useEffect(() => replaceLayers(), [layersJson]);
}

function GeoJsonSource({ id, data, cluster, layers }: GeoJsonSourceProps) {
  const map = useMap();
  const clusterOptions = cluster && {
    cluster: true,
    clusterRadius: cluster.radiusPx,
    clusterMaxZoom: cluster.maxZoom,
  };
  useSource(
    id,
    { type: 'geojson', data: { type: 'FeatureCollection', features: [] }, ...clusterOptions },
    layers,
  );
  useEffect(() => void map.getSource<GeoJSONSource>(id)?.setData(data), [map, id, data]);
  return null;
}

/** `ChartView` on maplibre-gl, reading its archives from `files`. */
export function createBrowserChartView(files: BrowserFiles): ChartView {
  const protocol = new Protocol();
  addProtocol('pmtiles', protocol.tile);

  function openArchive(path: string): PMTiles {
    const fileSource = files.getFile(path).then((file) => new FileSource(file));
    return new PMTiles({
      getKey: () => path,
      getBytes: async (offset, length) => (await fileSource).getBytes(offset, length),
    });
  }

  function TileSource({ id, path, layers }: TileSourceProps) {
    useEffect(() => protocol.add(openArchive(path)), [path]);
    useSource(id, { type: 'vector', url: `pmtiles://${path}` }, layers);
    return null;
  }

  return { Map: ChartMap, Camera, TileSource, GeoJsonSource };
}
