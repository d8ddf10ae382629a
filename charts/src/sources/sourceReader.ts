import type { LayerIdentity, SourceRecord } from '../features/createFeatures';
import type { SourceFile } from './findSources';

export interface SourceMetadata {
  credit: string;
  dataDate: string | null;
  /** The layers that the file accounts for, even where it has no feature of them. */
  layers: LayerIdentity[];
  /** LINZ layers in the file that the chart has no use for. */
  unusedLayerNames: string[];
}

export type RecordHandler = (record: SourceRecord, layer: LayerIdentity) => void;

/** Passes each record of a source file to `onRecord`. */
export type SourceReader = (source: SourceFile, onRecord: RecordHandler) => Promise<SourceMetadata>;
