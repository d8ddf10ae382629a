import type { LayerIdentity } from '../features/createFeatures';
import { ALL_OBJECT_CLASSES, OBJECT_CLASSES, type ObjectClass } from '../features/objectClasses';

export const LINZ_CREDIT =
  'Contains data sourced from the LINZ Data Service licensed for reuse under CC BY 4.0';

/** How the scale of bands 1 to 5 starts. LINZ cuts file names at 60 characters, so the end varies. */
const BAND_PREFIXES = ['115m', '1350', '190k', '122k', '14k'];

const HYDRO_LAYER_PATTERN = /^(?:lds-)?(.+)-(?:point|polyline|line|polygon)s?-hydro-(.+)$/;

/** The known layer ids, from band 5 down. A raw WFS answer names its layer in no other way. */
const LAYER_IDS: [ObjectClass, ...number[]][] = [
  ['DEPARE', 50671, 50553, 50447, 50852, 51639],
  ['DEPCNT', 50672, 50554, 50448, 50849, 51638],
  ['SOUNDG', 50858, 50866, 50506, 50418, 51612],
  ['LNDARE', 50691, 50569, 50461, 50395, 51632],
  ['UWTROC', 50755, 50626, 50513, 50421, 51609],
  ['OBSTRN', 50709, 50586, 50478, 50407, 51621],
  ['OBSTRN', 50710, 50587, 50479, 50408, 51620],
  ['WRECKS', 50763, 50633, 50518, 50424],
  ['WRECKS', 50764, 51790],
  ['UNSARE', 50754, 50625, 50512, 51602, 51610],
  ['M_COVR', 50704, 50581, 50473, 50403, 51625],
  ['RESARE', 50807, 50598, 50490, 50413, 99135],
  ['BRIDGE', 50651, 50537, 50432],
  ['BRIDGE', 50650, 50536, 50431],
  ['CBLOHD', 50658, 50545, 50438],
  ['LIGHTS', 50689, 50567, 50458, 50393, 51634],
  ['MARCUL', 50701, 50579, 50469],
  ['MARCUL', 50700, 50578, 50470],
];

export const KNOWN_LINZ_LAYERS = new Map<number, LayerIdentity>(
  LAYER_IDS.flatMap(([objectClass, ...ids]) =>
    ids.map((id, index) => [id, { objectClass, band: BAND_PREFIXES.length - index }] as const),
  ),
);

/** Converts a layer's title or table name to the form of LINZ's file names. */
export function toLayerSlug(name: string): string {
  return name
    .toLowerCase()
    .replace(/[:.,()]/g, '')
    .trim()
    .replace(/[^a-z0-9]+/g, '-');
}

/** Returns 'unused' for a hydrographic layer that the chart omits, and null for any other name. */
export function identifyLinzLayer(name: string): LayerIdentity | 'unused' | null {
  const [, className = '', scale = ''] = HYDRO_LAYER_PATTERN.exec(toLayerSlug(name)) ?? [];
  const band = BAND_PREFIXES.findIndex((prefix) => scale.startsWith(prefix)) + 1;
  if (band === 0) return null;
  const objectClass = ALL_OBJECT_CLASSES.find((candidate) =>
    new RegExp(`^${OBJECT_CLASSES[candidate][0]}s?$`).test(className),
  );
  return objectClass ? { objectClass, band } : 'unused';
}

/** Finds a WFS type name, such as `layer-50858`, in `text`. */
export function findLayerId(text: string): number | null {
  const match = /\blayer-(\d+)/.exec(text);
  return match && Number(match[1]);
}

/** Finds the publication date in the notes of a LINZ export or of `charts fetch`. */
export function findDataDate(notes: string): string | null {
  const match =
    /(?:Data last updated:|updated with new data on) (\d+ \w+ \d{4}|\d{4}-\d\d-\d\d)/.exec(notes);
  return match && new Date(`${match[1]} UTC`).toISOString().slice(0, 10);
}
