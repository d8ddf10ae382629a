import { describe, expect, it, onTestFinished, vi } from 'vitest';
import settings from '../../app.json';
import { PLATFORMS, readBundle } from './bundleModules';
import { BundleRuntime } from './BundleRuntime';

const SIGNED_IN_KEYCHAIN = {
  session: JSON.stringify({
    session: {
      user: {
        id: '5f0c3c0e-8a53-4a43-9d6b-1c2f6f1d7a10',
        displayName: 'Sample Skipper',
        email: 'skipper@example.com',
        phone: null,
        createdAtMs: 0,
      },
      accessToken: 'access-token',
      refreshToken: 'refresh-token',
    },
    needsSignIn: false,
    tokensToRevoke: [],
    userIdsToErase: [],
  }),
};
const COORDINATES = { latitude: -36.7512, longitude: 174.9034, accuracy: 5, speed: 3, heading: 90 };
const SENTRY_HOST = 'sentry.invalid';

const waitUntil = <Result>(check: () => Result) => vi.waitFor(check, { timeout: 30_000 });

describe.each(PLATFORMS)('the %s release bundle', (platform) => {
  function startApp({ keychain = {}, sentryDsn = '' }) {
    const runtime = new BundleRuntime(platform, keychain);
    onTestFinished(() => runtime.stop());
    runtime.startApp(
      readBundle(platform).replace(/"sentryDsn": ".*"/, `sentryDsn: "${sentryDsn}"`),
    );
    return runtime;
  }

  const waitForLabel = ({ views }: BundleRuntime, label: string) =>
    waitUntil(() => expect(views.listLabels().join('\n')).toContain(label));
  const pressLabel = ({ views }: BundleRuntime, label: string) =>
    waitUntil(() => views.pressLabel(label));

  async function startOnChart() {
    const runtime = startApp({ keychain: SIGNED_IN_KEYCHAIN });
    await pressLabel(runtime, 'Go to chart');
    await waitForLabel(runtime, 'Waiting for GPS');
    runtime.emitEvent('geolocationDidChange', { coords: COORDINATES, timestamp: Date.now() });
    await waitForLabel(runtime, '5.8');
    return runtime;
  }

  it('starts on the sign-in screen', async () => {
    const runtime = startApp({});
    await waitForLabel(runtime, 'Create an account');
    expect(runtime.errors).toEqual([]);
  });

  it('saves a spot at the GPS fix', async () => {
    const runtime = await startOnChart();
    await pressLabel(runtime, 'Save a spot');
    await pressLabel(runtime, 'Save');
    await waitForLabel(runtime, 'Saved ');
    expect(runtime.errors).toEqual([]);
  });

  it("converts the chart's layers for MapLibre Native", async () => {
    const { views, errors } = await startOnChart();
    views.dispatchLayout();
    await waitUntil(() => expect(views.listNodes().map(({ name }) => name)).toContain('MLRNLayer'));
    expect(errors).toEqual([]);
  });

  it('contacts only its own server, over HTTPS', async () => {
    const { requests } = await startOnChart();
    const origins = requests.map(({ url }) => new URL(url).origin);
    expect(new Set(origins)).toEqual(new Set([`https://${settings.serverHost}`]));
  });

  it.each([
    ['an uncaught error', 'ErrorUtils.reportFatalError(error)'],
    ['an unhandled rejection', 'Promise.reject(error)'],
  ])('reports %s to Sentry without its position', async (_, statement) => {
    const runtime = startApp({ sentryDsn: `https://key@${SENTRY_HOST}/1` });
    runtime.evaluate(`var error = new TypeError('No route to -36.7512, 174.9034'); ${statement}`);
    await waitUntil(() => expect(runtime.listRequestBodies(SENTRY_HOST)).toHaveLength(1));
    const [body] = runtime.listRequestBodies(SENTRY_HOST);
    expect(body).toContain('"value":"No route to …"');
    expect(body).not.toMatch(/36\.7512|174\.9034/);
  });
});
