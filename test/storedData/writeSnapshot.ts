// Usage: npm run snapshot -w test -- NAME. Writes test/storedData/NAME, and needs pg_dump.
import { ManualClock } from '@fishing-chart/app/test-support/ManualClock';
import { createPracticeWeather } from '@fishing-chart/dev/conditions/practiceWeather';
import { updateForecast } from '@fishing-chart/server/forecast/forecastJob';
import { startTestServer } from '@fishing-chart/server/test-support/testServer';
import { execFileSync } from 'node:child_process';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildTinyPacks } from './buildTinyPacks';
import { NodePhone } from '../support/NodePhone';
import { populatePhone } from './populatePhone';
import { SNAPSHOT_SERVER_KEYS, SNAPSHOT_TIME_MS } from './snapshotSettings';

/** Has no COPY and no psql meta-command, so that any PostgreSQL client can restore it. */
function dumpDatabase(databaseUrl: string) {
  const options = ['--column-inserts', '--no-owner', '--no-privileges'];
  const dump = execFileSync('pg_dump', [...options, databaseUrl], { encoding: 'utf8' });
  return dump.replace(/^\\(un)?restrict .*\n/gm, '');
}

const [snapshotName] = process.argv.slice(2);
if (!snapshotName) throw new Error('NAME is required, such as version3.');
const outputDirectory = join(import.meta.dirname, snapshotName);
// Not recursive, so that it fails rather than overwrite a snapshot.
await mkdir(outputDirectory);

const workDirectory = await mkdtemp(join(tmpdir(), 'snapshot-'));
const packsDirectory = join(workDirectory, 'packs');
await buildTinyPacks(workDirectory, packsDirectory);

const clock = new ManualClock(SNAPSHOT_TIME_MS);
const server = await startTestServer({
  ...SNAPSHOT_SERVER_KEYS,
  now: () => clock.now(),
  packsDirectory,
  mediaDirectory: join(outputDirectory, 'server/media'),
});
try {
  await updateForecast({
    ...server.context,
    source: createPracticeWeather([174.75, -37, 175, -36.75]),
    reportError: console.error,
  });
  const phone = await NodePhone.launchApp(join(outputDirectory, 'phone'), clock);
  const linkUrl = await populatePhone(phone, server);
  await phone.killApp();
  if (phone.reportedErrors.length > 0) throw new AggregateError(phone.reportedErrors);
  await writeFile(join(outputDirectory, 'link.txt'), linkUrl);
  await writeFile(
    join(outputDirectory, 'server/dump.sql'),
    dumpDatabase(server.context.databaseUrl),
  );
} finally {
  await server.stop();
  await rm(workDirectory, { recursive: true });
}
