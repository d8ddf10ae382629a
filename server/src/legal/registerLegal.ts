import { PRIVACY_PATH, TERMS_PATH } from '@fishing-chart/core/api/terms';
import { sendPage } from '../http/page';
import type { Server } from '../http/server';
import type { Operator } from './operator';
import { renderPrivacy } from './privacyPage';
import { renderTerms } from './termsPage';

export interface LegalDependencies {
  operator: Operator;
}

export function registerLegal(server: Server, { operator }: LegalDependencies): void {
  const config = { isPublic: true };
  server.get(TERMS_PATH, { config }, (_request, reply) =>
    sendPage(reply, 'Terms of use', renderTerms(operator)),
  );
  server.get(PRIVACY_PATH, { config }, (_request, reply) =>
    sendPage(reply, 'Privacy', renderPrivacy(operator)),
  );
}
