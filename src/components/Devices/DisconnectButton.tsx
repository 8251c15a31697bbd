import Unplug from 'lucide-react-native/icons/unplug';
import { useState } from 'react';
import type { Device } from '../../domain/devices/device';
import { useAppDispatch } from '../../hooks/useRedux';
import { disconnectDevice } from '../../redux/session/clientThunks';
import { Button, ConfirmDialog } from '../Common';

type DisconnectButtonProps = { device: Device; disabled: boolean };

export const DisconnectButton = ({
  device,
  disabled,
}: DisconnectButtonProps) => {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const disconnect = () => {
    setIsConfirming(false);
    dispatch(disconnectDevice(device.deviceId));
  };
  // An offline device holds no slot, so there is nothing to confirm.
  const isOffline = device.status === 'offline';

  return (
    <>
      <Button
        label={isOffline ? 'Remove from the list' : 'Disconnect'}
        icon={Unplug}
        variant="destructiveSecondary"
        disabled={disabled}
        onPress={isOffline ? disconnect : () => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        destructive
        icon={Unplug}
        title={`Disconnect ${device.name}?`}
        message="This frees its slot. It can join again, unless you lock joining or get a new code."
        confirmLabel="Disconnect"
        confirmDisabled={disabled}
        onConfirm={disconnect}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};
