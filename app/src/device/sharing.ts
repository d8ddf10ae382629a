/** The system share sheet. Both methods also resolve when the user cancels. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  /** `path` is a `Files` path. The recipient sees its last segment as the file name. */
  shareFile(path: string, mimeType: string): Promise<void>;
}
