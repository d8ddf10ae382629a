import { findReferenceData } from '@fishing-chart/core/test-support/referenceData';
import { getLocalDatabaseUrl, provisionDatabase } from '@fishing-chart/server/database/provision';
import { createServer as createViteServer } from 'vite';
import { z } from 'zod';
import { startBackend } from './backend';
import { runCommand } from './commandLine';
import { createPracticeWeather } from './conditions/practiceWeather';
import { preparePacks } from './practice/preparePacks';
import { SAMPLE_ACCOUNTS, SAMPLE_PASSWORD } from './samples/sampleAccounts';
import { seedSamples } from './samples/seedSamples';
import { createServerProxy, createViteConfig } from './viteConfig';

const DEFAULT_PORT = 5173;
const PINO_WARN_LEVEL = 40;

function readPort(): number {
  const result = z.coerce
    .number()
    .int()
    .min(1)
    .max(65_535)
    .safeParse(process.env.PORT || DEFAULT_PORT);
  if (!result.success) throw new Error(`PORT must be from 1 to 65535, not ${process.env.PORT}.`);
  return result.data;
}

function printWarningsOnly(logLine: string): void {
  const { level } = JSON.parse(logLine) as { level: number };
  if (level >= PINO_WARN_LEVEL) process.stderr.write(logLine);
}

// Everything runs in this one process, so Ctrl-C stops all of it.
await runCommand(async () => {
  const port = readPort();
  const publicUrl = `http://localhost:${port}`;
  const databaseUrl = process.env.DATABASE_URL || getLocalDatabaseUrl('fishing_chart_dev');
  await provisionDatabase(databaseUrl);

  const backend = await startBackend({
    databaseUrl,
    publicUrl,
    forecastSource: createPracticeWeather(),
    packsDirectory: await preparePacks({ referenceDirectory: findReferenceData() }),
    logStream: { write: printWarningsOnly },
  });
  await seedSamples(backend.context);
  const vite = await createViteServer({
    ...createViteConfig(),
    server: { port, strictPort: true, proxy: createServerProxy(new URL(backend.url)) },
  });
  await vite.listen().catch((error: Error) => {
    throw new Error(`${error.message}. Set PORT to another one.`);
  });

  console.log(`Open ${publicUrl} in Chromium.`);
  console.log(`Sample account: ${SAMPLE_ACCOUNTS.skipper.email}, password ${SAMPLE_PASSWORD}`);
});
