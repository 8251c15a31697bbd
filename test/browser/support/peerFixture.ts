import { ClientDevice } from '../../support/clientDevice';
import { realNetwork } from '../../support/realNetwork';
import { test as baseTest, expect } from './hostFixture';

type PeerOptions = {
  code: string;
  pin?: string;
  role?: 'display' | 'controller';
  /** Makes each acknowledgement slow, which is a poor connection. */
  receiveDelayMs?: number;
};

type AddPeer = (name: string, options: PeerOptions) => Promise<ClientDevice>;

const createDelayedNetwork = (delayMs: number): typeof realNetwork => ({
  ...realNetwork,
  openSocket: url => {
    const socket = realNetwork.openSocket(url);
    return new Proxy(socket, {
      get: (target, key) => {
        const value = Reflect.get(target, key);
        return typeof value === 'function' ? value.bind(target) : value;
      },
      set: (target, key, value) =>
        Reflect.set(
          target,
          key,
          key === 'onmessage' && value
            ? (event: unknown) => setTimeout(value, delayMs, event)
            : value,
        ),
    });
  },
});

/** Adds `addPeer`: a device with no screens. It resolves once it is answered. */
export const test = baseTest.extend<{ addPeer: AddPeer }>({
  addPeer: async ({ server }, provide) => {
    const peers: ClientDevice[] = [];
    await provide(async (name, { code, pin, role, receiveDelayMs = 0 }) => {
      const network = createDelayedNetwork(receiveDelayMs);
      const peer = new ClientDevice({ serverUrl: server.url, network, name });
      peers.push(peer);
      if (role === 'controller') {
        peer.startController(code, { pin });
      } else {
        peer.startDisplay(code, { pin });
        peer.onStateChange = () => peer.display.reportDrawn();
      }
      await expect.poll(() => peer.status.phase).toMatch(/online|denied/);
      return peer;
    });
    peers.forEach(peer => peer.stop());
  },
});

export { expect };
