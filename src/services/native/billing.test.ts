import { storeBilling } from '../../../modules/store-billing';
import { StoreUnreachableError } from '../billing';
import { billing } from './billing';

jest.mock('expo', () => ({
  requireNativeModule: () => ({
    getPrice: jest.fn(),
    purchase: jest.fn(),
    isOwned: jest.fn(),
    syncPurchases: jest.fn(),
    addListener: jest.fn(),
  }),
}));

const createCodedError = code => Object.assign(new Error(code), { code });

beforeEach(() => jest.resetAllMocks());

test('lists Pro at the price that the store formats', async () => {
  storeBilling.getPrice.mockResolvedValue('9,99 €');

  expect(await billing.getProducts()).toEqual([
    { id: 'wingcue_pro', price: '9,99 €' },
  ]);
});

test.each(['purchased', 'pending', 'cancelled'])(
  'reports a %s purchase of Pro',
  async outcome => {
    storeBilling.purchase.mockResolvedValue(outcome);

    expect(await billing.buy()).toBe(outcome);
    expect(storeBilling.purchase).toHaveBeenCalledWith('wingcue_pro');
  },
);

test('restore reads the entitlement after the store has synced', async () => {
  storeBilling.isOwned.mockResolvedValue(false);
  storeBilling.syncPurchases.mockImplementation(async () => {
    storeBilling.isOwned.mockResolvedValue(true);
  });

  expect(await billing.restore()).toEqual({ pro: true });
});

test('getEntitlement does not sync, which could prompt for a password', async () => {
  storeBilling.isOwned.mockResolvedValue(false);

  expect(await billing.getEntitlement()).toEqual({ pro: false });
  expect(storeBilling.syncPurchases).not.toHaveBeenCalled();
});

describe.each([
  ['getProducts', 'getPrice'],
  ['buy', 'purchase'],
  ['restore', 'syncPurchases'],
  ['getEntitlement', 'isOwned'],
])('%s', (method, nativeMethod) => {
  test('rejects with StoreUnreachableError when offline', async () => {
    storeBilling[nativeMethod].mockRejectedValue(
      createCodedError('ERR_STORE_UNREACHABLE'),
    );

    await expect(billing[method]()).rejects.toThrow(StoreUnreachableError);
  });

  test('rethrows any other failure', async () => {
    const error = createCodedError('ERR_STORE_FAILED');
    storeBilling[nativeMethod].mockRejectedValue(error);

    await expect(billing[method]()).rejects.toBe(error);
  });
});

test('subscribes to purchase changes until unsubscribed', () => {
  const listener = jest.fn();
  const remove = jest.fn();
  storeBilling.addListener.mockReturnValue({ remove });

  billing.subscribe(listener)();

  expect(storeBilling.addListener).toHaveBeenCalledWith(
    'onPurchasesChanged',
    listener,
  );
  expect(remove).toHaveBeenCalled();
});
