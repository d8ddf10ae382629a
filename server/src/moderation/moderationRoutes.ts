import { reportSchema } from '@fishing-chart/core/api/messages';
import { z } from 'zod';
import type { ServerContext } from '../context';
import type { Mailer } from '../delivery/mailer';
import type { Server } from '../http/server';
import type { Operator } from '../legal/operator';
import { REPORTS_PER_USER } from '../messages/limits';
import { addMessageTables } from '../messages/tables';
import { setBlocked } from './blocks';
import { addReport } from './reports';

export interface ModerationDependencies {
  mailer: Mailer;
  operator: Operator;
}

/** Holds nothing of the report, because it passes through the mail provider. */
const REPORT_NOTICE = {
  subject: 'Offline Fishing Chart: a message was reported',
  text: 'To read the open reports, run this on the server:\n\nnpm run -s reports -- list',
};

export function registerModerationRoutes(
  server: Server,
  context: ServerContext,
  { mailer, operator }: ModerationDependencies,
): void {
  const database = addMessageTables(context.database);

  server.route({
    method: ['PUT', 'DELETE'],
    url: '/blocks/:peerId',
    schema: { params: z.object({ peerId: z.uuid() }) },
    async handler({ method, userId, params }, reply) {
      await setBlocked(database, { userId, peerId: params.peerId, isBlocked: method === 'PUT' });
      return reply.code(204).send();
    },
  });

  server.post('/reports', { schema: { body: reportSchema } }, async ({ userId, body }, reply) => {
    await context.rateLimiter.countRequest(REPORTS_PER_USER, userId);
    await addReport(database, userId, body, context.now());
    mailer
      .sendMail({ ...REPORT_NOTICE, to: operator.email })
      .catch((error: unknown) =>
        server.log.error({ err: error }, 'sending a report notice failed'),
      );
    return reply.code(204).send();
  });
}
