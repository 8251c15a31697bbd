import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { check, request } from 'react-native-permissions';
import { camera } from './camera';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock('react-native-camera-kit', () => ({
  Camera: 'Camera',
  CameraType: { Back: 'back' },
}));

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

test('passes on the text of a scanned code', () => {
  const onScan = jest.fn();
  render(<camera.QrScanner onScan={onScan} />);

  fireEvent(screen.root, 'readCode', {
    nativeEvent: { codeStringValue: 'wingcue://join' },
  });

  expect(onScan).toHaveBeenCalledWith('wingcue://join');
});
