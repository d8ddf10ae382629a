import type { FastifyError, FastifyServerOptions } from 'fastify';
import type { Server } from './server';

export interface LogStream {
  write(line: string): void;
}

/**
 * Keeps an error's type, code and stack frames. The message and other properties are dropped,
 * because PostgreSQL, JSON.parse and SMTP servers quote their input in them.
 */
function serializeError(error: FastifyError) {
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    code: error.code,
    message: '[redacted]',
    stack: lines.filter((line) => line.startsWith('    at ')).join('\n'),
  };
}

export function getLoggerOptions(stream: LogStream): FastifyServerOptions['logger'] {
  return {
    stream,
    serializers: { err: serializeError, req: ({ method }) => ({ method }) },
  };
}

/** Logs the route's pattern, never the URL, headers, body, client address or user. */
export function registerRequestLog(server: Server): void {
  server.addHook('onResponse', (request, reply, done) => {
    if (!request.routeOptions.config.isUnlogged) {
      request.log.info(
        {
          method: request.method,
          route: request.routeOptions.url,
          statusCode: reply.statusCode,
          durationMs: Math.round(reply.elapsedTime),
        },
        'request completed',
      );
    }
    done();
  });
}
