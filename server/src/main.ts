import { SECOND_MS } from '@fishing-chart/core/time/durations';
import { NOMADS_SETTINGS } from './forecast/gfs/gfsClient';
import { createGfsSource } from './forecast/gfs/gfsSource';
import type { Server } from './http/server';
import { openConfiguredServer } from './openConfiguredServer';
import { isInstanceAccepted } from './restore/databaseInstance';
import { parseSettings, type Settings } from './settings';

/** Shorter than the 30 s after which most process managers send SIGKILL. */
const DRAIN_TIMEOUT_MS = 20 * SECOND_MS;

async function stopServer(server: Server): Promise<void> {
  server.log.info('stopping');
  setTimeout(() => server.server.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
  await server.close();
}

async function startServer(settings: Settings): Promise<void> {
  const forecastSource = createGfsSource({
    ...NOMADS_SETTINGS,
    atmosphereUrlTemplate: settings.GFS_ATMOSPHERE_URL,
    waveUrlTemplate: settings.GFS_WAVE_URL,
  });
  const { server, context } = await openConfiguredServer(settings, forecastSource);
  if (!(await isInstanceAccepted(context.database))) {
    throw new Error(
      'The database was restored from a dump. Run `npm run complete-restore` first: see docs/server.md.',
    );
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void stopServer(server));
  await server.listen({ host: settings.HOST, port: settings.PORT });
}

try {
  await startServer(parseSettings(process.env));
} catch (error) {
  console.error(`The server cannot start. ${(error as Error).message}`);
  process.exit(1);
}
