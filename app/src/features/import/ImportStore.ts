import { findNewMarks } from '@fishing-chart/core/marks/findNewMarks';
import type { Mark } from '@fishing-chart/core/marks/mark';
import {
  createTooLargeError,
  MarkFileError,
  MAX_FILE_BYTES,
  type MarkFile,
} from '@fishing-chart/core/marks/read/markFile';
import { readMarkFile, readMarkText } from '@fishing-chart/core/marks/read/readMarks';
import { action, makeObservable, observableRef } from 'mobx';
import type { Device } from '../../device/device';
import type { OpenedDocument } from '../../device/documents';
import type { ClosedAreaStore } from '../closedAreas/ClosedAreaStore';
import type { SpotStore } from '../spots/SpotStore';

export interface ImportPreview {
  step: 'preview';
  file: MarkFile;
  /** True when doubtful positions take their other reading. */
  usesAlternatives: boolean;
  newMarks: Mark[];
}

export interface CompletedImport {
  step: 'done';
  spotIds: string[];
  marks: Mark[];
  noFishingCount: number;
}

type ImportState =
  | { step: 'choose'; refusal: string | null }
  | { step: 'reading' }
  | ImportPreview
  | CompletedImport;

const INITIAL_STATE: ImportState = { step: 'choose', refusal: null };

function readDocument({ name, bytes }: OpenedDocument): MarkFile {
  if (!bytes) throw createTooLargeError();
  return readMarkFile(name, bytes);
}

/** Takes one file or pasted text through preview, import and undo. */
export class ImportStore {
  state = INITIAL_STATE;
  /** Outlives `state`, so that an import can be undone after a look at the chart. */
  lastImport: CompletedImport | null = null;

  constructor(
    private readonly device: Pick<Device, 'clock' | 'documents'>,
    private readonly spots: SpotStore,
    private readonly closedAreas: Pick<ClosedAreaStore, 'load' | 'isFishingBannedAt'>,
  ) {
    makeObservable<this, 'setState' | 'setLastImport'>(this, {
      state: observableRef,
      lastImport: observableRef,
      setState: action,
      setLastImport: action,
    });
  }

  previewPickedFile(): Promise<void> {
    return this.loadPreview(async () => {
      const document = await this.device.documents.pickDocument(MAX_FILE_BYTES);
      return document && readDocument(document);
    });
  }

  previewUrl(url: string): Promise<void> {
    return this.loadPreview(async () =>
      readDocument(await this.device.documents.openDocument(url, MAX_FILE_BYTES)),
    );
  }

  previewText(text: string): Promise<void> {
    return this.loadPreview(() => readMarkText(text));
  }

  async showPreview(file: MarkFile, usesAlternatives: boolean): Promise<void> {
    const marks = file.marks.map((mark) => {
      const alternative = usesAlternatives && file.alternatives.get(mark);
      return alternative ? { ...mark, position: alternative } : mark;
    });
    const newMarks = findNewMarks(marks, await this.spots.getAllSpots());
    this.setState({ step: 'preview', file, usesAlternatives, newMarks });
  }

  /** Saves all of the previewed marks, or none if the write fails. */
  async importMarks(): Promise<void> {
    if (this.state.step !== 'preview') return;
    const marks = this.state.newMarks;
    const nowMs = this.device.clock.now();
    const spotIds = await this.spots.collection.createMany(
      marks.map((mark) => ({ ...mark, createdAtMs: Math.min(mark.createdAtMs ?? nowMs, nowMs) })),
    );
    await this.closedAreas.load();
    const bannedMarks = marks.filter((mark) => this.closedAreas.isFishingBannedAt(mark.position));
    this.setLastImport({ step: 'done', spotIds, marks, noFishingCount: bannedMarks.length });
  }

  async undoLastImport(): Promise<void> {
    await this.spots.collection.deleteMany(this.lastImport?.spotIds ?? []);
    this.setLastImport(null);
  }

  resetState(): void {
    this.setState(INITIAL_STATE);
  }

  private async loadPreview(readFile: () => MarkFile | Promise<MarkFile | null>): Promise<void> {
    this.setState({ step: 'reading' });
    try {
      const file = await readFile();
      if (file) await this.showPreview(file, false);
      else this.resetState();
    } catch (error) {
      const isRefusal = error instanceof MarkFileError;
      this.setState({ step: 'choose', refusal: isRefusal ? error.message : null });
      if (!isRefusal) throw error;
    }
  }

  private setState(state: ImportState): void {
    this.state = state;
  }

  private setLastImport(lastImport: CompletedImport | null): void {
    this.lastImport = lastImport;
    this.state = lastImport ?? INITIAL_STATE;
  }
}
