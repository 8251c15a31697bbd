import {
  ERR_STORE_UNREACHABLE,
  storeBilling,
} from '../../../modules/store-billing';
import { type BillingService, StoreUnreachableError } from '../billing';

const PRO_PRODUCT_ID = 'wingcue_pro';

const throwBillingError = (error: Error & { code?: string }): never => {
  throw error.code === ERR_STORE_UNREACHABLE
    ? new StoreUnreachableError(error.message)
    : error;
};

const getEntitlement = async () => ({
  pro: await storeBilling.isOwned(PRO_PRODUCT_ID).catch(throwBillingError),
});

export const billing: BillingService = {
  async getProducts() {
    const price = await storeBilling
      .getPrice(PRO_PRODUCT_ID)
      .catch(throwBillingError);
    return [{ id: PRO_PRODUCT_ID, price }];
  },

  buy: () => storeBilling.purchase(PRO_PRODUCT_ID).catch(throwBillingError),

  async restore() {
    await storeBilling.syncPurchases().catch(throwBillingError);
    return getEntitlement();
  },

  getEntitlement,

  subscribe(listener) {
    const subscription = storeBilling.addListener(
      'onPurchasesChanged',
      listener,
    );
    return () => subscription.remove();
  },
};
