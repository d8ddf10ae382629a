import { createSpotSnapshot } from '@fishing-chart/core/api/snapshots';
import { formatSpotLink, signSpot } from '@fishing-chart/core/links/spotLink';
import { createSpotFields } from '@fishing-chart/core/test-support/spotFields';
import { CAN_RUN_HERMES, runOnHermes } from '@fishing-chart/dev/hermes/runOnHermes';
import { generateKeyPairSync, randomUUID, sign } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import computeAnswers, { TOPICS } from './coreAnswers';

/** A link that Node's own Ed25519 signed, and the same link with its payload altered. */
function createLinkInput() {
  const { privateKey, publicKey } = generateKeyPairSync('ed25519');
  const spot = { id: randomUUID(), ...createSpotFields({ name: 'Ōkahu 🐟' }) };
  const signature = signSpot(spot, {
    id: 'key',
    signBytes: (bytes) => sign(null, bytes, privateKey),
  });
  const snapshot = createSpotSnapshot(spot, { includeNote: false });
  const url = formatSpotLink('https://chart.example', snapshot, signature);
  return {
    urls: [url, url.replace('#key.W', '#key.X')],
    keys: [{ id: 'key', publicKey: publicKey.export({ format: 'jwk' }).x }],
  };
}

describe.skipIf(!CAN_RUN_HERMES)('core on Hermes', () => {
  const linkInput = createLinkInput();
  const nodeAnswers = computeAnswers(linkInput);
  let hermesAnswers;

  beforeAll(async () => {
    hermesAnswers = await runOnHermes(new URL('./coreAnswers.ts', import.meta.url), linkInput);
  });

  it.each(Object.keys(TOPICS))('gives the same answers as on Node: %s', (topic) => {
    expect(hermesAnswers[topic]).toEqual(nodeAnswers[topic]);
  });

  it('tells a signed link from an altered one', () => {
    expect(hermesAnswers.links).toMatchObject([
      { status: 'valid', spot: { name: 'Ōkahu 🐟' } },
      { status: 'altered' },
    ]);
  });
});
