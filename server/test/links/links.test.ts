import { createSpotSnapshot } from '@fishing-chart/core/api/snapshots';
import { formatSpotLink, verifySpotLink } from '@fishing-chart/core/links/spotLink';
import { expect, onTestFinished, test } from 'vitest';
import { loadSigningKey } from '../../src/links/signingKeys';
import { createSpotRecord, pushRecords } from '../support/syncRecords';
import { startTestServer } from '../support/testServer';

const OLD_SEED = Buffer.alloc(32, 'old').toString('base64');
const NEW_SEED = Buffer.alloc(32, 'new').toString('base64');

async function startServer(overrides = {}) {
  const server = await startTestServer(overrides);
  onTestFinished(() => server.stop());
  return server;
}

/** Syncs a spot and returns its link's fragment. */
async function createFragment(server) {
  const record = createSpotRecord();
  const { body } = await pushRecords(server, await server.createUser(), [record]);
  const snapshot = createSpotSnapshot({ ...record.fields, id: record.id }, { includeNote: false });
  return formatSpotLink('', snapshot, body.signatures[0].signature).split('#')[1];
}

test('a seed yields the public key of RFC 8032, test 1', () => {
  const seed = Buffer.from(
    '9d61b19deffd5a60ba844af492ec2cc44449c5697b326919703bac031cae7f60',
    'hex',
  );
  const { publicKey } = loadSigningKey(seed.toString('base64'));
  expect(Buffer.from(publicKey, 'base64url').toString('hex')).toBe(
    'd75a980182b10ab7d54bfed3c964073a0ee172f3daa62325af021a68f707511a',
  );
});

test('the first key signs', async () => {
  const server = await startServer({ linkSigningKeys: [NEW_SEED, OLD_SEED] });
  expect(verifySpotLink(await createFragment(server), [loadSigningKey(NEW_SEED)]).status).toBe(
    'valid',
  );
});

test('a link made before a key rotation verifies against the published keys', async () => {
  const fragment = await createFragment(await startServer({ linkSigningKeys: [OLD_SEED] }));
  const rotatedServer = await startServer({ linkSigningKeys: [NEW_SEED, OLD_SEED] });

  const { body } = await rotatedServer.sendRequest('GET', '/links/keys');

  expect(verifySpotLink(fragment, body.keys).status).toBe('valid');
});

test.each(['/spot', '/invite'])('%s links to the stores that are set', async (path) => {
  const server = await startServer({ playStoreUrl: 'https://example.com/play?id=app&hl=en' });
  const { body } = await server.sendRequest('GET', path);
  expect(body).toContain('href="https://example.com/play?id=app&amp;hl=en"');
  expect(body).not.toContain('App Store');
});

test('apple-app-site-association claims only the two link paths', async () => {
  const server = await startServer({ appleTeamId: 'ABCDE12345' });
  const { body } = await server.sendRequest('GET', '/.well-known/apple-app-site-association');
  expect(body.applinks.details).toEqual([
    {
      appIDs: ['ABCDE12345.nz.fishingchart.app'],
      components: [{ '/': '/spot' }, { '/': '/invite' }],
    },
  ]);
});

test('assetlinks.json names the package and its certificate', async () => {
  const fingerprint = Array(32).fill('AB').join(':');
  const server = await startServer({ androidCertFingerprints: [fingerprint] });
  const { body } = await server.sendRequest('GET', '/.well-known/assetlinks.json');
  expect(body).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'nz.fishingchart.app',
        sha256_cert_fingerprints: [fingerprint],
      },
    },
  ]);
});
