import type { PurchaseOutcome, StoreEntitlement } from '../services/billing';
import { entitlementSlice } from './slices/entitlementSlice';
import type { AppThunk } from './thunk';

const cacheEntitlement =
  ({ pro }: StoreEntitlement): AppThunk =>
  (dispatch, _getState, { services }) => {
    const checkedAt = services.runtime.getWallTime();
    dispatch(entitlementSlice.actions.entitlementChecked({ pro, checkedAt }));
  };

/** The cached entitlement stands if the store does not answer. */
export const refreshEntitlement =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { services }) => {
    const entitlement = await services.billing
      .getEntitlement()
      .catch(() => null);
    if (entitlement) dispatch(cacheEntitlement(entitlement));
  };

export const buyPro =
  (): AppThunk<Promise<PurchaseOutcome>> =>
  async (dispatch, _getState, { services }) => {
    const outcome = await services.billing.buy();
    if (outcome === 'purchased') dispatch(cacheEntitlement({ pro: true }));
    return outcome;
  };

export const restorePro =
  (): AppThunk<Promise<'restored' | 'nothingToRestore'>> =>
  async (dispatch, _getState, { services }) => {
    const entitlement = await services.billing.restore();
    dispatch(cacheEntitlement(entitlement));
    return entitlement.pro ? 'restored' : 'nothingToRestore';
  };
