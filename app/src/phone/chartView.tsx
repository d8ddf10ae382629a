import type * as MapLibre from '@maplibre/maplibre-react-native';
import { createContext, useContext, useEffect, useMemo, useRef, useState } from 'react';
import {
  BACKGROUND_LAYER_ID,
  MAX_ZOOM,
  MIN_ZOOM,
  type AnchoredLayer,
  type CameraProps,
  type ChartMapProps,
  type ChartView,
  type GeoJsonSourceProps,
  type TileSourceProps,
} from '../device/chartView';
import {
  toArchiveUrl,
  toCameraStop,
  toChartPress,
  toPosition,
  toViewport,
} from './chartViewConversions';

type MapLibreLibrary = Pick<
  typeof MapLibre,
  'Camera' | 'GeoJSONSource' | 'Layer' | 'Map' | 'VectorSource'
>;

const IsLoadedContext = createContext(false);

/** `rootDirectory` is the absolute directory that paths in `Files` are relative to. */
export function createChartView(library: MapLibreLibrary, rootDirectory: string): ChartView {
  function renderLayers(layers: AnchoredLayer[]) {
    return layers.map((layer) => <library.Layer key={layer.id} {...layer} />);
  }

  function ChartMap(props: ChartMapProps) {
    const { baseStyle, isInteractive } = props;
    const mapRef = useRef<MapLibre.MapRef>(null);
    const [isLoaded, setIsLoaded] = useState(false);
    const styleJson = useMemo(() => JSON.stringify(baseStyle), [baseStyle]);

    return (
      <library.Map
        ref={mapRef}
        mapStyle={styleJson}
        accessibilityLabel={props.accessibilityLabel}
        // A surface view ignores clipping and shows through screen transitions.
        androidView="texture"
        attribution={false}
        logo={false}
        compass={false}
        touchRotate={false}
        touchPitch={false}
        dragPan={isInteractive}
        touchZoom={isInteractive}
        doubleTapZoom={isInteractive}
        doubleTapHoldZoom={isInteractive}
        onDidFinishLoadingStyle={() => setIsLoaded(true)}
        onPress={({ nativeEvent }) => {
          if (mapRef.current) props.onPress?.(toChartPress(nativeEvent, mapRef.current));
        }}
        onLongPress={({ nativeEvent }) => props.onLongPress?.(toPosition(nativeEvent.lngLat))}
        onRegionWillChange={({ nativeEvent }) => {
          if (nativeEvent.userInteraction) props.onGestureStart?.();
        }}
        onRegionDidChange={({ nativeEvent }) => props.onViewportChange?.(toViewport(nativeEvent))}
      >
        <library.Layer
          id={BACKGROUND_LAYER_ID}
          type="background"
          paint={{ 'background-color': props.backgroundColor }}
        />
        <IsLoadedContext value={isLoaded}>{props.children}</IsLoadedContext>
      </library.Map>
    );
  }

  function Camera({ move }: CameraProps) {
    const isLoaded = useContext(IsLoadedContext);
    const cameraRef = useRef<MapLibre.CameraRef>(null);
    const [initialStop] = useState(() => toCameraStop({ ...move, animation: 'none' }));

    // Imperative, because a repeat of the previous move must still undo a pan.
    useEffect(() => {
      if (isLoaded) void cameraRef.current?.setStop(toCameraStop(move));
    }, [isLoaded, move]);

    return (
      <library.Camera
        ref={cameraRef}
        initialViewState={initialStop}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
      />
    );
  }

  function TileSource({ id, path, layers }: TileSourceProps) {
    return (
      <library.VectorSource id={id} url={toArchiveUrl(`${rootDirectory}/${path}`)}>
        {renderLayers(layers)}
      </library.VectorSource>
    );
  }

  function GeoJsonSource({ id, data, cluster, layers }: GeoJsonSourceProps) {
    // The library would serialize an object again on every render.
    const json = useMemo(() => JSON.stringify(data), [data]);
    return (
      <library.GeoJSONSource
        id={id}
        data={json}
        cluster={cluster !== undefined}
        clusterRadius={cluster?.radiusPx}
        clusterMaxZoom={cluster?.maxZoom}
      >
        {renderLayers(layers)}
      </library.GeoJSONSource>
    );
  }

  return { Map: ChartMap, Camera, TileSource, GeoJsonSource };
}
