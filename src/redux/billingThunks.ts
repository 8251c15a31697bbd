import { extendPro } from '../domain/changes/sessionChanges';
import { getProExpiry } from '../domain/entitlement';
import { MINUTE_MS } from '../domain/time';
import type { PurchaseOutcome, StoreEntitlement } from '../services/billing';
import { changeSession } from './session/clientThunks';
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

/** Raises the live session's `proExpiresAt` to this device's Pro expiry. */
export const grantProToSession = (): AppThunk => (dispatch, getState) => {
  const { entitlement, session } = getState();
  if (!entitlement.pro) return;
  // `checkedAt` is wall time. The offset is rounded, so that each new clock
  // sample does not cause a new revision.
  const offsetMinutes = Math.round(
    (session.resumeData.clockOffsetMs ?? 0) / MINUTE_MS,
  );
  const proExpiresAt = getProExpiry(entitlement) + offsetMinutes * MINUTE_MS;
  dispatch(changeSession(extendPro(proExpiresAt)));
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
