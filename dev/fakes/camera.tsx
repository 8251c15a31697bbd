import { useEffect } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { darkColors } from '../../src/constants/themeColors';
import type {
  CameraPermission,
  CameraService,
  QrScannerProps,
} from '../../src/services/types';
import { createEmitter } from './emitter';

/** An out-of-focus room, in place of the camera's picture. */
const Viewfinder = () => (
  <Svg
    width="100%"
    height="100%"
    viewBox="0 0 100 100"
    preserveAspectRatio="xMidYMid slice"
  >
    <Rect width={100} height={100} fill={darkColors.surface} />
    <Rect
      y={72}
      width={100}
      height={28}
      fill={darkColors.background}
      opacity={0.5}
    />
    <Circle cx={16} cy={18} r={13} fill={darkColors.primary} opacity={0.12} />
    <Circle cx={52} cy={9} r={7} fill={darkColors.text} opacity={0.08} />
    <Circle cx={86} cy={24} r={17} fill={darkColors.warning} opacity={0.1} />
  </Svg>
);

export const createFakeCamera = () => {
  const scans = createEmitter<string>();
  const callCounts = { requestPermission: 0, openSettings: 0 };
  let permission: CameraPermission = 'granted';
  let permissionAfterRequest: CameraPermission = 'granted';

  const QrScanner = ({ style, onScan }: QrScannerProps) => {
    useEffect(() => scans.subscribe(onScan), [onScan]);
    return (
      <View testID="fake-qr-scanner" style={style}>
        <Viewfinder />
      </View>
    );
  };

  const service: CameraService = {
    checkPermission: async () => permission,
    async requestPermission() {
      callCounts.requestPermission += 1;
      permission = permissionAfterRequest;
      return permission;
    },
    async openSettings() {
      callCounts.openSettings += 1;
    },
    QrScanner,
  };

  return {
    ...service,
    callCounts,
    /** `afterRequest` is the user's answer to the system prompt. */
    setPermission(current: CameraPermission, afterRequest = current) {
      permission = current;
      permissionAfterRequest = afterRequest;
    },
    /** Does nothing unless a QrScanner is mounted. */
    scan: scans.emit,
    isScanning: scans.hasListeners,
  };
};
