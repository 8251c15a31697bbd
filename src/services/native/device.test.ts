import DeviceInfo from 'react-native-device-info';
import { createDeviceService } from './device';

jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.2.3',
  getSystemName: () => 'iOS',
  getSystemVersion: () => '18.2',
  getModel: () => 'iPhone 15',
  getPowerState: jest.fn(),
}));

test('describes the app and the device', () => {
  expect(createDeviceService()).toMatchObject({
    appVersion: '1.2.3',
    description: 'iOS 18.2, iPhone 15',
  });
});

test.each([
  [0.4199, 'unplugged', { percent: 42, charging: false }],
  [0.5, 'charging', { percent: 50, charging: true }],
  [1, 'full', { percent: 100, charging: true }],
  [0.8, 'unknown', { percent: 80, charging: true }],
  [-1, 'unknown', null],
  [0, 'unknown', null],
  [undefined, undefined, null],
])(
  'maps level %s and state %s to %j',
  async (batteryLevel, batteryState, expected) => {
    DeviceInfo.getPowerState.mockResolvedValue({ batteryLevel, batteryState });

    expect(await createDeviceService().getBattery()).toEqual(expected);
  },
);
