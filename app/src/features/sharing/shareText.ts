import type { SpotSnapshot } from '@fishing-chart/core/api/snapshots';
import type { Spot } from '@fishing-chart/core/api/spot';
import { formatPosition } from '@fishing-chart/core/format/position';
import { formatSpotLink } from '@fishing-chart/core/links/spotLink';
import type { SpotStore } from '../spots/SpotStore';

/** Each spot adds about 300 characters, and messaging apps cut or refuse very long texts. */
export const MAX_TEXT_SPOT_COUNT = 20;

export interface SpotsToShare {
  spots: Spot[];
  /** Has no entry for a spot with unsynced changes, and none at all past `MAX_TEXT_SPOT_COUNT`. */
  signaturesById: Map<string, string>;
}

export async function loadSpotsToShare(
  store: SpotStore,
  spotIds: readonly string[],
): Promise<SpotsToShare> {
  const spots = await store.getSpots(spotIds);
  const signaturesById = new Map<string, string>();
  if (spots.length > MAX_TEXT_SPOT_COUNT) return { spots, signaturesById };

  for (const { id } of spots) {
    const status = await store.collection.getSyncStatus(id);
    if (status?.signature) signaturesById.set(id, status.signature);
  }
  return { spots, signaturesById };
}

/** Positions are in degrees and decimal minutes whatever the sender prefers, as plotters expect. */
export function formatShareText(
  origin: string,
  snapshots: readonly SpotSnapshot[],
  signaturesById: ReadonlyMap<string, string>,
): string {
  const paragraphs = snapshots.map((snapshot) => {
    const lines = [snapshot.name, formatPosition(snapshot.position, 'ddm')];
    const signature = signaturesById.get(snapshot.id);
    if (snapshot.note) lines.push(snapshot.note);
    if (signature) lines.push(formatSpotLink(origin, snapshot, signature));
    return lines.join('\n');
  });
  return paragraphs.join('\n\n');
}
