import type * as FileSystem from '@dr.pogodin/react-native-fs';
import type * as BackgroundDownloader from '@kesha-antonov/react-native-background-downloader';
import { SerialQueue } from '../data/SerialQueue';
import {
  MAX_PARALLEL_TRANSFERS,
  type Downloads,
  type TransferListener,
  type TransferRequest,
} from '../device/downloads';

type DownloaderLibrary = Pick<
  typeof BackgroundDownloader,
  'setConfig' | 'createDownloadTask' | 'getExistingDownloadTasks' | 'completeHandler'
>;
type FileSystemLibrary = Pick<
  typeof FileSystem,
  'exists' | 'stat' | 'readFile' | 'appendFile' | 'unlink'
>;
type DownloadTask = ReturnType<DownloaderLibrary['createDownloadTask']>;

const TAIL_SUFFIX = '.tail';

/** `rootDirectory` is the absolute directory to which `Files` paths are relative. */
export function createDownloads(
  library: DownloaderLibrary,
  fileSystem: FileSystemLibrary,
  rootDirectory: string,
): Downloads {
  library.setConfig({ maxParallelDownloads: MAX_PARALLEL_TRANSFERS });
  const calls = new SerialQueue();
  // Listed only once: each listing replaces the task objects that the library sends events to.
  const tasksPromise = library
    .getExistingDownloadTasks()
    .then((tasks) => new Map<string, DownloadTask>(tasks.map((task) => [task.id, task])));

  async function appendTail(destination: string): Promise<void> {
    const tailPath = destination + TAIL_SUFFIX;
    if (!(await fileSystem.exists(tailPath))) return;
    await fileSystem.appendFile(
      destination,
      await fileSystem.readFile(tailPath, 'base64'),
      'base64',
    );
    await fileSystem.unlink(tailPath);
  }

  /**
   * A failed task cannot be resumed, and a new one deletes its destination. To keep the bytes
   * already received, the new task fetches only the rest of the file, to a path of its own.
   */
  async function createTask(
    { id, url }: TransferRequest,
    destination: string,
  ): Promise<DownloadTask> {
    await appendTail(destination);
    if (!(await fileSystem.exists(destination))) {
      return library.createDownloadTask({ id, url, destination });
    }
    const { size } = await fileSystem.stat(destination);
    return library.createDownloadTask({
      id,
      url: `${url}?offset=${size}`,
      destination: destination + TAIL_SUFFIX,
    });
  }

  async function startTask(request: TransferRequest, listener: TransferListener): Promise<void> {
    const tasks = await tasksPromise;
    const destination = `${rootDirectory}/${request.destinationPath}`;
    const task = tasks.get(request.id) ?? (await createTask(request, destination));
    tasks.set(task.id, task);

    function finishTask(notifyListener: () => void): void {
      tasks.delete(task.id);
      void calls
        .enqueue(() => appendTail(destination))
        .then(notifyListener, listener.onError)
        .then(() => library.completeHandler(task.id));
    }

    task
      .progress(({ bytesDownloaded, bytesTotal }) => {
        // The task's own counts leave out whatever precedes a tail.
        const offset = bytesTotal > 0 ? request.sizeBytes - bytesTotal : 0;
        listener.onProgress(offset + bytesDownloaded);
      })
      .done(() => finishTask(listener.onDone))
      .error(() => finishTask(listener.onError));

    if (task.state === 'PENDING') task.start();
    else if (task.state === 'PAUSED') await task.resume();
    else if (task.state === 'DONE') finishTask(listener.onDone);
  }

  async function pauseTask(id: string): Promise<void> {
    const task = (await tasksPromise).get(id);
    if (task?.state === 'DOWNLOADING') await task.pause();
  }

  async function stopTask(id: string): Promise<void> {
    const tasks = await tasksPromise;
    await tasks.get(id)?.stop();
    tasks.delete(id);
  }

  return {
    startTransfer: (request, listener) => calls.enqueue(() => startTask(request, listener)),
    pauseTransfer: (id) => calls.enqueue(() => pauseTask(id)),
    cancelTransfer: (id) => calls.enqueue(() => stopTask(id)),
  };
}
