import DeviceInfo from 'react-native-device-info';
import type { DeviceService } from '../types';

export const createDeviceService = (): DeviceService => ({
  appVersion: DeviceInfo.getVersion(),
  description: `${DeviceInfo.getSystemName()} ${DeviceInfo.getSystemVersion()}, ${DeviceInfo.getModel()}`,

  async getBattery() {
    const { batteryLevel, batteryState } = await DeviceInfo.getPowerState();
    // Without a battery, iOS reports a level of -1 and Android reports 0.
    if (batteryLevel === undefined || batteryLevel <= 0) {
      return null;
    }
    return {
      percent: Math.round(batteryLevel * 100),
      // Android reports "unknown" when plugged in but held at a charge limit.
      charging: batteryState !== 'unplugged',
    };
  },
});
