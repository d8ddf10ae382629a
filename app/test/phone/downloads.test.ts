import { expect, it, vi } from 'vitest';
import { createDownloads } from '../../src/phone/downloads';

const request = {
  id: 'gulf',
  url: 'https://chart.example/charts/gulf',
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

function createAdapter(existingState?: string) {
  const task = createTask(existingState ?? 'PENDING');
  const library = {
    setConfig: vi.fn(),
    completeHandler: vi.fn(),
    createDownloadTask: vi.fn(() => task),
    getExistingDownloadTasks: async () => (existingState ? [task] : []),
  };
  const listener = { onProgress: vi.fn(), onDone: vi.fn(), onError: vi.fn() };
  return { task, library, listener, downloads: createDownloads(library, '/files') };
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
  task.handlers.progress({ bytesDownloaded: 70, bytesTotal: 100 });
  expect(listener.onProgress).toHaveBeenCalledWith(70);
  expect(library.createDownloadTask).not.toHaveBeenCalled();
});

it('reports a task that finished while the app was closed', async () => {
  const { downloads, listener } = createAdapter('DONE');
  await downloads.startTransfer(request, listener);
  expect(listener.onDone).toHaveBeenCalledOnce();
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
  expect(library.completeHandler).toHaveBeenCalledWith(request.id);
});

it('creates a new task after an error', async () => {
  const { downloads, library, listener, task } = createAdapter();
  await downloads.startTransfer(request, listener);
  task.handlers.error();
  await downloads.startTransfer(request, listener);
  expect(library.createDownloadTask).toHaveBeenCalledTimes(2);
});

it('cancels a task from an earlier launch', async () => {
  const { downloads, task } = createAdapter('PAUSED');
  await downloads.cancelTransfer(request.id);
  expect(task.stop).toHaveBeenCalledOnce();
});
