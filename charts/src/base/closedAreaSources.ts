import {
  CLOSED_AREA_RULES,
  type ClosedArea,
  type ClosedAreaKind,
} from '@fishing-chart/core/base/closedAreas';
import { getCoordinateBounds } from '@fishing-chart/core/geo/polygon';
import { METERS_PER_DEGREE_LAT } from '@fishing-chart/core/geo/units';
import { unzipSync } from 'fflate';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import simplify from 'simplify-js';
import { z } from 'zod';
import { RESTRN } from '../features/attributeCodes';
import { Attributes } from '../features/Attributes';
import { readVectorFile } from '../sources/gdal';
import { getPolygons } from './sourceFiles';

const SIMPLIFY_TOLERANCE_DEG = 5 / METERS_PER_DEGREE_LAT;
const MIN_RING_LENGTH = 4;
const HAURAKI_GULF_SOURCE = 'Department of Conservation, Crown copyright';

/** Each matches a `kind` property, the `Section` of the Act that made the area, or a name. */
const KIND_PATTERNS: [ClosedAreaKind, RegExp][] = [
  ['high_protection', /^S20_|high.protection/i],
  ['seafloor_protection', /^S16_|seafloor.protection/i],
  ['reserve', /^S13_|reserve/i],
  ['cable_area', /^cable.area/i],
  ['cable', /cable/i],
];

const DEFAULT_SOURCES: Record<ClosedAreaKind, string> = {
  reserve: 'Department of Conservation',
  high_protection: HAURAKI_GULF_SOURCE,
  seafloor_protection: HAURAKI_GULF_SOURCE,
  cable: 'Not stated',
  cable_area: 'LINZ Data Service',
};

const provenanceSchema = z.object({ source: z.string().optional(), date: z.iso.date().optional() });

export async function readClosedAreas(filePath: string): Promise<ClosedArea[]> {
  const features = await readVectorFile(filePath);
  const { source, date } = await readProvenance(filePath);
  return features.flatMap((feature) => {
    const polygons = getPolygons(feature).map((rings) => rings.map(simplifyRing));
    if (polygons.length === 0) return [];
    const attributes = new Attributes(feature.properties ?? {});
    const kind = classifyArea(attributes, filePath);
    return {
      name:
        attributes.getText('name') ?? attributes.getText('objnam') ?? CLOSED_AREA_RULES[kind].label,
      kind,
      source: source ?? DEFAULT_SOURCES[kind],
      dataDate: date ?? null,
      bounds: getCoordinateBounds(polygons.flat(2)),
      polygons,
    };
  });
}

/** GeoJSON carries `source` and `date` as top-level members; a shapefile's table has a date. */
async function readProvenance(filePath: string): Promise<z.infer<typeof provenanceSchema>> {
  const extension = path.extname(filePath).toLowerCase();
  if (extension === '.zip') return { date: getDbfDate(await readFile(filePath)) };
  if (!extension.endsWith('json')) return {};
  const json = new TextDecoder().decode(await readFile(filePath));
  const { data } = provenanceSchema.safeParse(JSON.parse(json));
  if (!data) throw new Error(`${filePath}: "source" must be text and "date" must be YYYY-MM-DD`);
  return data;
}

function getDbfDate(archive: Uint8Array): string | undefined {
  const [table] = Object.values(unzipSync(archive, { filter: ({ name }) => /\.dbf$/i.test(name) }));
  if (!table) return undefined;
  const [, yearsSince1900, month, day] = table;
  return new Date(Date.UTC(1900 + yearsSince1900!, month! - 1, day)).toISOString().slice(0, 10);
}

/** An area of unknown kind stops the build, because leaving it out would hide a ban. */
function classifyArea(attributes: Attributes, filePath: string): ClosedAreaKind {
  const isFishingBanned = attributes.decodeList('restrn', RESTRN).includes('noFishing');
  const texts = ['kind', 'section', 'name'].flatMap((name) => attributes.getText(name) ?? []);
  for (const text of [...texts, path.basename(filePath)]) {
    const [kind] = KIND_PATTERNS.find(([, pattern]) => pattern.test(text)) ?? [];
    if (kind) return kind === 'cable_area' && isFishingBanned ? 'cable' : kind;
  }
  const kinds = Object.keys(CLOSED_AREA_RULES).join(', ');
  throw new Error(
    `${filePath}: area "${attributes.getText('name') ?? ''}" needs a kind property (${kinds})`,
  );
}

function simplifyRing(ring: number[][]): number[][] {
  const points = ring.map(([lon, lat]) => ({ x: lon!, y: lat! }));
  const simplifiedPoints = simplify(points, SIMPLIFY_TOLERANCE_DEG, true);
  const keptPoints = simplifiedPoints.length >= MIN_RING_LENGTH ? simplifiedPoints : points;
  return keptPoints.map(({ x, y }) => [Number(x.toFixed(5)), Number(y.toFixed(5))]);
}
