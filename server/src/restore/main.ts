import { open } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { openConfiguredServer } from '../openConfiguredServer';
import { parseSettings } from '../settings';
import { completeRestore } from './completeRestore';
import { acceptInstance } from './databaseInstance';
import { readDeletedUserIds } from './deletionLog';

const USAGE = 'Usage: npm run complete-restore -- LOG_FILE... | --lossless';

async function runCommand(): Promise<void> {
  const { values, positionals: logPaths } = parseArgs({
    options: { lossless: { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  if (values.lossless ? logPaths.length > 0 : logPaths.length === 0) throw new Error(USAGE);

  const deletedUserIds: string[] = [];
  for (const path of logPaths) {
    deletedUserIds.push(...(await readDeletedUserIds((await open(path)).readLines())));
  }

  const { server, context } = await openConfiguredServer(parseSettings(process.env));
  if (values.lossless) {
    await acceptInstance(context.database);
  } else {
    const deletedCount = await completeRestore(context, deletedUserIds);
    console.log('Revoked every session, password and crew invite.');
    console.log(`Accounts deleted again: ${deletedCount}.`);
  }
  await server.close();
  console.log('The server can start.');
}

try {
  await runCommand();
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
