import { z } from 'zod';

/** Covers the catalogue and the tile schema. The depth grid carries its own version. */
export const CATALOGUE_FORMAT_VERSION = 1;

/** The only mutable file of a pack directory; every pack file is its sibling. */
export const CATALOGUE_FILE_NAME = 'catalogue.json';

const packIdSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);

/** `<stem>.<first 16 hex digits of the SHA-256>.<extension>`, safe as a path segment and in a URL. */
export const packFileNameSchema = z.string().regex(/^[a-z0-9-]+\.[0-9a-f]{16}(\.[a-z0-9]+)+$/);

const packFileSchema = z.object({
  name: packFileNameSchema,
  sizeBytes: z.int().nonnegative(),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});

const packSchema = z.object({
  /** A digest of the files' hashes: equal versions mean equal files. Versions have no order. */
  version: z.string().min(1),
  /** The sum over the pack's files. */
  sizeBytes: z.int().nonnegative(),
  /** The attribution that the source's licence requires on the chart. */
  credit: z.string().min(1),
  /** A caution shown with the credit, such as "Practice chart: depths are invented". */
  notice: z.string().min(1).optional(),
});

const boundsSchema = z
  .tuple([z.number(), z.number(), z.number(), z.number()])
  .refine(([west, south, east, north]) => west < east && south < north, 'bounds are empty');

const regionPackSchema = packSchema.extend({
  id: packIdSchema,
  name: z.string().min(1),
  /** The regions of one build adjoin and never overlap. */
  bounds: boundsSchema,
  /** When the source was last updated, not when it was fetched; null if the source does not say. */
  dataDate: z.iso.date().nullable(),
  files: z.object({ tiles: packFileSchema, grid: packFileSchema }),
});

const basePackSchema = packSchema.extend({
  /** Keyed by content, such as `coastline` or `places`. */
  files: z.record(z.string(), packFileSchema),
});

export const catalogueSchema = z.object({
  formatVersion: z.literal(CATALOGUE_FORMAT_VERSION),
  regions: z.array(regionPackSchema),
  base: basePackSchema.optional(),
});

export type PackFile = z.infer<typeof packFileSchema>;
export type RegionPack = z.infer<typeof regionPackSchema>;
export type BasePack = z.infer<typeof basePackSchema>;
export type Catalogue = z.infer<typeof catalogueSchema>;
