import type * as BackgroundDownloader from '@kesha-antonov/react-native-background-downloader';
import { MAX_PARALLEL_TRANSFERS, type Downloads } from '../device/downloads';

type DownloaderLibrary = Pick<
  typeof BackgroundDownloader,
  'setConfig' | 'createDownloadTask' | 'getExistingDownloadTasks' | 'completeHandler'
>;

type DownloadTask = ReturnType<DownloaderLibrary['createDownloadTask']>;

/** `rootDirectory` is the absolute directory to which `Files` paths are relative. */
export function createDownloads(library: DownloaderLibrary, rootDirectory: string): Downloads {
  library.setConfig({ maxParallelDownloads: MAX_PARALLEL_TRANSFERS });
  // Listed only once: each listing replaces the task objects that the library sends events to.
  const tasksPromise = library
    .getExistingDownloadTasks()
    .then((tasks) => new Map<string, DownloadTask>(tasks.map((task) => [task.id, task])));

  return {
    async startTransfer({ id, url, destinationPath }, listener) {
      const tasks = await tasksPromise;
      const destination = `${rootDirectory}/${destinationPath}`;
      const task = tasks.get(id) ?? library.createDownloadTask({ id, url, destination });
      tasks.set(id, task);

      function finishTask(notifyListener: () => void): void {
        tasks.delete(id);
        notifyListener();
        void library.completeHandler(id);
      }

      task
        .progress(({ bytesDownloaded }) => listener.onProgress(bytesDownloaded))
        .done(() => finishTask(listener.onDone))
        .error(() => finishTask(listener.onError));

      if (task.state === 'PENDING') task.start();
      else if (task.state === 'PAUSED') await task.resume();
      else if (task.state === 'DONE') finishTask(listener.onDone);
    },

    async pauseTransfer(id) {
      const task = (await tasksPromise).get(id);
      if (task?.state === 'DOWNLOADING') await task.pause();
    },

    async cancelTransfer(id) {
      const tasks = await tasksPromise;
      const task = tasks.get(id);
      tasks.delete(id);
      await task?.stop();
    },
  };
}
