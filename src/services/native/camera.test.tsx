import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { check, request } from 'react-native-permissions';
import { camera } from './camera';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
// The library's iOS component, without the lazy import that Jest cannot run.
jest.mock('react-native-camera-kit', () => ({
  Camera: jest.requireActual('react-native-camera-kit/src/Camera.ios').default,
  CameraType: { Back: 'back' },
}));
jest.mock(
  'react-native-camera-kit/src/specs/NativeCameraKitModule',
  () => ({}),
);

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('reports the status %s as %s', async (status, expected) => {
  check.mockResolvedValue(status);

  expect(await camera.checkPermission()).toBe(expected);
});

test.each([
  ['ios', 'ios.permission.CAMERA'],
  ['android', 'android.permission.CAMERA'],
])('on %s requests %s', async (platform, permissionName) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await camera.requestPermission();

  expect(request).toHaveBeenLastCalledWith(permissionName);
});

test('camera-kit can assign its defaults despite frozen props', () => {
  render(<camera.QrScanner onScan={jest.fn()} />);

  expect(screen.root).toHaveProp('zoom', -1);
});

test('passes on the text of a scanned code', () => {
  const onScan = jest.fn();
  render(<camera.QrScanner onScan={onScan} />);

  fireEvent(screen.root, 'readCode', {
    nativeEvent: { codeStringValue: 'wingcue://join' },
  });

  expect(onScan).toHaveBeenCalledWith('wingcue://join');
});
