type Product = {
  id: string;
  /** Formatted by the store, in the buyer's currency. */
  price: string;
};

export type StoreEntitlement = { pro: boolean };

/** `pending` awaits a parent's approval or a delayed payment. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** The store could not be reached, so its answer is unknown. */
export class StoreUnreachableError extends Error {}

/**
 * The app store's billing, for one non-consumable product. Each method rejects
 * with StoreUnreachableError when offline, and with another error on failure.
 */
export type BillingService = {
  getProducts(): Promise<Product[]>;
  buy(): Promise<PurchaseOutcome>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
  /** Fires when a pending purchase completes or a purchase is refunded. */
  subscribe(listener: () => void): () => void;
};
