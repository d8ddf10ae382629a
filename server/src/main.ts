import { SECOND_MS } from '@fishing-chart/core/time/durations';
import { statSync } from 'node:fs';
import { createServer } from './createServer';
import { migrateDatabase } from './database/migrate';
import type { Sms } from './delivery/sms';
import { createSmtpMailer } from './delivery/smtpMailer';
import { createTwilioSms } from './delivery/twilioSms';
import { NOMADS_SETTINGS } from './forecast/gfs/gfsClient';
import { createGfsSource } from './forecast/gfs/gfsSource';
import type { Server } from './http/server';
import { parseSettings, type Settings } from './settings';

/** Shorter than the 30 s after which most process managers send SIGKILL. */
const DRAIN_TIMEOUT_MS = 20 * SECOND_MS;

function createSms(settings: Settings): Sms | null {
  const {
    TWILIO_ACCOUNT_SID: accountSid,
    TWILIO_AUTH_TOKEN: authToken,
    TWILIO_FROM: from,
  } = settings;
  if (!accountSid || !authToken || !from) return null;
  return createTwilioSms({ apiUrl: settings.TWILIO_API_URL, accountSid, authToken, from });
}

async function stopServer(server: Server): Promise<void> {
  server.log.info('stopping');
  setTimeout(() => server.server.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
  await server.close();
}

async function startServer(settings: Settings): Promise<void> {
  for (const name of ['PACKS_DIRECTORY', 'MEDIA_DIRECTORY'] as const) {
    if (!statSync(settings[name], { throwIfNoEntry: false })?.isDirectory()) {
      throw new Error(`${name} (${settings[name]}) is not a directory.`);
    }
  }
  const { server, context } = await createServer({
    databaseUrl: settings.DATABASE_URL,
    publicUrl: settings.PUBLIC_URL,
    secret: settings.SERVER_SECRET,
    now: Date.now,
    logStream: process.stdout,
    trustedProxies: settings.TRUSTED_PROXIES,
    mailer: createSmtpMailer({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
    sms: createSms(settings),
    smsPrefixes: settings.SMS_PREFIXES,
    packsDirectory: settings.PACKS_DIRECTORY,
    mediaDirectory: settings.MEDIA_DIRECTORY,
    linkSigningKeys: settings.LINK_SIGNING_KEYS,
    appStoreUrl: settings.APP_STORE_URL,
    playStoreUrl: settings.PLAY_STORE_URL,
    appleTeamId: settings.APPLE_TEAM_ID,
    androidCertFingerprints: settings.ANDROID_CERT_FINGERPRINTS,
    operator: { name: settings.OPERATOR_NAME, email: settings.OPERATOR_EMAIL },
    forecastSource: createGfsSource({
      ...NOMADS_SETTINGS,
      atmosphereUrlTemplate: settings.GFS_ATMOSPHERE_URL,
      waveUrlTemplate: settings.GFS_WAVE_URL,
    }),
  });
  await migrateDatabase(context.database).catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Migrating the database at DATABASE_URL failed (${error.message || error.code}).`,
    );
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void stopServer(server));
  await server.listen({ host: settings.HOST, port: settings.PORT });
}

try {
  await startServer(parseSettings(process.env));
} catch (error) {
  console.error(`The server cannot start. ${(error as Error).message}`);
  process.exit(1);
}
