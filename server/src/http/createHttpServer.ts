import helmet from '@fastify/helmet';
import { MINUTE_MS } from '@fishing-chart/core/time/durations';
import Fastify from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { sendError } from './errorHandler';
import { HttpError } from './HttpError';
import { createLogOptions, type LogStream } from './logging';
import type { Server } from './server';
import { registerWebSockets } from './webSockets';

export interface HttpOptions {
  logStream: LogStream;
  /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For is trusted. */
  trustedProxies?: string[];
}

/** A route that takes more sets its own `bodyLimit`. */
const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024;
/** Allows a photo upload on a weak connection. */
const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;

/** Node keeps a connection that was busy when the server closed until its keep-alive timeout. */
function closeConnectionsWhenDrained(server: Server): void {
  server.addHook('onResponse', (_request, _reply, done) => {
    if (!server.server.listening) server.server.closeIdleConnections();
    done();
  });
}

/** iOS writes replies to its disk cache unless told not to. A route may override the header. */
function disableCaching(server: Server): void {
  server.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
}

/** Fastify with validation, error replies, logging and security headers, and no routes. */
export async function createHttpServer(options: HttpOptions): Promise<Server> {
  const server = Fastify({
    ...createLogOptions(options.logStream),
    trustProxy: options.trustedProxies ?? false,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(() => {
    throw new HttpError(404, 'not_found', 'There is nothing at this address.');
  });
  closeConnectionsWhenDrained(server);
  disableCaching(server);
  await server.register(helmet);
  await registerWebSockets(server);
  return server;
}
