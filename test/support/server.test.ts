import { startDevServer, startServer } from './server';
import { BUILD_TIMEOUT_MS } from './serverBuild';

jest.setTimeout(BUILD_TIMEOUT_MS);

test('the dev entry serves logos from a temporary database', async () => {
  const { server, stop } = await startDevServer();
  try {
    const response = await fetch(`${server.url}/v1/logos/${'0'.repeat(32)}`);
    expect(response.status).toBe(404);
  } finally {
    await stop();
  }
});

test('the production entry refuses a short TOKEN_SIGNING_KEY', async () => {
  await expect(startServer({ TOKEN_SIGNING_KEY: 'short' })).rejects.toThrow(
    'TOKEN_SIGNING_KEY',
  );
});
