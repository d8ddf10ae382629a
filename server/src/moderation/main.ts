import { z } from 'zod';
import { openDatabase } from '../database/database';
import { addMessageTables, type MessageDatabase } from '../messages/tables';
import { listReports, resolveReport } from './reports';
import { listSuspendedUsers, reinstateUser } from './suspensions';

const USAGE =
  'Usage: npm run reports -- list | dismiss REPORT_ID | remove REPORT_ID | suspend REPORT_ID | suspended | reinstate USER_ID';

const argumentsSchema = z.union([
  z.tuple([z.literal('list')]),
  z.tuple([z.literal('suspended')]),
  z.tuple([z.literal('reinstate'), z.uuid()]),
  z.tuple([z.enum(['dismiss', 'remove', 'suspend']), z.coerce.number().pipe(z.int32())]),
]);

async function runCommand(database: MessageDatabase, args: z.infer<typeof argumentsSchema>) {
  switch (args[0]) {
    case 'list':
      return console.log(JSON.stringify(await listReports(database), null, 2));
    case 'suspended':
      return console.log(JSON.stringify(await listSuspendedUsers(database), null, 2));
    case 'reinstate':
      return reinstateUser(database, args[1]);
    default:
      return resolveReport(database, args[1], args[0]);
  }
}

try {
  const args = argumentsSchema.safeParse(process.argv.slice(2)).data;
  if (!args) throw new Error(USAGE);
  if (!process.env.DATABASE_URL) throw new Error('DATABASE_URL is not set. See .env.example.');
  const database = addMessageTables(openDatabase(process.env.DATABASE_URL));
  await runCommand(database, args).finally(() => database.destroy());
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(message || code);
  process.exitCode = 1;
}
