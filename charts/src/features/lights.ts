import type { TileLayers } from '@fishing-chart/core/chart/tileSchema';
import { COLOUR, LITCHR } from './attributeCodes';
import type { Attributes } from './Attributes';
import type { ChartFeature } from './chartFeature';

type Light = TileLayers['lights'];

const COLOR_ABBREVIATIONS: Record<string, string> = {
  white: 'W',
  red: 'R',
  green: 'G',
  blue: 'Bu',
  yellow: 'Y',
  amber: 'Am',
  violet: 'Vi',
  orange: 'Or',
};

export function describeLight(attributes: Attributes): Light {
  // SIGGRP reads "(2)", "(6)(1)" or "()". Charts do not print a group of one.
  const group = attributes.getText('siggrp')?.match(/[^()]+/)?.[0];
  return addCharacter({
    rhythm: attributes.decodeValue('litchr', LITCHR),
    group: group === '1' ? undefined : group,
    colors: joinColors(attributes.decodeList('colour', COLOUR)),
    periodS: attributes.getNumber('sigper'),
    heightM: attributes.getNumber('height'),
    rangeNm: attributes.getNumber('valnmr'),
    name: attributes.getText('objnam'),
  });
}

/** Sources hold one object for each sector of a light; the chart prints one label for them all. */
export function mergeLightSectors(features: ChartFeature[]): ChartFeature[] {
  const lights = new Map<string, ChartFeature & { layer: 'lights' }>();
  for (const feature of features) {
    if (feature.layer !== 'lights') continue;
    const sector = feature.properties;
    const key = [...feature.shape.box, sector.rhythm, sector.group, sector.periodS].join();
    const light = lights.get(key)?.properties ?? sector;
    const properties = addCharacter({
      ...light,
      colors: joinColors(`${light.colors},${sector.colors}`.split(',')),
      rangeNm: Math.max(light.rangeNm ?? 0, sector.rangeNm ?? 0) || undefined,
    });
    lights.set(key, { ...feature, properties });
  }
  return [...features.filter(({ layer }) => layer !== 'lights'), ...lights.values()];
}

/** Lists colors in the chart's order. A light with no stated color is white. */
function joinColors(colors: string[]): string {
  return (
    Object.keys(COLOR_ABBREVIATIONS)
      .filter((color) => colors.includes(color))
      .join() || 'white'
  );
}

function addCharacter(light: Omit<Light, 'character'>): Light {
  const { rhythm, group, colors, periodS, heightM, rangeNm } = light;
  const parts = [
    // The group belongs to the first part of a composite rhythm: Q(6)+LFl.
    group ? rhythm?.replace(/^[^+]+/, (first) => `${first}(${group})`) : rhythm,
    colors !== 'white' &&
      colors
        .split(',')
        .map((color) => COLOR_ABBREVIATIONS[color])
        .join(''),
    periodS && `${periodS}s`,
    heightM && `${Math.round(heightM)}m`,
    rangeNm && `${rangeNm}M`,
  ];
  return { ...light, character: parts.filter(Boolean).join(' ') };
}
