import { expect } from 'vitest';
import type { AccessRules } from '../../support/accessRule';
import { createSpotRecord, pullRecords, pushRecords } from '../../support/syncRecords';

export default {
  'GET /sync/records': {
    async checkIsolation({ server, owner, stranger }) {
      const { cursor } = (await pushRecords(server, owner, [createSpotRecord()])).body;
      await pushRecords(server, owner, [createSpotRecord()], cursor);

      expect((await pullRecords(server, owner, cursor)).body.records).toHaveLength(1);
      expect((await pullRecords(server, stranger)).body.records).toEqual([]);
      expect((await pullRecords(server, stranger, cursor)).body).not.toHaveProperty('records');
    },
  },

  'POST /sync/records': {
    async checkIsolation({ server, owner, stranger }) {
      const spot = createSpotRecord();
      await pushRecords(server, owner, [spot]);

      const reply = await pushRecords(server, stranger, [
        { ...spot, fields: { ...spot.fields, name: 'Changed' } },
      ]);

      expect(reply.body).toMatchObject({ status: 'ok', rejections: [] });
      expect((await pullRecords(server, owner)).body.records).toMatchObject([spot]);
    },
  },
} satisfies AccessRules;
