import { describeEachRelay } from './support/describeEachRelay';
import { reissueToken } from './support/tokens';

const removeSignature = token => {
  const header = Buffer.from('{"alg":"none"}').toString('base64url');
  return `${header}.${token.split('.')[1]}.`;
};

const invalidTokenCases = [
  ['is not a JWT', () => 'token'],
  ['has expired', token => reissueToken(token, { exp: 1 })],
  ['has no expiry', token => reissueToken(token, { exp: undefined })],
  ['has another key', token => reissueToken(token, {}, 'another key')],
  ['has no signature', removeSignature],
];

describeEachRelay(relay => {
  test.each(invalidTokenCases)(
    'a device token that %s gets 4401',
    async (_, alterToken) => {
      const host = await relay.createHost();
      const device = await relay.createDevice();
      const deviceToken = alterToken(device.deviceToken);
      const joiner = await relay.requestJoin(host, { deviceToken }, device);
      expect(await joiner.waitForClose()).toBe(4401);
    },
  );

  test.each(invalidTokenCases)(
    'a session token that %s gets 4401',
    async (_, alterToken) => {
      const host = await relay.createHost();
      const sessionToken = alterToken(host.sessionToken);
      const joiner = await relay.resumeSession(host, { sessionToken });
      expect(await joiner.waitForClose()).toBe(4401);
    },
  );

  test('a device token is not valid as a session token', async () => {
    const host = await relay.createHost();
    const sessionToken = host.device.deviceToken;
    const joiner = await relay.resumeSession(host, { sessionToken });
    expect(await joiner.waitForClose()).toBe(4401);
  });

  test('a session token is not valid as a device token', async () => {
    const host = await relay.createHost();
    const deviceToken = host.sessionToken;
    const joiner = await relay.requestJoin(host, { deviceToken }, host.device);
    expect(await joiner.waitForClose()).toBe(4401);
  });

  test("a device token cannot claim another device's id", async () => {
    const host = await relay.createHost();
    const joiner = await relay.requestJoin(host, { deviceId: host.deviceId });
    expect(await joiner.waitForClose()).toBe(4401);
  });

  test("a session token cannot claim another device's id", async () => {
    const { host, controller } = await relay.createSession();
    const { deviceId } = host;
    const joiner = await relay.resumeSession(controller, { deviceId });
    expect(await joiner.waitForClose()).toBe(4401);
  });

  test("a display's token cannot claim the controller role", async () => {
    const { display } = await relay.createSession();
    const joiner = await relay.resumeSession(display, { role: 'controller' });
    expect(await joiner.waitForClose()).toBe(4401);
  });

  test('a session token is not valid for another code', async () => {
    const host = await relay.createHost();
    const { code } = (await relay.createHost()).join;
    const joiner = await relay.resumeSession(host, { code });
    expect(await joiner.waitForClose()).toBe(4401);
  });
});
