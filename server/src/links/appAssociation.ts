import { INVITE_PATH } from '@fishing-chart/core/api/invites';
import { SPOT_LINK_PATH } from '@fishing-chart/core/api/links';
import type { Server } from '../http/server';

export interface AppIdentities {
  appleTeamId?: string;
  /** SHA-256 fingerprints of the certificates that sign the Android app. */
  androidCertFingerprints?: string[];
}

/** The bundle identifier and the application id in the native projects. */
const APP_ID = 'nz.fishingchart.app';

function createAppleAssociation(teamId: string | undefined) {
  const components = [SPOT_LINK_PATH, INVITE_PATH].map((path) => ({ '/': path }));
  return { applinks: { details: teamId ? [{ appIDs: [`${teamId}.${APP_ID}`], components }] : [] } };
}

function createAssetLinks(fingerprints: string[] | undefined) {
  if (!fingerprints) return [];
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: fingerprints,
      },
    },
  ];
}

/** The files by which iOS and Android confirm that the app may open this origin's links. */
export function registerAppAssociation(server: Server, identities: AppIdentities): void {
  const config = { isPublic: true };
  server.get('/.well-known/apple-app-site-association', { config }, () =>
    createAppleAssociation(identities.appleTeamId),
  );
  server.get('/.well-known/assetlinks.json', { config }, () =>
    createAssetLinks(identities.androidCertFingerprints),
  );
}
