import {
  StoreUnreachableError,
  type BillingService,
} from '../../src/services/billing';
import type { KeyValueStorage } from '../../src/services/types';
import { createEmitter } from './emitter';
import { createMemoryStorage } from './storage';

const PRODUCT = { id: 'fake.pro', price: '£9.99' };
const OWNERSHIP_KEY = 'fake.proOwnership';

/**
 * `pends` and `cancels` affect `buy` only, and `fails` also `restore`.
 * `unreachable` rejects every call, and `hangs` settles none until the mode
 * changes.
 */
type BillingMode =
  'succeeds' | 'pends' | 'cancels' | 'fails' | 'unreachable' | 'hangs';

/** `restorable`: bought on another device, and unknown here until `restore`. */
type Ownership = 'none' | 'restorable' | 'owned';

/** `storage` holds the purchase, as the buyer's store account would. */
export const createFakeBilling = (
  storage: KeyValueStorage = createMemoryStorage(),
) => {
  const ownershipChanges = createEmitter();
  const suspendedCalls: (() => void)[] = [];
  let mode: BillingMode = 'succeeds';

  const reachStore = async () => {
    while (mode === 'hangs')
      await new Promise<void>(resolve => suspendedCalls.push(resolve));
    if (mode === 'unreachable')
      throw new StoreUnreachableError('Fake billing mode is "unreachable".');
  };
  const beginTransaction = async () => {
    await reachStore();
    if (mode === 'fails') throw new Error('Fake billing mode is "fails".');
  };
  const hasOwnership = async (ownership: Ownership) =>
    (await storage.getItem(OWNERSHIP_KEY)) === ownership;
  const saveOwnership = (ownership: Ownership) =>
    storage.setItem(OWNERSHIP_KEY, ownership);

  const service: BillingService = {
    async getProducts() {
      await reachStore();
      return [PRODUCT];
    },
    async buy() {
      await beginTransaction();
      if (mode === 'pends') return 'pending';
      if (mode === 'cancels') return 'cancelled';
      await saveOwnership('owned');
      return 'purchased';
    },
    async restore() {
      await beginTransaction();
      if (await hasOwnership('restorable')) await saveOwnership('owned');
      return { pro: await hasOwnership('owned') };
    },
    async getEntitlement() {
      await reachStore();
      return { pro: await hasOwnership('owned') };
    },
    subscribe: ownershipChanges.subscribe,
  };

  return {
    ...service,
    setMode(nextMode: BillingMode) {
      mode = nextMode;
      for (const resume of suspendedCalls.splice(0)) resume();
    },
    /** Notifies subscribers: `owned` approves a purchase, `none` refunds it. */
    async setOwnership(ownership: Ownership) {
      await saveOwnership(ownership);
      ownershipChanges.emit();
    },
  };
};
