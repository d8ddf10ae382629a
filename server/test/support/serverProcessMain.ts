import { startTestServer } from './testServer';

const server = await startTestServer({ databaseUrl: process.argv[2], logStream: { write() {} } });
process.once('disconnect', () => void server.stop());
process.send?.(server.url);
