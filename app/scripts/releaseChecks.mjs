import { existsSync } from 'node:fs';

const HOST_PATTERN = /^(?:[a-z\d](?:[a-z\d-]*[a-z\d])?\.)+[a-z]{2,}$/;
const RESERVED_HOST_PATTERN =
  /(?:^|\.)(?:example|example\.(?:com|net|org)|invalid|local|localhost|test)$/;

const SIGNING_VARIABLES = ['ANDROID_KEYSTORE', 'ANDROID_KEYSTORE_PASSWORD', 'ANDROID_KEY_ALIAS'];

/** The Podfile copies these fields of app.json into Xcode's build settings. */
const XCODE_SETTING_FIELDS = {
  SERVER_HOST: 'serverHost',
  MARKETING_VERSION: 'version',
  CURRENT_PROJECT_VERSION: 'buildNumber',
};

function findHostProblem(host) {
  if (!HOST_PATTERN.test(host)) {
    return `serverHost "${host}" in app/app.json must be a lower-case host name, with no scheme, port or path.`;
  }
  if (RESERVED_HOST_PATTERN.test(host)) {
    return `serverHost "${host}" in app/app.json is a placeholder. Set it to the production server's host name.`;
  }
  return null;
}

function findSigningProblem(environment) {
  const missingNames = SIGNING_VARIABLES.filter((name) => !environment[name]);
  if (missingNames.length > 0) {
    return `A release needs the upload key. Set ${missingNames.join(', ')}; see docs/phone.md.`;
  }
  if (!existsSync(environment.ANDROID_KEYSTORE)) {
    return `ANDROID_KEYSTORE names ${environment.ANDROID_KEYSTORE}, which does not exist.`;
  }
  if (environment.ANDROID_KEY_ALIAS === 'androiddebugkey') {
    return 'ANDROID_KEY_ALIAS names the debug key, which must not sign a release.';
  }
  return null;
}

function findXcodeProblem(settings, environment) {
  for (const [name, field] of Object.entries(XCODE_SETTING_FIELDS)) {
    if (environment[name] !== String(settings[field])) {
      return `${field} in app/app.json differs from Xcode's ${name}. Run "bundle exec pod install" in app/ios.`;
    }
  }
  return null;
}

/** Returns why a release must not be built from `settings` (app.json), or null. */
export function findReleaseProblem(platform, settings, environment) {
  const platformProblem =
    platform === 'android'
      ? findSigningProblem(environment)
      : findXcodeProblem(settings, environment);
  return findHostProblem(settings.serverHost) ?? platformProblem;
}
