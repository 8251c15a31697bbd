import { spawnSync } from 'node:child_process';

const SCRIPT_PATH =
  require.resolve('../../scripts/native/checkReleaseEnvironment.mjs');

const runCheck = (platform, env) =>
  spawnSync(process.execPath, [SCRIPT_PATH, platform], {
    env,
    encoding: 'utf8',
  });

const IOS_ENVIRONMENT = {
  EXPO_PUBLIC_SERVER_URL: 'https://wingcue.example.com',
  WINGCUE_APPLE_TEAM_ID: 'ABCDE12345',
};

test('accepts a complete environment', () => {
  expect(runCheck('ios', IOS_ENVIRONMENT)).toMatchObject({
    status: 0,
    stderr: '',
  });
});

test('names every missing variable', () => {
  const { status, stderr } = runCheck('android', {});

  expect(status).toBe(1);
  expect(stderr).toContain('EXPO_PUBLIC_SERVER_URL');
  expect(stderr).toContain('WINGCUE_KEYSTORE_PATH');
  expect(stderr).toContain('WINGCUE_PLAY_LICENSE_KEY');
});

test.each([
  'http://wingcue.example.com',
  'https://wingcue.example.com/',
  'https://wingcue.example.com:8443',
  'wingcue.example.com',
])('rejects the server URL %s', serverUrl => {
  const { status, stderr } = runCheck('ios', {
    ...IOS_ENVIRONMENT,
    EXPO_PUBLIC_SERVER_URL: serverUrl,
  });

  expect(status).toBe(1);
  expect(stderr).toContain(`"${serverUrl}"`);
});
