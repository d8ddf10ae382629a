import { expect } from 'vitest';
import type { AccessRules } from '../../support/accessRule';
import { createSpotRecord, pushRecords } from '../../support/syncRecords';

const LEGAL_PAGE = { publicReason: 'People read it before they have an account.' };
const APP_ASSOCIATION = { publicReason: 'Apple and Google fetch it, and it names only the app.' };
const LANDING_PAGE = {
  publicReason: 'It is for people with no app, and is the same for every link.',
};

export default {
  'GET /terms': LEGAL_PAGE,
  'GET /privacy': LEGAL_PAGE,
  'GET /.well-known/apple-app-site-association': APP_ASSOCIATION,
  'GET /.well-known/assetlinks.json': APP_ASSOCIATION,
  'GET /links/keys': { publicReason: 'Public keys, which the landing page also needs.' },
  'GET /links/spotPreview.js': LANDING_PAGE,
  'GET /invite': LANDING_PAGE,
  'GET /spot': {
    ...LANDING_PAGE,
    async checkIsolation({ server, owner, stranger }) {
      const record = createSpotRecord({ name: 'Secret reef' });
      await pushRecords(server, owner, [record]);

      const page = await server.sendRequest('GET', `/spot?id=${record.id}`, { session: stranger });

      expect(page.status).toBe(200);
      expect(page.body).not.toContain('Secret reef');
    },
  },
} satisfies AccessRules;
