import {
  canDisconnect,
  isDisplay,
  type Device,
} from '../../domain/devices/device';
import { useAppSelector } from '../../hooks/useRedux';
import { selectIsOnline } from '../../redux/session/selectors';
import { AppText, BottomSheet } from '../Common';
import { describeRole } from './deviceDetails';
import { DEVICE_STATUSES } from './DeviceStatusChip';
import { DisconnectButton } from './DisconnectButton';
import { DisplaySetupFields } from './DisplaySetupFields';

type DeviceSheetProps = { device: Device; onClose(): void };

/** Mount it to open it. */
export const DeviceSheet = ({ device, onClose }: DeviceSheetProps) => {
  const isOnline = useAppSelector(selectIsOnline);

  return (
    <BottomSheet
      visible
      title={device.name}
      subtitle={
        isOnline
          ? `${describeRole(device)} · ${DEVICE_STATUSES[device.status].label}`
          : 'You’re offline. Reconnecting…'
      }
      onClose={onClose}
    >
      {isDisplay(device) ? (
        <DisplaySetupFields display={device} disabled={!isOnline} />
      ) : (
        <AppText tone="textSecondary">
          A controller can change everything on stage, and let other devices in.
        </AppText>
      )}
      {canDisconnect(device) && (
        <DisconnectButton device={device} disabled={!isOnline} />
      )}
    </BottomSheet>
  );
};
