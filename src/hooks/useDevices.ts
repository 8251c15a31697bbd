import { isDisplay, type Device } from '../domain/devices/device';
import {
  selectIsOnline,
  selectMembership,
  selectPeers,
} from '../redux/session/selectors';
import { useDeviceId } from './useDeviceId';
import { useAppSelector } from './useRedux';
import { useSessionState } from './useSessionState';

/** The session's displays, then its other controllers, then this one. */
export const useDevices = (): Device[] => {
  const deviceId = useDeviceId();
  const deviceName = useAppSelector(selectMembership)?.deviceName ?? '';
  const isOnline = useAppSelector(selectIsOnline);
  const peers = useAppSelector(selectPeers);
  const ownerId = useSessionState(state => state.session.ownerId);
  const displaySetups = useSessionState(state => state.displaySetups);

  const otherDevices = peers.map((peer): Device => ({
    ...peer,
    status: isOnline ? peer.status : 'unknown',
    isSelf: false,
    isOwner: peer.deviceId === ownerId,
  }));
  const displays = otherDevices.filter(isDisplay).map(display => ({
    ...display,
    name: displaySetups[display.deviceId]?.name ?? display.name,
  }));

  return [
    ...displays,
    ...otherDevices.filter(({ role }) => role === 'controller'),
    {
      deviceId,
      name: deviceName,
      role: 'controller',
      status: isOnline ? 'online' : 'offline',
      isSelf: true,
      isOwner: deviceId === ownerId,
      version: null,
      batteryPercent: null,
      charging: false,
      background: false,
      poorConnection: false,
    },
  ];
};
