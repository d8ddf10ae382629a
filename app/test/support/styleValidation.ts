import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import specification from '@maplibre/maplibre-gl-style-spec/dist/latest.json';
import type { ChartLayer } from '../../src/device/chartView';
import { BASE_STYLE } from '../../src/features/chart/style/chartStyle';
import { ITALIC_FONT, UPRIGHT_FONT } from '../../src/features/chart/style/symbols';

/** The engines inside @maplibre/maplibre-react-native 11.5.1. */
const NATIVE_VERSIONS = { android: '13.6.1', ios: '6.31.0' };

/** Where a platform lacks a capability, the specification gives a link in place of a version. */
function isSupportedNatively(definition, capability = 'basic functionality') {
  return Object.entries(NATIVE_VERSIONS).every(([platform, version]) => {
    const firstVersion = definition['sdk-support']?.[capability]?.[platform] ?? '';
    return (
      /^\d/.test(firstVersion) && firstVersion.localeCompare(version, 'en', { numeric: true }) <= 0
    );
  });
}

function listOperators(value: unknown): string[] {
  if (!Array.isArray(value)) return [];
  const operators = value.flatMap(listOperators);
  return value[0] in specification.expression_name.values ? [value[0], ...operators] : operators;
}

function listNativeProblems(layer: ChartLayer): string[] {
  const problems = listOperators([layer.filter, Object.values({ ...layer.layout, ...layer.paint })])
    .filter((operator) => !isSupportedNatively(specification.expression_name.values[operator]))
    .map((operator) => `unsupported operator ${operator}`);

  for (const group of ['layout', 'paint']) {
    for (const [name, value] of Object.entries(layer[group] ?? {})) {
      const capability = listOperators(value).includes('get') ? 'data-driven styling' : undefined;
      // The Android wrapper reads icon-padding as an array and throws on a number.
      if (
        name === 'icon-padding' ||
        !isSupportedNatively(specification[`${group}_${layer.type}`][name], capability)
      ) {
        problems.push(`unsupported property ${name}`);
      }
    }
  }

  const hasBundledFont = [UPRIGHT_FONT, ITALIC_FONT].includes(layer.layout?.['text-font']);
  if (layer.layout?.['text-field'] && !hasBundledFont) problems.push('text-font is not bundled');
  return problems.map((problem) => `${layer.id}: ${problem}`);
}

/** Lists what in `layers` breaks the MapLibre specification or would fail on MapLibre Native. */
export function listStyleProblems(layers: ChartLayer[]): string[] {
  const errors = validateStyleMin({
    ...BASE_STYLE,
    sources: {
      tiles: { type: 'vector', url: 'pmtiles://chart.pmtiles' },
      overlay: { type: 'geojson', data: { type: 'FeatureCollection', features: [] } },
    },
    layers: [
      ...BASE_STYLE.layers,
      ...layers.map((layer) => ({ ...layer, source: layer['source-layer'] ? 'tiles' : 'overlay' })),
    ],
  });
  if (errors.length > 0) return errors.map((error) => error.message);
  return layers.flatMap(listNativeProblems);
}
