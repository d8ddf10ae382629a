import { createExpression, featureFilter } from '@maplibre/maplibre-gl-style-spec';
import { readdirSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import spriteIndex from '../../../assets/chart/sprite@2x.json';
import { createBoatLayers } from '../../../src/features/chart/boat/boatFeatures';
import { AID_COLOR_SCHEMES } from '../../../src/features/chart/style/aidSymbols';
import {
  BASE_STYLE,
  createBasePackLayers,
  createRegionLayers,
} from '../../../src/features/chart/style/chartStyle';
import { DAY_PALETTE, NIGHT_PALETTE } from '../../../src/features/chart/style/palette';
import type { StyleOptions } from '../../../src/features/chart/style/styleOptions';
import { ITALIC_FONT, UPRIGHT_FONT } from '../../../src/features/chart/style/symbols';
import { listStyleProblems } from '../../support/styleValidation';

const DEFAULT_OPTIONS: StyleOptions = { palette: DAY_PALETTE, safeDepthM: 2, depthUnit: 'm' };

function getLayer(name: string, options: Partial<StyleOptions> = {}) {
  return createRegionLayers('region', { ...DEFAULT_OPTIONS, ...options }).find(
    (layer) => layer.id === `region/${name}`,
  );
}

function evaluateProperty(layer, propertyName: string, properties) {
  const values = { ...layer.layout, ...layer.paint };
  const { value: expression } = createExpression(values[propertyName], propertyName);
  return expression.evaluateWithoutErrorHandling({ zoom: 14 }, { type: 'Point', properties });
}

function matchesFilter(layer, properties) {
  return featureFilter(layer.filter, 'filter').filter(
    { zoom: 14 },
    { type: 'Polygon', properties },
  );
}

function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const ratio = (getLuminance(firstColor) + 0.05) / (getLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each([DAY_PALETTE, NIGHT_PALETTE])('the $name style', (palette) => {
  test.each(['m', 'ft'] as const)('in %s is valid and runs on MapLibre Native', (depthUnit) => {
    const layers = [
      ...createBasePackLayers('base', palette),
      ...createRegionLayers('region', { palette, safeDepthM: 2, depthUnit }),
      ...createBoatLayers(palette),
    ];
    expect(listStyleProblems(layers)).toEqual([]);
  });

  test('has a sprite for every buoy and beacon', () => {
    const layer = getLayer('aids', { palette });
    const shapes = ['cone', 'can', 'sphere', 'pillar', 'spar', 'barrel', undefined];
    const bodies = [{ kind: 'beacon' }, ...shapes.map((shape) => ({ kind: 'buoy', shape }))];
    for (const body of bodies) {
      for (const purpose of ['port', 'starboard', 'west', 'safeWater', 'special']) {
        for (const colors of [...AID_COLOR_SCHEMES, 'white,orange', undefined]) {
          expect(spriteIndex).toHaveProperty([
            evaluateProperty(layer, 'icon-image', { ...body, purpose, colors }),
          ]);
        }
      }
    }
  });

  test.each([
    ['hazards', 'kind', ['rock', 'reef', 'foulGround', 'wreck', 'obstruction']],
    ['hazard-areas', 'kind', ['reef', 'wreck']],
    ['patterned-areas', 'kind', ['kelp', 'marineFarm', 'unsurveyed']],
    ['area-symbols', 'kind', ['kelp', 'marineFarm', 'anchorage', 'restricted']],
    ['topmarks', 'purpose', ['north', 'east', 'south', 'west', 'isolatedDanger', 'safeWater']],
    ['lights', 'colors', ['red', 'green', 'white', 'white,red']],
    ['soundings', 'depthM', [-1]],
  ])('has the sprites of %s', (layerName, propertyName, values) => {
    const layer = getLayer(layerName, { palette });
    const imageProperty = layer.type === 'fill' ? 'fill-pattern' : 'icon-image';
    for (const value of values) {
      expect(spriteIndex).toHaveProperty([
        evaluateProperty(layer, imageProperty, { [propertyName]: value }),
      ]);
    }
  });

  test.each(['sounding', 'waterText', 'seabedText'])('keeps %s legible on all water', (text) => {
    for (const water of ['drying', 'unsafeWater', 'shallowWater', 'deepestWater']) {
      expect(getContrastRatio(palette[text], palette[water]), water).toBeGreaterThanOrEqual(4.5);
    }
  });
});

test('validation reports a property that MapLibre Native lacks', () => {
  expect(
    listStyleProblems([{ id: 'pins', type: 'symbol', layout: { 'icon-overlap': 'always' } }]),
  ).toEqual(['pins: unsupported property icon-overlap']);
});

test('the base style has an anchor for every layer, in drawing order', () => {
  const anchorIds = createRegionLayers('region', DEFAULT_OPTIONS).map((layer) => layer.beforeId);
  const baseLayerIds = BASE_STYLE.layers.map((layer) => layer.id);
  expect(baseLayerIds.filter((id) => anchorIds.includes(id))).toEqual(anchorIds);
});

test.each([...UPRIGHT_FONT, ...ITALIC_FONT])('%s ships all 256 glyph ranges', (fontName) => {
  expect(
    readdirSync(new URL(`../../../assets/chart/glyphs/${fontName}`, import.meta.url)),
  ).toHaveLength(256);
});

test.each([
  [2, 3, true],
  [3, 3, false],
  [5, 3, false],
  [-1.2, 0.5, true],
])(
  'water of at least %d m is shaded at a safe depth of %d m: %s',
  (minDepthM, safeDepthM, expected) => {
    expect(matchesFilter(getLayer('unsafe-water', { safeDepthM }), { minDepthM })).toBe(expected);
    expect(matchesFilter(getLayer('safe-water', { safeDepthM }), { minDepthM })).toBe(!expected);
  },
);

test.each([
  [4.7, 'm', '4₇'],
  [4.79, 'm', '4₇'],
  [Math.fround(2.3), 'm', '2₃'],
  [12, 'm', '12'],
  [30.9, 'm', '30₉'],
  [45.9, 'm', '45'],
  [0, 'm', '0'],
  [-0.6, 'm', '0₆'],
  [-1.21, 'm', '1₃'],
  [3.048, 'ft', '10'],
  [3.3, 'ft', '10'],
  [-0.4, 'ft', '2'],
] as const)('a sounding of %d m in %s reads %s', (depthM, depthUnit, expected) => {
  expect(evaluateProperty(getLayer('soundings', { depthUnit }), 'text-field', { depthM })).toBe(
    expected,
  );
});

test.each([
  [10, 'm', '10'],
  [1.8, 'm', '1.8'],
  [1.8, 'ft', '6'],
  [2, 'ft', '6'],
] as const)('a contour of %d m in %s reads %s', (depthM, depthUnit, expected) => {
  expect(
    evaluateProperty(getLayer('contour-labels', { depthUnit }), 'text-field', { depthM }),
  ).toBe(expected);
});

test.each([
  ['mud', 'M'],
  ['sand,shell', 'S.Sh'],
  ['rock,sand,shell', 'R.S'],
])('a seabed of %s reads %s', (surfaces, expected) => {
  expect(evaluateProperty(getLayer('seabed-labels'), 'text-field', { surfaces })).toBe(expected);
});

test.each([
  ['covers', 'day-rock-covers'],
  ['awash', 'day-rock-awash'],
  ['submerged', 'day-rock'],
  [undefined, 'day-rock'],
])('a rock whose water level is %s is drawn as %s', (waterLevel, expected) => {
  expect(evaluateProperty(getLayer('hazards'), 'icon-image', { kind: 'rock', waterLevel })).toBe(
    expected,
  );
});

test('a lateral buoy of unknown color is not given one', () => {
  expect(evaluateProperty(getLayer('aids'), 'icon-image', { kind: 'buoy', purpose: 'port' })).toBe(
    'day-can-white',
  );
});
