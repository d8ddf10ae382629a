/** The clock's first reading while a snapshot is written: 13:00 on 8 January in New Zealand. */
export const SNAPSHOT_TIME_MS = Date.UTC(2027, 0, 8);

/** A snapshot's tokens and links are valid only under these keys. */
export const SNAPSHOT_SERVER_KEYS = {
  secret: 'snapshot-secret-never-for-production',
  linkSigningKeys: [Buffer.alloc(32, 'snapshot').toString('base64')],
};
