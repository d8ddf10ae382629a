import { BrowserClient, createTransport, defaultStackParser, Scope } from '@sentry/browser';
import settings from '../../app.json' with { type: 'json' };
import { createSentryOptions } from '../../src/phone/crashReporter';

export const SENTRY_SETTINGS = { ...settings, sentryDsn: 'https://key@sentry.invalid/1' };

/** Sentry's real JavaScript client with the app's options. It records requests, and sends none. */
export function createRecordingSentry() {
  const requestBodies: string[] = [];
  const client = new BrowserClient({
    ...createSentryOptions(SENTRY_SETTINGS),
    stackParser: defaultStackParser,
    transport: (options) =>
      createTransport(options, async ({ body }) => {
        requestBodies.push(Buffer.from(body).toString());
        return { statusCode: 200 };
      }),
  });
  const scope = new Scope();
  scope.setClient(client);
  client.init();

  return {
    scope,
    async listRequestBodies() {
      await client.flush();
      return requestBodies;
    },
  };
}
