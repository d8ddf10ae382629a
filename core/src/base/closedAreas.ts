import { strFromU8, strToU8 } from 'fflate';
import type { Bounds } from '../geo/bounds';
import type { PolygonRings } from '../geo/polygon';

export type ClosedAreaKind =
  'reserve' | 'high_protection' | 'seafloor_protection' | 'cable' | 'cable_area';
export type RestrictedActivity = 'fishing' | 'anchoring';

/** One record of the `closedAreas` file, which is a JSON array of these. */
export interface ClosedArea {
  name: string;
  kind: ClosedAreaKind;
  /** The publisher and licence, as shown to the user. */
  source: string;
  /** When the boundary was fetched or published, as `YYYY-MM-DD`; null when its file has no date. */
  dataDate: string | null;
  bounds: Bounds;
  /** Longitudes are continuous within `bounds`, so they may exceed 180. */
  polygons: PolygonRings[];
}

interface ClosedAreaRules {
  label: string;
  bannedActivities: RestrictedActivity[];
  /** Never says that anything is allowed: other rules may apply in the same water. */
  summary: string;
  rulesUrl: string;
}

const HAURAKI_GULF_RULES_URL =
  'https://www.doc.govt.nz/parks-and-recreation/places-to-go/auckland/hauraki-gulf-marine-park/hauraki-gulf-marine-protected-areas/what-you-can-and-cant-do';
const CABLE_RULES_URL =
  'https://www.transport.govt.nz/about-us/what-we-do/queries/protecting-new-zealands-undersea-cables/';

export const CLOSED_AREA_RULES: Record<ClosedAreaKind, ClosedAreaRules> = {
  reserve: {
    label: 'Marine reserve',
    bannedActivities: ['fishing'],
    summary: 'No fishing, and no taking or disturbing any marine life.',
    rulesUrl: 'https://www.doc.govt.nz/marinereserves',
  },
  high_protection: {
    label: 'High protection area',
    bannedActivities: ['fishing'],
    summary: 'No recreational or commercial fishing, including gathering shellfish.',
    rulesUrl: HAURAKI_GULF_RULES_URL,
  },
  seafloor_protection: {
    label: 'Seafloor protection area',
    bannedActivities: [],
    summary:
      'No dredging or bottom trawling. Pots, set nets and bottom longlines may be banned too.',
    rulesUrl: HAURAKI_GULF_RULES_URL,
  },
  cable: {
    label: 'Cable zone',
    bannedActivities: ['fishing', 'anchoring'],
    summary: 'No fishing and no anchoring.',
    rulesUrl: CABLE_RULES_URL,
  },
  cable_area: {
    label: 'Cable area',
    bannedActivities: ['anchoring'],
    summary: 'Undersea cables are charted here. Don’t anchor. Fishing may be banned too.',
    rulesUrl: CABLE_RULES_URL,
  },
};

export function isActivityBanned(area: ClosedArea, activity: RestrictedActivity): boolean {
  return CLOSED_AREA_RULES[area.kind].bannedActivities.includes(activity);
}

export function encodeClosedAreas(areas: ClosedArea[]): Uint8Array {
  return strToU8(JSON.stringify(areas));
}

export function decodeClosedAreas(bytes: Uint8Array): ClosedArea[] {
  return JSON.parse(strFromU8(bytes)) as ClosedArea[];
}
