import {
  PHOTO_SIZES,
  type EncodedPhoto,
  type PhotoKey,
  type PhotoSize,
} from '@fishing-chart/core/api/media';
import { sql } from 'kysely';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Database } from '../database/database';
import type { SyncTables } from '../sync/tables';

type MediaTables = {
  catch_photos: { user_id: string; catch_id: string; photo_id: string; byte_count: number };
};

/** A file occupies whole blocks, however small it is. */
const DISK_BLOCK_BYTES = 4096;

/** Matches text because `->>` fails on a whole record if any of its strings contains U+0000. */
const RECORD_PHOTO_ID = sql<string | null>`substring(fields::text FROM '"photoId":"([^"]+)"')`;

const IS_CURRENT_PHOTO = sql<boolean>`EXISTS (
  SELECT FROM records
  WHERE records.user_id = catch_photos.user_id AND kind = 'catch' AND id = catch_id
    AND ${RECORD_PHOTO_ID} = photo_id)`;

function getFileName(catchId: string, size: PhotoSize): string {
  return size === 'full' ? `${catchId}.jpg` : `${catchId}.${size}.jpg`;
}

function getDiskByteCount(photo: EncodedPhoto): number {
  const blockCounts = PHOTO_SIZES.map((size) => Math.ceil(photo[size].length / DISK_BLOCK_BYTES));
  return DISK_BLOCK_BYTES * blockCounts.reduce((sum, count) => sum + count);
}

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

/** Photo files under `catches/{userId}/`. A photo counts only while its catch refers to it. */
export class PhotoStorage {
  private readonly database;

  constructor(
    database: Database,
    private readonly mediaDirectory: string,
  ) {
    this.database = database.$extendTables<MediaTables & SyncTables>();
  }

  /** The photo that the catch refers to, whether or not it has been uploaded. */
  async findPhotoId(ownerId: string, catchId: string): Promise<string | null> {
    return (await this.selectPhotoId(ownerId, catchId).executeTakeFirst())?.photoId ?? null;
  }

  async listStoredPhotoIds(ownerId: string): Promise<string[]> {
    const fileNames = new Set(await readdir(this.getDirectory(ownerId)).catch(ignoreMissingFile));
    const rows = await this.selectRows(ownerId).execute();
    return rows
      .filter((row) => PHOTO_SIZES.every((size) => fileNames.has(getFileName(row.catch_id, size))))
      .map((row) => row.photo_id);
  }

  async countStoredBytes(ownerId: string): Promise<number> {
    const { byteCount } = await this.database
      .selectFrom('catch_photos')
      .select(({ fn }) => fn.sum('byte_count').as('byteCount'))
      .where('user_id', '=', ownerId)
      .executeTakeFirstOrThrow();
    return Number(byteCount);
  }

  async readPhoto(
    { ownerId, catchId, photoId }: PhotoKey,
    size: PhotoSize,
  ): Promise<Buffer | null> {
    // Reading before the check means that a concurrent replacement cannot pass as `photoId`.
    const bytes = await readFile(this.getPath(ownerId, catchId, size)).catch(ignoreMissingFile);
    const row = await this.selectRows(ownerId)
      .where('catch_id', '=', catchId)
      .where(IS_CURRENT_PHOTO)
      .executeTakeFirst();
    return row?.photo_id === photoId ? bytes : null;
  }

  /** Resolves false, and stores nothing, unless the catch refers to `photoId`. */
  savePhoto({ ownerId, catchId, photoId }: PhotoKey, photo: EncodedPhoto): Promise<boolean> {
    return this.database.transaction().execute(async (transaction) => {
      // The lock makes a concurrent upload, edit or delete of the catch wait for the files.
      const query = this.selectPhotoId(ownerId, catchId, transaction).forUpdate();
      if ((await query.executeTakeFirst())?.photoId !== photoId) return false;

      const values = { photo_id: photoId, byte_count: getDiskByteCount(photo) };
      await transaction
        .insertInto('catch_photos')
        .values({ user_id: ownerId, catch_id: catchId, ...values })
        .onConflict((conflict) => conflict.columns(['user_id', 'catch_id']).doUpdateSet(values))
        .execute();
      await mkdir(this.getDirectory(ownerId), { recursive: true, mode: 0o700 });
      for (const size of PHOTO_SIZES) {
        const path = this.getPath(ownerId, catchId, size);
        await writeFile(`${path}.partial`, photo[size], { flush: true });
        await rename(`${path}.partial`, path);
      }
      return true;
    });
  }

  /** Removes the photos that no catch refers to: those of `ownerId`, or else everyone's. */
  removeUnusedPhotos(ownerId?: string): Promise<void> {
    return this.database.transaction().execute(async (transaction) => {
      const rows = await transaction
        .deleteFrom('catch_photos')
        .where((row) => row.and({ user_id: ownerId }))
        .where((row) => row.not(IS_CURRENT_PHOTO))
        .returningAll()
        .execute();
      for (const row of rows) {
        for (const size of PHOTO_SIZES) {
          await rm(this.getPath(row.user_id, row.catch_id, size), { force: true });
        }
      }
    });
  }

  /** For an account that has been deleted. */
  async removeAccountPhotos(ownerId: string): Promise<void> {
    await rm(this.getDirectory(ownerId), { recursive: true, force: true });
    await this.database.deleteFrom('catch_photos').where('user_id', '=', ownerId).execute();
  }

  private selectRows(ownerId: string) {
    return this.database.selectFrom('catch_photos').selectAll().where('user_id', '=', ownerId);
  }

  private selectPhotoId(ownerId: string, catchId: string, executor = this.database) {
    return executor
      .selectFrom('records')
      .select(RECORD_PHOTO_ID.as('photoId'))
      .where((record) => record.and({ user_id: ownerId, kind: 'catch', id: catchId }));
  }

  private getDirectory(ownerId: string): string {
    return join(this.mediaDirectory, 'catches', ownerId);
  }

  private getPath(ownerId: string, catchId: string, size: PhotoSize): string {
    return join(this.getDirectory(ownerId), getFileName(catchId, size));
  }
}
