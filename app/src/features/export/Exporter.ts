import { normalizeSearchText } from '@fishing-chart/core/format/searchText';
import { strToU8 } from 'fflate';
import { SerialQueue } from '../../data/SerialQueue';
import type { Device } from '../../device/device';
import { writeArchive, type ArchiveSource } from './archive';

const EXPORT_DIRECTORY = 'exports';
const MIME_TYPES = { gpx: 'application/gpx+xml', csv: 'text/csv', zip: 'application/zip' };

type FileExtension = keyof typeof MIME_TYPES;

/** Plotters read memory cards, whose file names are safest in plain ASCII. */
function createFileName(title: string, extension: FileExtension): string {
  const words = normalizeSearchText(title).match(/[a-z0-9]+/g) ?? ['export'];
  return `${words.join('-')}.${extension}`;
}

/** Hands files to the system share sheet. */
export class Exporter {
  /** Two archives written at once would append to the same file. */
  private readonly queue = new SerialQueue();

  constructor(
    private readonly device: Pick<Device, 'files' | 'sharing'>,
    private readonly archiveSources: readonly ArchiveSource[],
  ) {}

  shareText(title: string, extension: FileExtension, text: string): Promise<void> {
    return this.shareFile(title, extension, (path) =>
      this.device.files.writeBytes(path, strToU8(text)),
    );
  }

  /** Shares everything that the user owns as one zip. */
  shareArchive(): Promise<void> {
    return this.shareFile('Offline Fishing Chart', 'zip', (path) =>
      writeArchive(this.device.files, path, this.archiveSources),
    );
  }

  private shareFile(
    title: string,
    extension: FileExtension,
    writeFile: (path: string) => Promise<void>,
  ): Promise<void> {
    const { files, sharing } = this.device;
    const path = `${EXPORT_DIRECTORY}/${createFileName(title, extension)}`;
    return this.queue.enqueue(async () => {
      // An export that was interrupted would otherwise be appended to.
      await files.remove(path);
      try {
        await writeFile(path);
        await sharing.shareFile(path, MIME_TYPES[extension]);
      } finally {
        await files.remove(path);
      }
    });
  }
}
