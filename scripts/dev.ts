import { spawnSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import concurrently from 'concurrently';
import { findMissingPrerequisites } from './devPrerequisites';

const SERVER_PORT = Number(process.env.HTTP_ADDR?.split(':').at(-1) || 8080);
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
const POLL_INTERVAL_MS = 250;

const expoEnvironment = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  // Otherwise Expo downloads the DevTools desktop app, even when offline.
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

const runBuildStep = (description: string, command: string) => {
  console.log(`${description}...`);
  const { status } = spawnSync(command, { shell: true, stdio: 'inherit' });
  if (status !== 0) process.exit(1);
};

const waitForResponse = async (url: string) => {
  while (!(await fetch(url).catch(() => undefined))?.ok) {
    await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
  }
};

const printUrlsWhenReady = async () => {
  const serverUrl = `http://localhost:${SERVER_PORT}`;
  const metroUrl = `http://localhost:${METRO_PORT}`;
  const previewUrl = `http://localhost:${PREVIEW_PORT}`;
  await Promise.all([
    waitForResponse(`${serverUrl}/readyz`),
    waitForResponse(`${metroUrl}/status`),
    waitForResponse(`${previewUrl}/status`),
  ]);
  console.log(`
Wingcue is running. Ctrl-C stops everything.
  Preview  ${previewUrl}  each tab is its own device
  Server   ${serverUrl}
  Metro    ${metroUrl}  for npm run ios and npm run android
`);
};

const startDevelopment = async () => {
  const problems = await findMissingPrerequisites([
    SERVER_PORT,
    METRO_PORT,
    PREVIEW_PORT,
  ]);
  if (problems.length > 0) {
    console.error(problems.join('\n'));
    process.exit(1);
  }

  runBuildStep('Building the browser display', 'npm run --silent build:web');
  runBuildStep(
    'Building the server (about a minute the first time)',
    'go -C server build -buildvcs=false -o ../out/bin/dev ./dev',
  );

  const { result } = concurrently(
    [
      { name: 'server', cwd: 'server', command: 'exec ../out/bin/dev' },
      {
        name: 'metro',
        command: `expo start --dev-client --port ${METRO_PORT}`,
        env: expoEnvironment,
      },
      {
        name: 'preview',
        cwd: 'dev/preview',
        command: `expo start --web --port ${PREVIEW_PORT}`,
        env: expoEnvironment,
      },
    ],
    { killOthersOn: ['success', 'failure'], prefixColors: ['auto'] },
  );
  void printUrlsWhenReady();
  // concurrently has already printed which command failed.
  await result.catch(() => (process.exitCode = 1));
};

void startDevelopment();
