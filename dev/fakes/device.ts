import type { BatteryState, DeviceService } from '../../src/services/types';

export const createFakeDevice = () => {
  let battery: BatteryState | null = { percent: 82, charging: false };

  const service: DeviceService = {
    appVersion: '1.0.0',
    description: 'Simulated phone',
    getBattery: async () => battery,
  };
  return {
    ...service,
    setBattery(nextBattery: BatteryState | null) {
      battery = nextBattery;
    },
  };
};
