import { normalizeSearchText } from '../../format/searchText';
import { findDepthUnit } from './depth';

const MARK_NOUN = '(?:spot|mark|waypoint|wpt?|site|place|point|poi|location|feature)';

/** In order of precedence: `Spot type` is a type and `Mark latitude` is a latitude. */
const ROLE_PATTERNS = [
  ['position', /\blat(?:itude)? ?(?:and )?(?:lng|lon|long|longitude)\b/],
  ['latHemisphere', /^n ?s$|^lat(?:itude)? (?:hem\w*|dir\w*|ref|ns)$/],
  ['lonHemisphere', /^e ?w$|^(?:lng|lon|long|longitude) (?:hem\w*|dir\w*|ref|ew)$/],
  ['lat', /\blat(?:t?itude)?\b|^south$/],
  ['lon', /\b(?:lng|lon|long(?! (?:name|desc))|longt?itude)\b|^(?:east|west)$/],
  ['y', /^(?:point )?y(?: coord\w*)?$|^northing$/],
  ['x', /^(?:point )?x(?: coord\w*)?$|^easting$/],
  ['depth', /\b(?:depths?|sounding)\b(?! units?)/],
  ['depthUnit', /^(?:depth )?units?$/],
  ['type', /\b(?:sym|symbol|icon|category)\b/],
  // Not `Bottom type` or `Type of bait`.
  ['type', new RegExp(`^(?:${MARK_NOUN} )?(?:type|kind)(?: of ${MARK_NOUN})?$`)],
  ['note', /\b(?:notes?|desc|description|comments?|cmt|remarks?|details?|info)\b/],
  // These name a mark only when no other column does.
  ['identifier', /^(?:id|code|(?:area|region|group|folder|layer|file) name)$/],
  ['identifier', /^(?:boat|vessel|skipper|user|species|fish|chart|route|track|trip) name$/],
  ['name', /\b(?:name|title|label)\b/],
  ['position', /\b(?:position|pos|co ?ord(?:inate)?s?|gps|wkt)\b/],
  // It holds the position if no other column does, and otherwise a name.
  ['location', /^locations?$/],
  // Google Maps saves a list's positions only as links.
  ['link', /^(?:url|(?:(?:google )?maps? )?link)$/],
  ['time', /^(?:saved|created|time|timestamp|date time)$/],
  ['label', /^(?:fishing |dive )?(?:spot|mark|waypoint|wpt?|site|place|point|ident)s?$/],
] as const;

export type ColumnRole = (typeof ROLE_PATTERNS)[number][0];

export interface Column {
  role: ColumnRole;
  /** The unit that the heading of a depth column names, or ''. */
  depthUnit: string;
  /** Of an angle column headed like `Long (W)` or `South`. */
  hemisphere: string | null;
  /** True for an angle column headed like `Lat DD.MMmmm`, whose decimals are minutes. */
  hasPackedMinutes: boolean;
}

const MAX_HEADING_LENGTH = 80;

/** Recognizes a heading whatever its case, punctuation or unit: `Depth (ft)`, `waypoint_name`. */
export function identifyColumn(heading: string): Column | null {
  if (heading.length > MAX_HEADING_LENGTH) return null;
  const spacedHeading = heading.replace(/([a-z])([A-Z])/g, '$1 $2');
  const words = normalizeSearchText(spacedHeading)
    .replace(/[^a-z]+/g, ' ')
    .trim();
  const role = ROLE_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0];
  if (!role) return null;
  return {
    role,
    depthUnit: findDepthUnit(spacedHeading),
    hemisphere: /^(?:l\w+ (?:deg\w* )?)?([nsew]|north|south|east|west)$/.exec(words)?.[1] ?? null,
    hasPackedMinutes: /d\.mm/i.test(heading),
  };
}
