/** A failure to read a source, with the name of the file. */
export class SourceError extends Error {
  constructor(fileName: string, cause: unknown) {
    super(`Cannot read ${fileName}: ${cause instanceof Error ? cause.message : String(cause)}`, {
      cause,
    });
  }
}
