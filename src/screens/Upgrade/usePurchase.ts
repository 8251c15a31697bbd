import { useCallback, useEffect, useState } from 'react';
import { useAppDispatch } from '../../hooks/useRedux';
import { useServices } from '../../hooks/useServices';
import { buyPro, restorePro } from '../../redux/billingThunks';
import { StoreUnreachableError } from '../../services/billing';

export type PurchaseStatus =
  | 'idle'
  | 'buying'
  | 'restoring'
  | 'purchased'
  | 'restored'
  | 'pending'
  | 'cancelled'
  | 'nothingToRestore'
  | 'unreachable'
  | 'failed';

type Offer =
  { status: 'loading' | 'unavailable' } | { status: 'loaded'; price: string };

export const usePurchase = () => {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const [offer, setOffer] = useState<Offer>({ status: 'loading' });
  const [status, setStatus] = useState<PurchaseStatus>('idle');

  const loadOffer = useCallback(
    () =>
      billing.getProducts().then(
        ([product]) =>
          setOffer(
            product
              ? { status: 'loaded', price: product.price }
              : { status: 'unavailable' },
          ),
        () => setOffer({ status: 'unavailable' }),
      ),
    [billing],
  );
  useEffect(() => void loadOffer(), [loadOffer]);

  const trackRequest = (
    busyStatus: PurchaseStatus,
    request: Promise<PurchaseStatus>,
  ) => {
    setStatus(busyStatus);
    request.then(setStatus, error =>
      setStatus(
        error instanceof StoreUnreachableError ? 'unreachable' : 'failed',
      ),
    );
  };

  return {
    offer,
    status,
    reloadOffer: () => {
      setOffer({ status: 'loading' });
      setStatus('idle');
      void loadOffer();
    },
    buyProduct: () => trackRequest('buying', dispatch(buyPro())),
    restorePurchase: () => trackRequest('restoring', dispatch(restorePro())),
  };
};
