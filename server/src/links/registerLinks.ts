import { LINK_KEYS_PATH } from '@fishing-chart/core/api/links';
import { signSpot } from '@fishing-chart/core/links/spotLink';
import type { ServerContext } from '../context';
import type { Server } from '../http/server';
import { registerAppAssociation, type AppIdentities } from './appAssociation';
import { registerLandingPages, type StoreUrls } from './landingPages';
import { loadSigningKey } from './signingKeys';

export interface LinksDependencies extends AppIdentities, StoreUrls {
  /** At least one Ed25519 seed in base64. The first signs, and all have their public keys served. */
  linkSigningKeys: string[];
}

export function registerLinks(
  server: Server,
  context: ServerContext,
  dependencies: LinksDependencies,
): void {
  const keys = dependencies.linkSigningKeys.map(loadSigningKey);
  context.recordHooks.setSigner('spot', (id, fields) => signSpot({ ...fields, id }, keys[0]!));

  server.get(LINK_KEYS_PATH, { config: { isPublic: true } }, () => ({
    keys: keys.map(({ id, publicKey }) => ({ id, publicKey })),
  }));
  registerLandingPages(server, dependencies);
  registerAppAssociation(server, dependencies);
}
