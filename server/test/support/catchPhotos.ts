import type { Session } from '@fishing-chart/core/api/accounts';
import type { CatchFields } from '@fishing-chart/core/api/catch';
import { createCatchFields } from '@fishing-chart/core/test-support/catchFields';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { PHOTO_QUOTA_BYTES } from '../../src/media/photoQuota';
import { pullRecords, pushRecords } from './syncRecords';
import type { TestServer } from './testServer';

/** A JPEG with a position, stored on its side. Upright, it is portrait with a red top half. */
export function createGeotaggedPhoto(width = 400, height = 300) {
  const redHalf = { width: width / 2, height, channels: 3, background: 'red' } as const;
  return sharp({ create: { width, height, channels: 3, background: 'blue' } })
    .composite([{ input: { create: redHalf }, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '36/1 47/1 30/1' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">GPSLatitude 36,47.5S</x:xmpmeta>')
    .jpeg()
    .toBuffer();
}

/** The stored pixels' size, the color of their top right corner, and which metadata is present. */
export async function inspectPhoto(bytes: Uint8Array) {
  const { format, width, height, ...metadata } = await sharp(bytes).metadata();
  const corner = sharp(bytes).extract({ left: width - 1, top: 0, width: 1, height: 1 });
  const pixel = await corner.raw().toBuffer();
  return {
    format,
    width,
    height,
    topRightColor: pixel[0]! > pixel[2]! ? 'red' : 'blue',
    metadataNames: ['exif', 'xmp', 'iptc', 'orientation'].filter((name) => name in metadata),
  };
}

/** Null `fields` deletes the catch. */
export async function pushCatch(
  server: TestServer,
  session: Session,
  id: string,
  fields: Partial<CatchFields> | null,
) {
  const { cursor } = (await pullRecords(server, session)).body;
  const record = { kind: 'catch', id, generation: 0, fieldVersions: {} };
  await pushRecords(
    server,
    session,
    [{ ...record, fields: fields && createCatchFields(fields) }],
    cursor,
  );
}

export function uploadPhoto(
  server: TestServer,
  session: Session,
  catchId: string,
  bytes: Uint8Array,
  query = '',
) {
  return fetch(`${server.url}/media/catches/${catchId}${query}`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${session.accessToken}`, 'content-type': 'image/jpeg' },
    body: new Uint8Array(bytes),
  });
}

export async function createCatchWithPhoto(server: TestServer, session: Session) {
  const [catchId, photoId] = [randomUUID(), randomUUID()];
  await pushCatch(server, session, catchId, { photoId });
  const response = await uploadPhoto(server, session, catchId, await createGeotaggedPhoto());
  if (!response.ok) throw new Error(`The upload failed: ${await response.text()}`);
  return { catchId, photoId };
}

/** Uploads photos, and records them as large enough to reach the quota. Returns their catch ids. */
export async function fillPhotoQuota(server: TestServer, session: Session) {
  const catchIds: string[] = [];
  while (catchIds.length < 4) catchIds.push((await createCatchWithPhoto(server, session)).catchId);
  await sql`
    UPDATE catch_photos SET byte_count = ${PHOTO_QUOTA_BYTES / catchIds.length}
    WHERE user_id = ${session.user.id}`.execute(server.context.database);
  return catchIds;
}

/** The path and query of a signed link, whose origin is the public one. */
export function getLinkPath(url: string) {
  return url.slice(new URL(url).origin.length);
}
