import { describeEachRelay } from './support/describeEachRelay';

describeEachRelay(
  relay => {
    test('a node refuses the upgrade past the limit for one address', async () => {
      const nodeUrl = relay.getNextNodeUrl();
      await relay.createHost(nodeUrl);
      await relay.createHost(nodeUrl);
      await expect(relay.createHost(nodeUrl)).rejects.toThrow(
        'Unexpected server response: 429',
      );
    });
  },
  { socketsPerAddress: 2 },
);
