import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import type { Tasks } from './worker';

/** Each thread holds one region, so this bounds memory on a machine with many cores. */
const MAX_THREAD_COUNT = 4;

export class WorkerPool {
  private readonly pool = new Piscina({
    filename: new URL('./workerEntry.js', import.meta.url).href,
    execArgv: [],
    minThreads: Math.min(availableParallelism(), MAX_THREAD_COUNT),
    maxThreads: Math.min(availableParallelism(), MAX_THREAD_COUNT),
  });

  runTask<Name extends keyof Tasks>(name: Name, input: Parameters<Tasks[Name]>[0]) {
    return this.pool.run({ name, input }) as Promise<Awaited<ReturnType<Tasks[Name]>>>;
  }

  /** Stops the threads and rejects the unfinished tasks. */
  destroy(): Promise<void> {
    return this.pool.destroy();
  }
}
