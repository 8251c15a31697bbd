import { useEffect } from 'react';
import { getProExpiry } from '../../domain/entitlement';
import { useAppDispatch, useAppSelector } from '../../hooks/useRedux';
import { useServices } from '../../hooks/useServices';
import {
  grantProToSession,
  refreshEntitlement,
} from '../../redux/billingThunks';
import { selectIsOnline } from '../../redux/session/selectors';

/** Keeps the cached entitlement current, and grants Pro to the live session. */
export const EntitlementSync = () => {
  const dispatch = useAppDispatch();
  const { billing, lifecycle } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const ownExpiry = useAppSelector(root => getProExpiry(root.entitlement));
  const sessionExpiry = useAppSelector(
    root => root.session.state?.session.proExpiresAt ?? 0,
  );

  useEffect(() => {
    // On Android this also acknowledges a purchase that completed meanwhile.
    const refresh = () => void dispatch(refreshEntitlement());
    refresh();
    const unsubscribers = [
      billing.subscribe(refresh),
      lifecycle.subscribeToForeground(
        isForeground => isForeground && refresh(),
      ),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [billing, dispatch, lifecycle]);

  // Depends on sessionExpiry, which a merge with a concurrent change can lower.
  useEffect(() => {
    if (isOnline) dispatch(grantProToSession());
  }, [dispatch, isOnline, ownExpiry, sessionExpiry]);

  return null;
};
