import { access, constants } from 'node:fs/promises';
import { createServer } from './createServer';
import { openDatabase } from './database/database';
import { migrateDatabase } from './database/migrate';
import type { Sms } from './delivery/sms';
import { createSmtpMailer } from './delivery/smtpMailer';
import { createTwilioSms } from './delivery/twilioSms';
import type { ForecastSource } from './forecast/forecastSource';
import type { Settings } from './settings';

const REQUIRED_DIRECTORIES = [
  { name: 'PACKS_DIRECTORY', mode: constants.R_OK, description: 'a readable directory' },
  { name: 'MEDIA_DIRECTORY', mode: constants.W_OK, description: 'a writable directory' },
] as const;

async function checkDirectories(settings: Settings): Promise<void> {
  for (const { name, mode, description } of REQUIRED_DIRECTORIES) {
    // The trailing slash makes the check fail for a file.
    await access(`${settings[name]}/`, mode).catch(() => {
      throw new Error(`${name} (${settings[name]}) is not ${description}.`);
    });
  }
}

async function migrateConfiguredDatabase(settings: Settings): Promise<void> {
  const database = openDatabase(settings.DATABASE_URL);
  await migrateDatabase(database).catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Migrating the database at DATABASE_URL failed (${error.message || error.code}).`,
    );
  });
  await database.destroy();
}

function createSms(settings: Settings): Sms | null {
  const {
    TWILIO_ACCOUNT_SID: accountSid,
    TWILIO_AUTH_TOKEN: authToken,
    TWILIO_FROM: from,
  } = settings;
  if (!accountSid || !authToken || !from) return null;
  return createTwilioSms({ apiUrl: settings.TWILIO_API_URL, accountSid, authToken, from });
}

/** Builds the server from `settings`, without listening. */
export async function openConfiguredServer(settings: Settings, forecastSource?: ForecastSource) {
  await checkDirectories(settings);
  // First, because `createServer` starts the forecast job.
  await migrateConfiguredDatabase(settings);
  return createServer({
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
    forecastSource,
  });
}
