import type { FastifyBaseLogger, FastifyInstance, RawServerDefault } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { IncomingMessage, ServerResponse } from 'node:http';

/** A Fastify instance whose routes take zod schemas. */
export type Server = FastifyInstance<
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface RouteSummary {
  method: string;
  url: string;
  isPublic: boolean;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Exempts the route from bearer authentication. */
    isPublic?: boolean;
    /** Exempts the route from the request log. */
    isUnlogged?: boolean;
  }

  interface FastifyRequest {
    /** The bearer token's `sub`. Empty on a public route. */
    userId: string;
  }

  interface FastifyInstance {
    /** Every registered route, for auditing access. */
    routeSummaries: RouteSummary[];
  }
}
