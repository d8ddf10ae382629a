import { normalizeSearchText } from '../../format/searchText';
import { findDepthUnitM } from './depth';

/** In order of precedence: `Spot type` is a type and `Mark latitude` is a latitude. */
const ROLE_PATTERNS = [
  ['position', /\blat(?:itude)? ?(?:and )?(?:lng|lon|long|longitude)\b/],
  ['latHemisphere', /^n ?s$|^lat(?:itude)? (?:hem\w*|dir\w*|ref|ns)$/],
  ['lonHemisphere', /^e ?w$|^(?:lng|lon|long|longitude) (?:hem\w*|dir\w*|ref|ew)$/],
  ['lat', /\blat(?:t?itude)?\b|^south$/],
  ['lon', /\b(?:lng|lon|long|longt?itude)\b|^(?:east|west)$/],
  ['y', /^(?:point )?y(?: coord\w*)?$|^northing$/],
  ['x', /^(?:point )?x(?: coord\w*)?$|^easting$/],
  ['depth', /\b(?:depths?|sounding)\b(?! units?)/],
  ['depthUnit', /^(?:depth )?units?$/],
  ['type', /\b(?:type|sym|symbol|icon|category|kind)\b/],
  ['note', /\b(?:notes?|desc|description|comments?|cmt|remarks?|details?|info)\b/],
  // These name a mark only when no other column does.
  ['identifier', /^(?:id|code|(?:area|region|group|folder|layer|file) name)$/],
  ['name', /\b(?:name|title|label)\b/],
  ['position', /\b(?:position|pos|co ?ord(?:inate)?s?|gps|wkt)\b/],
  // It holds the position if no other column does, and otherwise a name.
  ['location', /^locations?$/],
  ['time', /^(?:saved|created|time|timestamp|date time)$/],
  ['label', /^(?:fishing |dive )?(?:spot|mark|waypoint|wpt|site|place|point|ident)s?$/],
] as const;

export type ColumnRole = (typeof ROLE_PATTERNS)[number][0];

export interface Column {
  role: ColumnRole;
  /** Meters per unit of a depth column. */
  unitM: number;
  /** Of an angle column headed like `Long (W)` or `South`. */
  hemisphere: string | null;
  /** True for an angle column headed like `Lat DD.MMmmm`, whose decimals are minutes. */
  hasPackedMinutes: boolean;
}

const MAX_HEADING_LENGTH = 80;

/** Recognizes a heading whatever its case, punctuation or unit: `Depth (ft)`, `waypoint_name`. */
export function identifyColumn(heading: string): Column | null {
  if (heading.length > MAX_HEADING_LENGTH) return null;
  const words = normalizeSearchText(heading.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/[^a-z]+/g, ' ')
    .trim();
  const role = ROLE_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0];
  if (!role) return null;
  return {
    role,
    unitM: words.split(' ').map(findDepthUnitM).find(Boolean) ?? 1,
    hemisphere: /^(?:l\w+ (?:deg\w* )?)?([nsew]|north|south|east|west)$/.exec(words)?.[1] ?? null,
    hasPackedMinutes: /d\.mm/i.test(heading),
  };
}

/** True for `Lat min` or `Sec`, and for the blank that a merged heading leaves. */
export function isAnglePartHeading(heading: string): boolean {
  return heading === '' || (/min|sec/i.test(heading) && !/deg|depth/i.test(heading));
}
