export interface CrashReporter {
  /** Reports an unexpected error that the app handled. */
  reportError(error: unknown): void;
}
