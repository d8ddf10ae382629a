// Runs before `npm test`, so that a missing prerequisite is one line and not hundreds of failures.
import { findReferenceData } from '@fishing-chart/core/test-support/referenceData';
import { runCommand } from '@fishing-chart/dev/commandLine';
import { createTestDatabase } from '@fishing-chart/server/test-support/testDatabase';
import { findChromium } from './chromium';

await runCommand(async () => {
  findReferenceData();
  findChromium();
  const database = await createTestDatabase();
  await database.drop();
});
