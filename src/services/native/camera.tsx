import { Suspense } from 'react';
import { Platform } from 'react-native';
import { Camera, CameraType } from 'react-native-camera-kit';
import {
  check,
  openSettings,
  PERMISSIONS,
  type PermissionStatus,
  request,
} from 'react-native-permissions';
import type { CameraPermission, CameraService, QrScannerProps } from '../types';

const SCAN_INTERVAL_MS = 500;

const PERMISSION_BY_STATUS: Record<PermissionStatus, CameraPermission> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'denied',
  unavailable: 'unavailable',
};

const getPermissionName = () =>
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

// camera-kit exports a React.lazy component.
const QrScanner = ({ style, onScan }: QrScannerProps) => (
  <Suspense>
    <Camera
      // camera-kit assigns to its props, which throws where React freezes them,
      // as in a debug build. With a ref prop, React passes it a copy.
      ref={null}
      style={style}
      cameraType={CameraType.Back}
      resizeMode="cover"
      scanBarcode
      allowedBarcodeTypes={['qr']}
      scanThrottleDelay={SCAN_INTERVAL_MS}
      onReadCode={event => onScan(event.nativeEvent.codeStringValue)}
    />
  </Suspense>
);

// camera-kit's own permission methods are not implemented on Android.
export const camera: CameraService = {
  checkPermission: async () =>
    PERMISSION_BY_STATUS[await check(getPermissionName())],
  requestPermission: async () =>
    PERMISSION_BY_STATUS[await request(getPermissionName())],
  openSettings: () => openSettings('application'),
  QrScanner,
};
