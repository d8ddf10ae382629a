import {
  catalogueSchema,
  type BasePack,
  type Catalogue,
  type RegionPack,
} from '@fishing-chart/core/api/catalogue';
import type { BasePackContents } from '@fishing-chart/core/base/basePack';
import { computedStruct, makeObservable, observableRef, runInAction } from 'mobx';
import { z } from 'zod';
import type { KeyValueStore } from '../../data/KeyValueStore';
import { SerialQueue } from '../../data/SerialQueue';
import type { Files } from '../../device/files';
import {
  getPartialPath,
  getVerifiedPath,
  listPackFiles,
  PACKS_DIRECTORY,
  promotePartialFile,
  type Pack,
} from './packFiles';

interface InstalledRegion extends RegionPack {
  paths: { tiles: string; grid: string };
}

interface InstalledBasePack extends BasePack {
  paths: BasePackContents<string>;
}

const CATALOGUE_KEY = 'catalogue';
const MANIFEST_KEY = 'installed_packs';
const BUNDLED_ASSET_DIRECTORY = 'base-pack';

const manifestSchema = catalogueSchema
  .pick({ regions: true, base: true })
  .extend({ isBaseDownloaded: z.boolean() });

type Manifest = z.infer<typeof manifestSchema>;

/** A phone restored from a backup can have the database without the packs, which are not backed up. */
function dropMissingPacks(manifest: Manifest | null, fileNames: string[]): Manifest {
  const isPresent = (pack: Pack) =>
    listPackFiles(pack).every(({ name }) => fileNames.includes(name));
  const regions = manifest?.regions.filter(isPresent) ?? [];
  if (manifest?.base && isPresent(manifest.base)) return { ...manifest, regions };
  return { regions, isBaseDownloaded: false };
}

/** The packs on this device. Every path that it gives out is of a whole, verified file. */
export class PackLibrary {
  /** Changes run one at a time, so that two packs that finish together are both recorded. */
  private readonly changes = new SerialQueue();

  private constructor(
    private readonly files: Files,
    private readonly keyValues: KeyValueStore,
    private manifest: Manifest,
    /** The last catalogue that the server gave. */
    public catalogue: Catalogue | null,
  ) {
    makeObservable<this, 'manifest'>(this, {
      manifest: observableRef,
      catalogue: observableRef,
      regions: computedStruct,
      basePack: computedStruct,
    });
  }

  static async open(files: Files, keyValues: KeyValueStore): Promise<PackLibrary> {
    const manifest = await keyValues.get(MANIFEST_KEY, manifestSchema);
    const catalogue = await keyValues.get(CATALOGUE_KEY, catalogueSchema.nullable().catch(null));
    const fileNames = await files.listDirectory(PACKS_DIRECTORY);
    return new PackLibrary(files, keyValues, dropMissingPacks(manifest, fileNames), catalogue);
  }

  get regions(): InstalledRegion[] {
    return this.manifest.regions.map((region) => {
      const { tiles, grid } = region.files;
      return { ...region, paths: { tiles: getVerifiedPath(tiles), grid: getVerifiedPath(grid) } };
    });
  }

  /** Null until the bundled one has been copied out, on the first launch. */
  get basePack(): InstalledBasePack | null {
    const { base } = this.manifest;
    const { coastline, places, closedAreas, tides } = base?.files ?? {};
    if (!base || !coastline || !places || !closedAreas) return null;
    const paths = {
      coastline: getVerifiedPath(coastline),
      places: getVerifiedPath(places),
      closedAreas: getVerifiedPath(closedAreas),
      tides: tides && getVerifiedPath(tides),
    };
    return { ...base, paths };
  }

  async saveCatalogue(catalogue: Catalogue): Promise<void> {
    runInAction(() => (this.catalogue = catalogue));
    await this.keyValues.set(CATALOGUE_KEY, catalogue);
  }

  /** Replaces any older version of the region. Its files must be at their verified paths. */
  installRegion(region: RegionPack): Promise<void> {
    return this.changes.enqueue(() =>
      this.updateManifest({ regions: [...this.listRegionsExcept(region.id), region] }),
    );
  }

  uninstallRegion(regionId: string): Promise<void> {
    return this.changes.enqueue(() =>
      this.updateManifest({ regions: this.listRegionsExcept(regionId) }),
    );
  }

  installBasePack(base: BasePack): Promise<void> {
    return this.changes.enqueue(() => this.updateManifest({ base, isBaseDownloaded: true }));
  }

  /**
   * Copies the base pack that ships with the app out of its assets, from which MapLibre cannot read
   * an archive. It never replaces a downloaded one.
   */
  installBundledBasePack(base: BasePack): Promise<void> {
    return this.changes.enqueue(async () => {
      if (this.manifest.isBaseDownloaded || this.manifest.base?.version === base.version) return;
      for (const file of listPackFiles(base)) {
        await this.files.copyAsset(`${BUNDLED_ASSET_DIRECTORY}/${file.name}`, getPartialPath(file));
        if (!(await promotePartialFile(this.files, file))) {
          throw new Error(`Bundled file ${file.name} does not match its SHA-256.`);
        }
      }
      await this.updateManifest({ base });
    });
  }

  /** Removes every file that belongs neither to an installed pack nor to a pending one. */
  removeUnusedFiles(listPendingPacks: () => Pack[]): Promise<void> {
    return this.changes.enqueue(async () => {
      const { regions, base } = this.manifest;
      const installedPacks = base ? [...regions, base] : regions;
      for (const entryName of await this.files.listDirectory(PACKS_DIRECTORY)) {
        const usedFiles = [...installedPacks, ...listPendingPacks()].flatMap(listPackFiles);
        const isUsed = usedFiles.some((file) => entryName.startsWith(file.name));
        if (!isUsed) await this.files.remove(`${PACKS_DIRECTORY}/${entryName}`);
      }
    });
  }

  private listRegionsExcept(regionId: string): RegionPack[] {
    return this.manifest.regions.filter((region) => region.id !== regionId);
  }

  private async updateManifest(changes: Partial<Manifest>): Promise<void> {
    const manifest = { ...this.manifest, ...changes };
    await this.keyValues.set(MANIFEST_KEY, manifest);
    runInAction(() => (this.manifest = manifest));
  }
}
