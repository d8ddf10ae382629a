export interface TransferRequest {
  /** Identifies the transfer across launches. One ID always means one URL and destination. */
  id: string;
  /** Must be immutable and need no headers, because a transfer resumes with a bare `Range`. */
  url: string;
  sizeBytes: number;
  /** Relative, as in `Files`. Its content is undefined until `onDone`. */
  destinationPath: string;
}

export interface TransferListener {
  /** `receivedBytes` counts from the start of the file. */
  onProgress: (receivedBytes: number) => void;
  onDone: () => void;
  onError: () => void;
}

/** More transfers than this wait their turn inside the platform, in the order they were started. */
export const MAX_PARALLEL_TRANSFERS = 2;

/** File transfers that the platform continues while the app is suspended. */
export interface Downloads {
  /**
   * Starts a transfer, continuing after any bytes that a failed one left at the destination, or
   * adopts and resumes the one with the same ID.
   */
  startTransfer(request: TransferRequest, listener: TransferListener): Promise<void>;
  /** Keeps the received bytes. An unknown ID is ignored. */
  pauseTransfer(id: string): Promise<void>;
  /** Forgets the transfer; the caller removes its destination. An unknown ID is ignored. */
  cancelTransfer(id: string): Promise<void>;
}
