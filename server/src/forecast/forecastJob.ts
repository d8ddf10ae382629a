import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fishing-chart/core/time/durations';
import { sql } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Database } from '../database/database';
import { findRunHeader, replaceRun } from './forecastQueries';
import type { ForecastSource } from './forecastSource';

interface JobDependencies {
  database: Database;
  now: () => number;
  source: ForecastSource;
  reportError: (error: unknown) => void;
}

const RUN_INTERVAL_MS = 6 * HOUR_MS;
const MIN_PUBLICATION_DELAY_MS = 3.5 * HOUR_MS;
const POLL_INTERVAL_MS = 15 * MINUTE_MS;
const LOCK_KEY = sql`hashtext('forecast_job')`;

/** The last day's runs that may be published and are newer than `storedRunMs`, newest first. */
function listCandidateRuns(nowMs: number, storedRunMs = -Infinity): number[] {
  const latestMs =
    Math.floor((nowMs - MIN_PUBLICATION_DELAY_MS) / RUN_INTERVAL_MS) * RUN_INTERVAL_MS;
  return Array.from(
    { length: DAY_MS / RUN_INTERVAL_MS },
    (_, index) => latestMs - index * RUN_INTERVAL_MS,
  ).filter((runMs) => runMs > storedRunMs);
}

async function storeNewestRun(
  { database, now, source, reportError }: JobDependencies,
  signal: AbortSignal,
): Promise<void> {
  const storedRun = await findRunHeader(database);
  for (const runMs of listCandidateRuns(now(), storedRun?.runMs)) {
    try {
      const grid = await source.fetchRun(runMs, signal);
      if (grid) return await replaceRun(database, grid);
    } catch (error) {
      if (signal.aborted) return;
      reportError(error);
    }
  }
}

/** Stores the newest run that can be fetched whole. Does nothing while another process is at it. */
export async function updateForecast(
  dependencies: JobDependencies,
  signal = new AbortController().signal,
): Promise<void> {
  // A session lock is released when its connection drops, so a crashed process cannot keep it.
  await dependencies.database.connection().execute(async (connection) => {
    const lockQuery = sql<{
      isLocked: boolean;
    }>`SELECT pg_try_advisory_lock(${LOCK_KEY}) AS "isLocked"`;
    const { rows } = await lockQuery.execute(connection);
    if (!rows[0]?.isLocked) return;
    try {
      await storeNewestRun({ ...dependencies, database: connection }, signal);
    } finally {
      await sql`SELECT pg_advisory_unlock(${LOCK_KEY})`.execute(connection);
    }
  });
}

/** Updates the forecast now and at every poll interval, until the returned function is called. */
export function startForecastJob(dependencies: JobDependencies): () => Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;
  async function pollUntilAborted(): Promise<void> {
    while (!signal.aborted) {
      await updateForecast(dependencies, signal).catch(dependencies.reportError);
      await sleep(POLL_INTERVAL_MS, undefined, { signal }).catch(() => undefined);
    }
  }
  const polling = pollUntilAborted();
  return () => {
    controller.abort();
    return polling;
  };
}
