import {
  LogController,
  type FastifyError,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';

export interface LogStream {
  write(line: string): void;
}

/** PostgreSQL, JSON.parse and mail servers all quote their input in error messages. */
const SENSITIVE_PATTERNS = {
  quotedText: /["'{].*["'}]/gs,
  emailAddress: /\S+@\S+/g,
  queryString: /\?\S+/g,
  token: /[\w.-]{36,}/g,
  coordinateOrPhone: /-?\d+\.\d+|\d{6,}/g,
};
const MAX_MESSAGE_LENGTH = 500;

function redactMessage(message: string): string {
  return Object.values(SENSITIVE_PATTERNS).reduce(
    (text, pattern) => text.replace(pattern, '[redacted]'),
    message.slice(0, MAX_MESSAGE_LENGTH),
  );
}

/** Omits all other properties, such as PostgreSQL's `detail`, which holds the failing row. */
function serializeError(error: FastifyError) {
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    code: error.code,
    message: redactMessage(String(error.message)),
    stack: lines.filter((line) => line.startsWith('    at ')).join('\n'),
  };
}

/** Logs a route's pattern, never the URL, headers, body, client address or user. */
class PrivateLogController extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    if (request.routeOptions.config.isUnlogged) return;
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

  // Fastify's own text for the next two warnings includes the URL.
  override replyAlreadySent(_error: unknown, request: FastifyRequest): void {
    request.log.warn({ route: request.routeOptions.url }, 'reply was already sent');
  }

  override headersAlreadySent(_error: unknown, request: FastifyRequest): void {
    request.log.warn({ route: request.routeOptions.url }, 'headers were already sent');
  }
}

export function createLogOptions(
  stream: LogStream,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logger: { stream, serializers: { err: serializeError, req: ({ method }) => ({ method }) } },
    logController: new PrivateLogController(),
  };
}
