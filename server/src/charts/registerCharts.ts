import { CATALOGUE_FILE_NAME, packFileNameSchema } from '@fishing-chart/core/api/catalogue';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import parseRange from 'range-parser';
import { z } from 'zod';
import { HttpError } from '../http/HttpError';
import type { Server } from '../http/server';

export interface ChartsDependencies {
  /** The output directory of the chart builder. Without it, the server has no `/charts` routes. */
  packsDirectory?: string;
}

/** Serves packs by hand because @fastify/static sends only weak ETags, which cannot resume a transfer. */
export function registerCharts(server: Server, { packsDirectory }: ChartsDependencies): void {
  if (!packsDirectory) return;
  // A log of which regions an address fetched would show where someone fishes.
  const config = { isPublic: true, isUnlogged: true };

  server.get(`/charts/${CATALOGUE_FILE_NAME}`, { config }, async (request, reply) => {
    const json = await readFile(path.join(packsDirectory, CATALOGUE_FILE_NAME)).catch(
      throwHttpError,
    );
    const etag = `"${createHash('sha256').update(json).digest('base64url')}"`;
    reply.headers({ etag, 'cache-control': 'no-cache' });
    if (request.headers['if-none-match'] === etag) return reply.code(304).send();
    return reply.type('application/json').send(json);
  });

  server.route({
    method: ['GET', 'HEAD'],
    url: '/charts/:fileName',
    config,
    schema: {
      params: z.object({ fileName: packFileNameSchema }),
      querystring: z.object({ offset: z.coerce.number().int().nonnegative().default(0) }),
    },
    handler: (request, reply) =>
      sendPackFile(
        request,
        reply,
        path.join(packsDirectory, request.params.fileName),
        request.query.offset,
      ),
  });
}

/** Sends the file from `offset` on as a resource of its own, for a client that cannot set `Range`. */
async function sendPackFile(
  request: FastifyRequest,
  reply: FastifyReply,
  filePath: string,
  offset: number,
) {
  const fileStats = await stat(filePath).catch(throwHttpError);
  const sizeBytes = Math.max(0, fileStats.size - offset);
  // The name contains the content's hash, so every server process gives the same ETag.
  const etag = `"${path.basename(filePath)}+${offset}"`;
  const range = getRequestedRange(request, sizeBytes, etag);

  reply.headers({
    etag,
    'accept-ranges': 'bytes',
    'cache-control': 'public, max-age=31536000, immutable, no-transform',
  });
  if (request.headers['if-none-match'] === etag) return reply.code(304).send();

  reply.type('application/octet-stream');
  reply.header('content-length', range ? range.end - range.start + 1 : sizeBytes);
  if (range)
    reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${sizeBytes}`);
  if (request.method === 'HEAD') return reply.send();
  const { start, end } = range ?? { start: 0, end: Infinity };
  return reply.send(createReadStream(filePath, { start: offset + start, end: offset + end }));
}

/** Undefined means the whole file, which also answers a malformed or multipart `Range`. */
function getRequestedRange(
  { headers }: FastifyRequest,
  sizeBytes: number,
  etag: string,
): parseRange.Range | undefined {
  if (!headers.range?.startsWith('bytes=') || (headers['if-range'] ?? etag) !== etag) return;
  const ranges = parseRange(sizeBytes, headers.range);
  if (ranges === -1) {
    throw new HttpError(416, 'invalid_request', `Range is outside the file's ${sizeBytes} bytes.`, {
      'content-range': `bytes */${sizeBytes}`,
    });
  }
  return Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
}

function throwHttpError(error: NodeJS.ErrnoException): never {
  if (error.code !== 'ENOENT') throw error;
  throw new HttpError(404, 'not_found', 'The server doesn’t have these charts yet.');
}
