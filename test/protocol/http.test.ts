import { randomUUID } from 'node:crypto';
import { deriveDeviceId } from '../relay/identity';
import { describeEachRelay } from './support/describeEachRelay';
import { decodeClaims, reissueToken } from './support/tokens';

const expectProblem = async (response, status, code) => {
  expect(response.status).toBe(status);
  expect(response.headers.get('Content-Type')).toContain(
    'application/problem+json',
  );
  expect(await response.json()).toMatchObject({ status, code });
};

const getLifetimeDays = token =>
  (decodeClaims(token).exp - Date.now() / 1000) / 86_400;

describeEachRelay(relay => {
  test('a device token is valid for 24 hours', async () => {
    const { deviceToken } = await relay.createDevice();
    expect(getLifetimeDays(deviceToken)).toBeCloseTo(1);
  });

  test("a device cannot get a token for another device's id", async () => {
    const response = await relay.requestDeviceToken({
      deviceId: deriveDeviceId(randomUUID()),
      deviceSecret: randomUUID(),
    });
    await expectProblem(response, 401, 'unauthorized');
  });

  test('a secret that is not a v4 UUID gets no token', async () => {
    const response = await relay.requestDeviceToken({
      deviceId: deriveDeviceId('1234'),
      deviceSecret: '1234',
    });
    await expectProblem(response, 401, 'unauthorized');
  });

  test('a malformed token request gets 400', async () => {
    const response = await relay.requestDeviceToken('{"deviceId":');
    await expectProblem(response, 400, 'invalid_request');
  });

  test("a new session has a code and a controller's token for it", async () => {
    const { deviceId, deviceToken } = await relay.createDevice();
    const response = await relay.requestSession(deviceToken);
    const { code, sessionToken } = await response.json();
    expect(response.status).toBe(201);
    expect(code).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
    expect(decodeClaims(sessionToken)).toMatchObject({
      code,
      deviceId,
      role: 'controller',
    });
  });

  test('a session token is valid for 180 days', async () => {
    const host = await relay.createHost();
    expect(getLifetimeDays(host.join.sessionToken)).toBeCloseTo(180);
  });

  test.each([
    ['no token', () => ''],
    ['a session token', host => host.sessionToken],
    [
      'an expired token',
      host => reissueToken(host.device.deviceToken, { exp: 1 }),
    ],
    [
      'a token signed with another key',
      host => reissueToken(host.device.deviceToken, {}, 'another key'),
    ],
  ])('a session request with %s gets 401', async (_, getToken) => {
    const token = getToken(await relay.createHost());
    await expectProblem(await relay.requestSession(token), 401, 'unauthorized');
  });

  test('an unknown path gets 404', async () => {
    const response = await fetch(`${relay.getNextNodeUrl()}/v1/unknown`);
    await expectProblem(response, 404, 'not_found');
  });

  test.each(['/healthz', '/readyz'])('%s answers 200', async path => {
    expect((await fetch(`${relay.getNextNodeUrl()}${path}`)).status).toBe(200);
  });
});
