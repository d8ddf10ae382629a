import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import type { Tasks } from './worker';

/** Each thread holds one region. With a third, a large region's build can exceed 2 GB. */
const MAX_THREAD_COUNT = 2;

/** A thread takes over a second to load GDAL, which less work than this does not repay. */
const MIN_SOURCE_BYTES_PER_THREAD = 3e6;

/** With a limit of 2 GB or more, V8 lets garbage grow to four times the live heap. */
const HEAP_LIMITS = { maxOldGenerationSizeMb: 1400, maxYoungGenerationSizeMb: 48 };

export class WorkerPool {
  private readonly pool: Piscina;

  constructor(sourceBytes: number) {
    const usefulThreadCount = 1 + Math.floor(sourceBytes / MIN_SOURCE_BYTES_PER_THREAD);
    const threadCount = Math.min(availableParallelism(), MAX_THREAD_COUNT, usefulThreadCount);
    this.pool = new Piscina({
      filename: new URL('./workerEntry.js', import.meta.url).href,
      execArgv: [],
      resourceLimits: HEAP_LIMITS,
      minThreads: threadCount,
      maxThreads: threadCount,
    });
  }

  runTask<Name extends keyof Tasks>(name: Name, input: Parameters<Tasks[Name]>[0]) {
    return this.pool.run({ name, input }) as Promise<Awaited<ReturnType<Tasks[Name]>>>;
  }

  /** Stops the threads and rejects the unfinished tasks. */
  destroy(): Promise<void> {
    return this.pool.destroy();
  }
}
