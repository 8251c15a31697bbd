import { randomBytes, randomUUID } from 'node:crypto';
import { createProblemResponse } from '../../test/relay/httpApi';
import { createInMemoryRelay } from '../../test/relay/inMemoryRelay';
import { CODE_PATTERN } from '../domain/limits';
import { createApiClient } from './client';

const supportRequest = { id: randomUUID(), message: 'Hi', appVersion: '1.0' };

const buildClient = () => {
  const relay = createInMemoryRelay();
  const link = relay.createLink();
  const fetch = jest.fn(link.fetch);
  const api = createApiClient({
    runtime: { fetch, getRandomBytes: randomBytes },
    serverUrl: `${relay.serverUrl}/`,
    deviceSecret: randomUUID(),
  });
  const getPaths = () =>
    fetch.mock.calls.map(([request]) => new URL(request.url).pathname);
  return { relay, link, api, getPaths };
};

afterEach(() => jest.useRealTimers());

test('createSession returns a code and a session token', async () => {
  expect(await buildClient().api.createSession()).toEqual({
    code: expect.stringMatching(CODE_PATTERN),
    sessionToken: expect.any(String),
  });
});

test('the device token is fetched once', async () => {
  const { api, getPaths } = buildClient();
  await api.createSession();
  await api.createSession();

  expect(getPaths()).toEqual(['/v1/tokens', '/v1/sessions', '/v1/sessions']);
});

test('a refused device token is renewed once', async () => {
  const { relay, api, getPaths } = buildClient();
  relay.addRoute('POST', '/v1/sessions', () =>
    createProblemResponse(401, 'unauthorized'),
  );

  await expect(api.createSession()).rejects.toHaveProperty(
    'code',
    'unauthorized',
  );
  expect(getPaths()).toEqual([
    '/v1/tokens',
    '/v1/sessions',
    '/v1/tokens',
    '/v1/sessions',
  ]);
});

test('a support request is accepted with an empty reply', async () => {
  const { relay, api } = buildClient();
  const bodies = [];
  relay.addRoute('POST', '/v1/support-requests', async request => {
    bodies.push(await request.json());
    return new Response(null, { status: 202 });
  });
  await api.sendSupportRequest(supportRequest);

  expect(bodies).toEqual([supportRequest]);
});

test.each([
  [
    'a problem',
    'rate_limited',
    () => createProblemResponse(429, 'rate_limited'),
  ],
  [
    "a proxy's error page",
    'unreachable',
    () => new Response('<html>', { status: 502 }),
  ],
  ["a captive portal's page", 'unreachable', () => new Response('<html>')],
])('%s rejects with %s', async (_, code, createResponse) => {
  const { relay, api } = buildClient();
  relay.addRoute('POST', '/v1/sessions', createResponse);

  await expect(api.createSession()).rejects.toMatchObject({
    name: 'ApiError',
    code,
  });
});

test('a request with no response rejects after 10 s', async () => {
  jest.useFakeTimers();
  const { link, api } = buildClient();
  link.goSilent();
  const outcome = api.createSession().catch(error => error.code);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await outcome).toBe('unreachable');
});
