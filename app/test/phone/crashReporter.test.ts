import { describe, expect, it, vi } from 'vitest';
import { createCrashReporter } from '../../src/phone/crashReporter';
import { createRecordingSentry, SENTRY_SETTINGS } from '../support/sentryClient';

const SPOT = { name: 'Secret reef', lat: -36.812345, lon: 174.912345 };
const SPOT_PATTERN = /Secret|36\.81|174\.91/;

describe('createCrashReporter', () => {
  function createSentryDouble() {
    return {
      init: vi.fn(),
      captureException: vi.fn(),
      createReactNativeRewriteFrames: () => ({ name: 'RewriteFrames' }),
      dedupeIntegration: () => ({ name: 'Dedupe' }),
      reactNativeErrorHandlersIntegration: () => ({ name: 'ErrorHandlers' }),
    };
  }

  it('does not start Sentry without a DSN', () => {
    const sentry = createSentryDouble();
    createCrashReporter(sentry, { ...SENTRY_SETTINGS, sentryDsn: '' });
    expect(sentry.init).not.toHaveBeenCalled();
  });

  it('leaves the native SDK off', () => {
    const sentry = createSentryDouble();
    createCrashReporter(sentry, SENTRY_SETTINGS);
    expect(sentry.init.mock.calls[0][0]).toMatchObject({ enableNative: false });
  });

  it('passes a handled error to Sentry', () => {
    const sentry = createSentryDouble();
    const error = new Error('The database is closed.');
    createCrashReporter(sentry, SENTRY_SETTINGS).reportError(error);
    expect(sentry.captureException).toHaveBeenCalledExactlyOnceWith(error);
  });
});

describe("the options, on Sentry's JavaScript client", () => {
  it("send an error's type, message, stack and release", async () => {
    const sentry = createRecordingSentry();
    sentry.scope.captureException(new RangeError('The grid is damaged.'));
    const [body] = await sentry.listRequestBodies();
    const event = JSON.parse(body.split('\n')[2]);
    expect(event.release).toMatch(/^FishingChart@[\d.]+\+\d+$/);
    const [exception] = event.exception.values;
    expect(exception).toMatchObject({ type: 'RangeError', value: 'The grid is damaged.' });
    expect(exception.stacktrace.frames.at(-1).filename).toBe('app:///crashReporter.test.ts');
  });

  it.each([
    ['a message', new Error(`No route to ${SPOT.lat},${SPOT.lon}`)],
    ['JSON in a message', new Error(`Invalid spot: ${JSON.stringify(SPOT, null, 2)}`)],
    ['a line that resembles a frame', new Error(`Bad link\n at Secret (geo:/${SPOT.lat}:1:2)`)],
    ['a cause', new Error('Save failed', { cause: SPOT })],
    ["an error's properties", Object.assign(new Error('Save failed'), { spot: SPOT })],
    ['a thrown object', { ...SPOT }],
    ['a thrown string', `${SPOT.lat} ${SPOT.lon}`],
  ])('remove a spot from %s', async (_, error) => {
    const sentry = createRecordingSentry();
    sentry.scope.captureException(error);
    expect(await sentry.listRequestBodies()).toEqual([expect.not.stringMatching(SPOT_PATTERN)]);
  });

  it('send nothing that was set on the scope', async () => {
    const sentry = createRecordingSentry();
    sentry.scope.addBreadcrumb({ data: SPOT }).setUser({ id: SPOT.name }).setExtras(SPOT);
    sentry.scope.captureException(new Error('Save failed'));
    expect(await sentry.listRequestBodies()).toEqual([expect.not.stringMatching(SPOT_PATTERN)]);
  });

  it("scrub an error of Sentry's own pipeline, which bypasses beforeSend", async () => {
    const sentry = createRecordingSentry();
    const pipelineError = new Error(`Cannot process ${SPOT.lat}`);
    sentry.scope.captureException(pipelineError, { data: { __sentry__: true } });
    expect(await sentry.listRequestBodies()).toEqual([expect.not.stringMatching(SPOT_PATTERN)]);
  });
});
