import { sql } from 'kysely';
import type { Database } from '../database/database';
import { HttpError } from './HttpError';
import type { Server } from './server';

export function registerHealthRoutes(server: Server, database: Database): void {
  const options = { config: { isPublic: true, isUnlogged: true } };

  server.get('/health/live', options, () => ({ status: 'ok' }));

  server.get('/health/ready', options, async (request) => {
    try {
      await sql`SELECT 1`.execute(database);
    } catch (error) {
      request.log.error({ err: error }, 'readiness check failed');
      throw new HttpError(503, 'database_unavailable', 'The database is unavailable.');
    }
    return { status: 'ok' };
  });
}
