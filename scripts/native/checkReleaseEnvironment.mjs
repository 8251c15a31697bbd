// Gradle and Xcode run this before a release build, with "android" or "ios".
import console from 'node:console';
import process from 'node:process';

const REQUIRED_VARIABLES = {
  android: [
    'WINGCUE_KEYSTORE_PATH',
    'WINGCUE_KEYSTORE_PASSWORD',
    'WINGCUE_KEY_ALIAS',
    'WINGCUE_KEY_PASSWORD',
    'WINGCUE_PLAY_LICENSE_KEY',
  ],
  ios: ['WINGCUE_APPLE_TEAM_ID'],
};
// The host is also the app-link host, and app links support only port 443.
const SERVER_URL_PATTERN = /^https:\/\/[a-z0-9-]+(\.[a-z0-9-]+)+$/;

const platform = process.argv[2];
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

const errors = REQUIRED_VARIABLES[platform]
  .filter(name => !process.env[name])
  .map(name => `${name} is not set.`);

if (!SERVER_URL_PATTERN.test(serverUrl)) {
  errors.push(
    `EXPO_PUBLIC_SERVER_URL must be https://<lower-case host> with no port, path or trailing slash, but is "${serverUrl}".`,
  );
}

// Xcode shows a line that starts with "error:" as a build error.
errors.forEach(error =>
  console.error(`error: ${error} See docs/releasing.md.`),
);
process.exitCode = errors.length > 0 ? 1 : 0;
