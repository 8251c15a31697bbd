import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps } from 'react';
import { Banner, Button } from '../../components/Common';
import { usePurchase, type PurchaseStatus } from './usePurchase';

const NOTICES: Partial<Record<PurchaseStatus, ComponentProps<typeof Banner>>> =
  {
    pending: {
      icon: Hourglass,
      title: 'Waiting for approval',
      message: 'Pro turns on by itself when the store confirms the payment.',
    },
    cancelled: {
      tone: 'neutral',
      icon: Info,
      title: 'Purchase cancelled',
      message: 'You haven’t been charged.',
    },
    nothingToRestore: {
      tone: 'neutral',
      icon: Info,
      title: 'Nothing to restore',
      message: 'Check that this device uses the store account that bought Pro.',
    },
    unreachable: {
      icon: WifiOff,
      title: 'Can’t reach the store',
      message: 'Check your connection and try again.',
    },
    failed: {
      tone: 'error',
      icon: CircleAlert,
      title: 'That didn’t go through',
      message: 'Try again. If you were charged, tap Restore purchase.',
    },
  };

export const PurchaseFooter = () => {
  const { offer, status, reloadOffer, buyProduct, restorePurchase } =
    usePurchase();
  const isUnavailable = offer.status === 'unavailable';
  const notice = NOTICES[status] ?? (isUnavailable && NOTICES.unreachable);

  return (
    <>
      {notice && <Banner {...notice} />}
      {isUnavailable ? (
        <Button label="Try again" onPress={reloadOffer} />
      ) : (
        <Button
          label={
            offer.status === 'loaded'
              ? `Buy for ${offer.price}`
              : 'Getting the price'
          }
          loading={offer.status === 'loading' || status === 'buying'}
          disabled={status === 'restoring'}
          onPress={buyProduct}
        />
      )}
      <Button
        label="Restore purchase"
        variant="plain"
        size="compact"
        loading={status === 'restoring'}
        disabled={status === 'buying'}
        onPress={restorePurchase}
      />
    </>
  );
};
