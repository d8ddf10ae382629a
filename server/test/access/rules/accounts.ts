import { expect } from 'vitest';
import { findUser, toUser } from '../../../src/accounts/users';
import type { AccessRules } from '../../support/accessRule';

const SENDS_CODE = { publicReason: 'Only the holder of the address or number receives the code.' };
const TAKES_CREDENTIAL = { publicReason: 'The body holds a password, a code or a refresh token.' };

async function readUser(server, { user }) {
  return toUser(await findUser(server.context.database, 'id', user.id));
}

export default {
  'POST /auth/signup-code': SENDS_CODE,
  'POST /auth/reset-code': SENDS_CODE,
  'POST /auth/phone-code': SENDS_CODE,
  'POST /auth/signup': TAKES_CREDENTIAL,
  'POST /auth/signin': TAKES_CREDENTIAL,
  'POST /auth/reset': TAKES_CREDENTIAL,
  'POST /auth/refresh': TAKES_CREDENTIAL,
  'POST /auth/signout': TAKES_CREDENTIAL,
  'GET /account/delete': { publicReason: 'An empty form.' },
  'POST /account/delete': SENDS_CODE,
  'POST /account/delete/confirm': TAKES_CREDENTIAL,

  'PATCH /auth/user': {
    async checkIsolation({ server, owner, stranger }) {
      const body = { id: owner.user.id, displayName: 'Changed' };
      const reply = await server.sendRequest('PATCH', '/auth/user', { session: stranger, body });
      expect(reply.body.id).toBe(stranger.user.id);
      expect(await readUser(server, owner)).toEqual(owner.user);
    },
  },

  'DELETE /auth/user': {
    async checkIsolation({ server, owner, stranger }) {
      const body = { id: owner.user.id };
      const reply = await server.sendRequest('DELETE', '/auth/user', { session: stranger, body });
      expect(reply.status).toBe(204);
      expect(await readUser(server, owner)).toEqual(owner.user);
    },
  },
} satisfies AccessRules;
