import { normalizeSearchText } from '@fishing-chart/core/format/searchText';
import { RECORD_COLUMNS, type RecordTable } from '../../data/records/recordTable';

export const SET_TABLE: RecordTable<'spotSet'> = {
  kind: 'spotSet',
  name: 'spot_sets',
  migrations: [[`CREATE TABLE spot_sets (${RECORD_COLUMNS}, sort_name TEXT NOT NULL)`]],
  columns: { sort_name: (set) => normalizeSearchText(set.name) },
  presentation: {
    noun: ['set', 'sets'],
    getTitle: (set) => set.name,
    fields: { name: { label: 'Name', format: (name) => name } },
  },
};

export const MEMBERSHIP_TABLE: RecordTable<'setMembership'> = {
  kind: 'setMembership',
  name: 'set_memberships',
  migrations: [
    [
      `CREATE TABLE set_memberships (${RECORD_COLUMNS}, set_id TEXT NOT NULL, spot_id TEXT NOT NULL)`,
      // Not unique: two devices may each add the same spot.
      'CREATE INDEX set_memberships_by_set ON set_memberships (set_id, spot_id)',
    ],
  ],
  columns: { set_id: ({ setId }) => setId, spot_id: ({ spotId }) => spotId },
};
