import { useEffect } from 'react';
import { extendPro } from '../../domain/changes/sessionChanges';
import { getProExpiry } from '../../domain/entitlement';
import { useAppDispatch, useAppSelector } from '../../hooks/useRedux';
import { useServices } from '../../hooks/useServices';
import { refreshEntitlement } from '../../redux/billingThunks';
import { changeSession } from '../../redux/session/clientThunks';
import { selectIsOnline } from '../../redux/session/selectors';

/** Keeps the cached entitlement current, and lends Pro to the live session. */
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

  useEffect(() => {
    if (isOnline && ownExpiry > sessionExpiry)
      dispatch(changeSession(extendPro(ownExpiry)));
  }, [dispatch, isOnline, ownExpiry, sessionExpiry]);

  return null;
};
