import { useState } from 'react';
import { canDisconnect, isDisplay } from '../../domain/devices/device';
import { useDevices } from '../../hooks/useDevices';
import { useSlotSummary } from '../../hooks/useSlotSummary';
import { SettingsSection } from '../Common';
import { DeviceRow } from './DeviceRow';
import { DeviceSheet } from './DeviceSheet';

export const DeviceList = () => {
  const devices = useDevices();
  const slotSummary = useSlotSummary();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedDevice = devices.find(
    ({ deviceId }) => deviceId === selectedId,
  );
  // Otherwise the sheet would open by itself when that device joins again.
  if (selectedId !== null && !selectedDevice) setSelectedId(null);

  return (
    <>
      <SettingsSection title="In this session" footnote={slotSummary}>
        {devices.map(device => (
          <DeviceRow
            key={device.deviceId}
            device={device}
            onPress={
              isDisplay(device) || canDisconnect(device)
                ? () => setSelectedId(device.deviceId)
                : undefined
            }
          />
        ))}
      </SettingsSection>
      {selectedDevice && (
        <DeviceSheet
          device={selectedDevice}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
};
