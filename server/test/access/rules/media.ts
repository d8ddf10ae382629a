import { expect } from 'vitest';
import type { AccessRules } from '../../support/accessRule';
import {
  createCatchWithPhoto,
  createGeotaggedPhoto,
  getLinkPath,
  uploadPhoto,
} from '../../support/catchPhotos';

function createReadRule(pathSuffix: string): AccessRules[string] {
  return {
    async checkIsolation({ server, owner, stranger }) {
      const { catchId, photoId } = await createCatchWithPhoto(server, owner);

      for (const query of ['', `?ownerId=${owner.user.id}&photoId=${photoId}`]) {
        const path = `/media/catches/${catchId}${pathSuffix}${query}`;
        expect((await server.sendRequest('GET', path, { session: owner })).status).toBe(200);
        expect((await server.sendRequest('GET', path, { session: stranger })).status).toBe(404);
      }
    },
  };
}

export default {
  'GET /media/catches/:catchId': createReadRule(''),
  'GET /media/catches/:catchId/link': createReadRule('/link'),

  'GET /media/catches': {
    async checkIsolation({ server, owner, stranger }) {
      const { photoId } = await createCatchWithPhoto(server, owner);
      const listPhotos = (session) => server.sendRequest('GET', '/media/catches', { session });

      expect((await listPhotos(owner)).body).toEqual({ photoIds: [photoId] });
      expect((await listPhotos(stranger)).body).toEqual({ photoIds: [] });
    },
  },

  'PUT /media/catches/:catchId': {
    async checkIsolation({ server, owner, stranger }) {
      const key = { ownerId: owner.user.id, ...(await createCatchWithPhoto(server, owner)) };
      const original = await server.context.photoStorage.readPhoto(key, 'full');
      const query = `?ownerId=${key.ownerId}&photoId=${key.photoId}`;
      const replacement = await createGeotaggedPhoto(20, 10);

      const response = await uploadPhoto(server, stranger, key.catchId, replacement, query);

      expect(response.status).toBe(404);
      expect(await server.context.photoStorage.readPhoto(key, 'full')).toEqual(original);
    },
  },

  'GET /media/signed': {
    publicReason: 'The signed token identifies the viewer, whose access is checked on every read.',
    async checkIsolation({ server, owner, stranger }) {
      const ownerPhoto = await createCatchWithPhoto(server, owner);
      const { catchId } = await createCatchWithPhoto(server, stranger);
      const link = await server.sendRequest('GET', `/media/catches/${catchId}/link`, {
        session: stranger,
      });
      const [prefix, payload, signature] = getLinkPath(link.body.url).split('.');
      const claims = JSON.parse(Buffer.from(payload, 'base64url').toString());
      const ownerIds = { ownerId: owner.user.id, viewerId: owner.user.id };
      const altered = Buffer.from(JSON.stringify({ ...claims, ...ownerPhoto, ...ownerIds }));

      const path = [prefix, altered.toString('base64url'), signature].join('.');

      expect((await server.sendRequest('GET', path)).status).toBe(403);
    },
  },
} satisfies AccessRules;
