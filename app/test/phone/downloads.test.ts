import { expect, it, vi } from 'vitest';
import { createDownloads } from '../../src/phone/downloads';

const request = {
  id: 'gulf',
  url: 'https://chart.example/charts/gulf',
  sizeBytes: 10,
  destinationPath: 'packs/gulf.part',
};

function createTask(state: string) {
  const task = {
    id: request.id,
    state,
    handlers: {} as Record<string, (event?: object) => void>,
    start: vi.fn(() => (task.state = 'DOWNLOADING')),
    resume: vi.fn(() => (task.state = 'DOWNLOADING')),
    pause: vi.fn(() => (task.state = 'PAUSED')),
    stop: vi.fn(),
  };
  for (const eventName of ['progress', 'done', 'error']) {
    task[eventName] = (handler) => {
      task.handlers[eventName] = handler;
      return task;
    };
  }
  return task;
}

function createFileSystem(contents: Map<string, string>) {
  return {
    exists: async (path) => contents.has(path),
    stat: async (path) => ({ size: contents.get(path).length }),
    readFile: async (path) => contents.get(path),
    appendFile: async (path, text) => contents.set(path, contents.get(path) + text),
    unlink: async (path) => contents.delete(path),
  };
}

function createAdapter(existingState?: string) {
  const task = createTask(existingState ?? 'PENDING');
  const library = {
    setConfig: vi.fn(),
    completeHandler: vi.fn(),
    createDownloadTask: vi.fn(() => task),
    getExistingDownloadTasks: async () => (existingState ? [task] : []),
  };
  const listener = { onProgress: vi.fn(), onDone: vi.fn(), onError: vi.fn() };
  const contents = new Map<string, string>();
  const downloads = createDownloads(library, createFileSystem(contents), '/files');
  return { task, library, listener, contents, downloads };
}

it('starts a new task with an absolute destination and no headers', async () => {
  const { downloads, library, listener, task } = createAdapter();
  await downloads.startTransfer(request, listener);
  expect(library.createDownloadTask).toHaveBeenCalledWith({
    id: 'gulf',
    url: request.url,
    destination: '/files/packs/gulf.part',
  });
  expect(task.start).toHaveBeenCalledOnce();
});

it('adopts a task that kept running while the app was closed', async () => {
  const { downloads, library, listener, task } = createAdapter('DOWNLOADING');
  await downloads.startTransfer(request, listener);
  task.handlers.progress({ bytesDownloaded: 7, bytesTotal: 10 });
  expect(listener.onProgress).toHaveBeenCalledWith(7);
  expect(library.createDownloadTask).not.toHaveBeenCalled();
});

it('reports a task that finished while the app was closed', async () => {
  const { downloads, listener } = createAdapter('DONE');
  await downloads.startTransfer(request, listener);
  await vi.waitFor(() => expect(listener.onDone).toHaveBeenCalledOnce());
});

it('resumes a paused task, because a new one would delete the partial file', async () => {
  const { downloads, listener, task } = createAdapter('DOWNLOADING');
  await downloads.pauseTransfer(request.id);
  await downloads.startTransfer(request, listener);
  expect(task.resume).toHaveBeenCalledOnce();
});

it.each(['done', 'error'])('releases the background session after %s', async (eventName) => {
  const { downloads, library, listener, task } = createAdapter();
  await downloads.startTransfer(request, listener);
  task.handlers[eventName]();
  await vi.waitFor(() => expect(library.completeHandler).toHaveBeenCalledWith(request.id));
});

it('fetches only the tail after an error', async () => {
  const { downloads, library, listener, task, contents } = createAdapter();
  await downloads.startTransfer(request, listener);
  contents.set('/files/packs/gulf.part', '0123456');
  task.handlers.error();
  await downloads.startTransfer(request, listener);
  expect(library.createDownloadTask).toHaveBeenLastCalledWith({
    id: 'gulf',
    url: `${request.url}?offset=7`,
    destination: '/files/packs/gulf.part.tail',
  });
});

it("counts a tail's progress from the start of the file", async () => {
  const { downloads, listener, task } = createAdapter('DOWNLOADING');
  await downloads.startTransfer(request, listener);
  task.handlers.progress({ bytesDownloaded: 1, bytesTotal: 3 });
  expect(listener.onProgress).toHaveBeenCalledWith(8);
});

it('joins a finished tail to the bytes before it', async () => {
  const { downloads, listener, contents } = createAdapter('DONE');
  contents.set('/files/packs/gulf.part', '0123456').set('/files/packs/gulf.part.tail', '789');
  await downloads.startTransfer(request, listener);
  await vi.waitFor(() => expect(listener.onDone).toHaveBeenCalled());
  expect([...contents]).toEqual([['/files/packs/gulf.part', '0123456789']]);
});

it('cancels a task from an earlier launch', async () => {
  const { downloads, task } = createAdapter('PAUSED');
  await downloads.cancelTransfer(request.id);
  expect(task.stop).toHaveBeenCalledOnce();
});
