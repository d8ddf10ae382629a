// A spot link is ORIGIN/spot#KEY_ID.PAYLOAD.SIGNATURE, and the signature covers KEY_ID.PAYLOAD.
import { ed25519 } from '@noble/curves/ed25519.js';
import { base64urlnopad } from '@scure/base';
import { strFromU8, strToU8 } from 'fflate';
import { SPOT_LINK_PATH, type LinkKey } from '../api/links';
import { createSpotSnapshot, spotSnapshotSchema, type SpotSnapshot } from '../api/snapshots';
import type { Spot } from '../api/spot';

export interface LinkSigner {
  id: string;
  signBytes(message: Uint8Array): Uint8Array;
}

export type SpotLinkResult =
  { status: 'valid'; spot: SpotSnapshot } | { status: 'altered' | 'unknown_key' | 'unsupported' };

/** The last character of 64 bytes in base64url holds two bits, so it has four possible values. */
const FRAGMENT_PATTERN = /^[\w-]{1,32}\.[\w-]{1,10000}\.[\w-]{85}[AQgw]$/;

/** The server and the phone must produce the same bytes, which an array's fixed order ensures. */
function formatSignedText(keyId: string, snapshot: SpotSnapshot): string {
  const { id, name, type, position, depthM, note } = snapshot;
  const values = [id, name, type, position.lat, position.lon, depthM, ...(note ? [note] : [])];
  return `${keyId}.${base64urlnopad.encode(strToU8(JSON.stringify(values)))}`;
}

function parsePayload(payload: string): SpotSnapshot | undefined {
  const json = strFromU8(base64urlnopad.decode(payload));
  const [id, name, type, lat, lon, depthM, note] = JSON.parse(json) as unknown[];
  return spotSnapshotSchema.safeParse({ id, name, type, position: { lat, lon }, depthM, note })
    .data;
}

/** Returns the record's signature: `KEY_ID.WITHOUT_NOTE`, then `.WITH_NOTE` if it has a note. */
export function signSpot(spot: Spot, signer: LinkSigner): string {
  const signatures = (spot.note ? [false, true] : [false]).map((includeNote) => {
    const signedText = formatSignedText(signer.id, createSpotSnapshot(spot, { includeNote }));
    return base64urlnopad.encode(signer.signBytes(strToU8(signedText)));
  });
  return [signer.id, ...signatures].join('.');
}

/** `recordSignature` is the result of `signSpot` for the spot that `snapshot` was taken of. */
export function formatSpotLink(
  origin: string,
  snapshot: SpotSnapshot,
  recordSignature: string,
): string {
  const [keyId, signatureWithoutNote, signatureWithNote] = recordSignature.split('.');
  const signature = snapshot.note ? signatureWithNote : signatureWithoutNote;
  return `${origin}${SPOT_LINK_PATH}#${formatSignedText(keyId!, snapshot)}.${signature}`;
}

/** Parses the payload only once its signature has been verified. */
export function verifySpotLink(fragment: string, keys: readonly LinkKey[]): SpotLinkResult {
  if (!FRAGMENT_PATTERN.test(fragment)) return { status: 'altered' };
  const [keyId, payload, signature] = fragment.split('.') as [string, string, string];
  const key = keys.find(({ id }) => id === keyId);
  if (!key) return { status: 'unknown_key' };

  const isAuthentic = ed25519.verify(
    base64urlnopad.decode(signature),
    strToU8(`${keyId}.${payload}`),
    base64urlnopad.decode(key.publicKey),
  );
  if (!isAuthentic) return { status: 'altered' };
  const spot = parsePayload(payload);
  return spot ? { status: 'valid', spot } : { status: 'unsupported' };
}
