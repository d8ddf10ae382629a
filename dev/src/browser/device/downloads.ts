import {
  MAX_PARALLEL_TRANSFERS,
  type Downloads,
  type TransferListener,
  type TransferRequest,
} from '@fishing-chart/app/device/downloads';
import type { Network } from '@fishing-chart/app/device/network';
import pLimit from 'p-limit';
import type { BrowserFiles } from './BrowserFiles';

/** Resumable transfers on `fetch`. The partial file is their only state, so they survive a reload. */
export function createBrowserDownloads(files: BrowserFiles, network: Network): Downloads {
  const limitConcurrency = pLimit(MAX_PARALLEL_TRANSFERS);
  const transfers = new Map<string, { controller: AbortController; completion?: Promise<void> }>();

  async function fetchToFile(
    { url, destinationPath }: TransferRequest,
    listener: TransferListener,
    signal: AbortSignal,
  ): Promise<void> {
    const hasPartialFile = await files.exists(destinationPath);
    let receivedBytes = hasPartialFile ? (await files.getFile(destinationPath)).size : 0;
    const headers = { range: `bytes=${receivedBytes}-` };
    const response = await network.fetch(url, { headers, signal, cache: 'no-store' });
    // 416 means that no bytes remain.
    if (response.status === 416) return;
    if (response.status !== 206 || !response.body) {
      throw new Error(`${url} returned HTTP ${response.status} instead of 206.`);
    }
    for await (const chunk of response.body) {
      await files.appendBytes(destinationPath, chunk);
      receivedBytes += chunk.length;
      listener.onProgress(receivedBytes);
    }
  }

  async function stopTransfer(id: string): Promise<void> {
    const transfer = transfers.get(id);
    transfers.delete(id);
    transfer?.controller.abort();
    await transfer?.completion;
  }

  return {
    startTransfer(request, listener) {
      const controller = new AbortController();
      const { signal } = controller;
      transfers.set(request.id, { controller });
      void limitConcurrency(async () => {
        if (signal.aborted) return;
        const completion = fetchToFile(request, listener, signal).then(listener.onDone, () => {
          if (!signal.aborted) listener.onError();
        });
        transfers.set(request.id, { controller, completion });
        await completion;
      });
      return Promise.resolve();
    },
    pauseTransfer: stopTransfer,
    cancelTransfer: stopTransfer,
  };
}
