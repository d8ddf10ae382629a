import type * as Sentry from '@sentry/react-native';
import type { CrashReporter } from '../device/crashReporter';
import { scrubCrashReport } from './scrubCrashReport';

type SentryLibrary = Pick<
  typeof Sentry,
  | 'init'
  | 'captureException'
  | 'createReactNativeRewriteFrames'
  | 'dedupeIntegration'
  | 'reactNativeErrorHandlersIntegration'
>;

/** Fields of app.json. */
interface CrashReportSettings {
  name: string;
  version: string;
  buildNumber: number;
  /** Empty turns reporting off. */
  sentryDsn: string;
}

type SentryClient = NonNullable<ReturnType<typeof Sentry.getClient>>;

/** An error in Sentry's own pipeline skips `beforeSend` and event processors, but not this hook. */
const finalScrubIntegration = {
  name: 'FinalScrub',
  setup(client: SentryClient) {
    client.on('beforeSendEvent', (event) => {
      const scrubbedEvent = scrubCrashReport({ ...event, type: undefined });
      for (const key of Object.keys(event)) Reflect.deleteProperty(event, key);
      Object.assign(event, scrubbedEvent);
    });
  },
};

/** The options that decide what leaves the phone. Any Sentry JavaScript client accepts them. */
export function createSentryOptions(settings: CrashReportSettings) {
  return {
    dsn: settings.sentryDsn,
    release: `${settings.name}@${settings.version}+${settings.buildNumber}`,
    beforeSend: scrubCrashReport,
    // The native SDKs send crash reports without calling `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    // The defaults record console output, request URLs and details of the device.
    defaultIntegrations: false as const,
    integrations: [finalScrubIntegration],
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
  } satisfies Sentry.ReactNativeOptions;
}

/** Also reports uncaught errors and unhandled rejections, so call it before other adapters. */
export function createCrashReporter(
  sentry: SentryLibrary,
  settings: CrashReportSettings,
): CrashReporter {
  if (!settings.sentryDsn) return { reportError: (error) => console.error(error) };

  const options = createSentryOptions(settings);
  sentry.init({
    ...options,
    integrations: [
      ...options.integrations,
      sentry.reactNativeErrorHandlersIntegration(),
      sentry.createReactNativeRewriteFrames(),
      sentry.dedupeIntegration(),
    ],
  });
  return { reportError: (error) => void sentry.captureException(error) };
}
