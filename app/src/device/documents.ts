export interface OpenedDocument {
  name: string;
  /** Null when the file is larger than the `maxBytes` that was asked for. */
  bytes: Uint8Array | null;
}

/** Files that belong to other apps. */
export interface Documents {
  /** Shows the system file picker. Resolves null when the user cancels. */
  pickDocument(maxBytes: number): Promise<OpenedDocument | null>;
  /** Reads a `file:` or `content:` URL that "Open with" delivered through `Links`. */
  openDocument(url: string, maxBytes: number): Promise<OpenedDocument>;
}
