import type { ErrorReply } from '@fishing-chart/core/api/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { HttpError } from './HttpError';

/** SQLSTATEs for U+0000 in a text value and in a jsonb value. */
const NUL_CHARACTER_CODES = ['22021', '22P05'];

function toHttpError(error: FastifyError | HttpError, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) return error;

  const issue = error.validation?.[0];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
    return new HttpError(400, 'invalid_request', `${field}: ${issue.message}`);
  }
  if (NUL_CHARACTER_CODES.includes(error.code)) {
    return new HttpError(400, 'invalid_request', 'Text must not contain the character U+0000.');
  }
  if (error.statusCode === 413) {
    const message = `The request body is larger than ${request.routeOptions.bodyLimit} bytes.`;
    return new HttpError(413, 'request_too_large', message);
  }
  if (error.statusCode && error.statusCode < 500) {
    return new HttpError(error.statusCode, 'invalid_request', error.message);
  }
  request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  return new HttpError(500, 'internal_error', 'The server had a problem. Try again shortly.');
}

export function sendError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, headers } = toHttpError(error, request);
  void reply
    .code(statusCode)
    .headers(headers)
    .send({ code, message } satisfies ErrorReply);
}
