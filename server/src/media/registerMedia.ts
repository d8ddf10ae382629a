import {
  MAX_PHOTO_MEGABYTES,
  PHOTO_SIZES,
  photoKeySchema,
  type PhotoSize,
} from '@fishing-chart/core/api/media';
import { HOUR_MS } from '@fishing-chart/core/time/durations';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { HttpError } from '../http/HttpError';
import type { Server } from '../http/server';
import type { RateLimit } from '../rateLimits/RateLimiter';
import { encodePhoto } from './encodePhoto';
import type { PhotoRead } from './PhotoAccess';
import { PhotoLinks, SIGNED_PHOTO_PATH } from './PhotoLinks';
import { enforcePhotoQuota } from './photoQuota';

export interface MediaDependencies {
  /** Holds the photos. Every process must see the same one. */
  mediaDirectory: string;
}

const UPLOAD_LIMIT: RateLimit = {
  name: 'photo uploads',
  maxCount: 300,
  windowMs: HOUR_MS,
  message: 'Too many photos.',
};

const photoRequestSchema = {
  params: photoKeySchema.pick({ catchId: true }),
  querystring: photoKeySchema
    .omit({ catchId: true })
    .partial()
    .extend({ size: z.enum(PHOTO_SIZES).default('full') }),
};

interface PhotoRequest {
  userId: string;
  params: z.infer<typeof photoRequestSchema.params>;
  query: z.infer<typeof photoRequestSchema.querystring>;
}

/** Also the reply to a viewer without access, who must not learn that the photo exists. */
function throwPhotoNotFound(): never {
  throw new HttpError(404, 'photo_not_found', 'The server has no catch with this photo.');
}

/** `ownerId` defaults to the caller, and `photoId` to the one that the catch now refers to. */
async function resolvePhoto(
  { photoStorage }: ServerContext,
  { userId, params: { catchId }, query }: PhotoRequest,
): Promise<PhotoRead> {
  const ownerId = query.ownerId ?? userId;
  const photoId = query.photoId ?? (await photoStorage.findPhotoId(ownerId, catchId));
  return { viewerId: userId, ownerId, catchId, photoId: photoId ?? throwPhotoNotFound() };
}

function registerUploadRoute(server: Server, context: ServerContext): void {
  // The bytes decide the format, whatever the Content-Type says.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', { parseAs: 'buffer' }, (_, body, done) => done(null, body));

  const schema = {
    params: photoRequestSchema.params,
    querystring: photoRequestSchema.querystring.omit({ ownerId: true }),
    body: z.instanceof(Buffer, { error: 'Send the photo as the request body.' }),
  };
  server.put(
    '/media/catches/:catchId',
    {
      schema,
      bodyLimit: MAX_PHOTO_MEGABYTES * 1e6,
      onRequest: async (request) => context.rateLimiter.countRequest(UPLOAD_LIMIT, request.userId),
    },
    async (request, reply) => {
      const key = await resolvePhoto(context, request);
      await enforcePhotoQuota(context.photoStorage, request.userId);
      const isSaved = await context.photoStorage.savePhoto(key, await encodePhoto(request.body));
      return isSaved ? reply.code(204).send() : throwPhotoNotFound();
    },
  );
}

function registerReadRoutes(server: Server, context: ServerContext): void {
  const { photoAccess, photoStorage } = context;
  const links = new PhotoLinks(context);

  async function sendPhoto(reply: FastifyReply, read: PhotoRead, size: PhotoSize) {
    const bytes = (await photoAccess.canRead(read)) && (await photoStorage.readPhoto(read, size));
    return bytes ? reply.type('image/jpeg').send(bytes) : throwPhotoNotFound();
  }

  server.get('/media/catches', async (request) => ({
    photoIds: await photoStorage.listStoredPhotoIds(request.userId),
  }));

  server.get('/media/catches/:catchId', { schema: photoRequestSchema }, async (request, reply) =>
    sendPhoto(reply, await resolvePhoto(context, request), request.query.size),
  );

  server.get('/media/catches/:catchId/link', { schema: photoRequestSchema }, async (request) => {
    const read = await resolvePhoto(context, request);
    if (!(await photoAccess.canRead(read))) throwPhotoNotFound();
    return links.createLink({ ...read, size: request.query.size });
  });

  server.get(
    SIGNED_PHOTO_PATH,
    { config: { isPublic: true }, schema: { querystring: z.object({ token: z.string() }) } },
    async (request, reply) => {
      const claims = await links.verifyToken(request.query.token);
      return sendPhoto(reply, claims, claims.size);
    },
  );
}

/** The hourly sweep covers photos removed from a catch, and any hook that failed. */
function registerCleanup(server: Server, context: ServerContext): void {
  const { accountDeletion, photoStorage, recordHooks } = context;
  const removeUnusedPhotos = (ownerId?: string) =>
    photoStorage
      .removeUnusedPhotos(ownerId)
      .catch((error: unknown) => server.log.error({ err: error }, 'removing photos failed'));

  recordHooks.addDeleteListener('catch', removeUnusedPhotos);
  accountDeletion.addHook({ afterDelete: (userId) => photoStorage.removeAccountPhotos(userId) });
  const timer = setInterval(() => void removeUnusedPhotos(), HOUR_MS);
  server.addHook('onClose', () => clearInterval(timer));
}

export async function registerMedia(server: Server, context: ServerContext): Promise<void> {
  registerReadRoutes(server, context);
  registerCleanup(server, context);
  // A plugin, so that its body parser applies to no other route.
  await server.register((scope: Server, _options, done) => {
    registerUploadRoute(scope, context);
    done();
  });
}
