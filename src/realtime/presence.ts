import { isDeepEqual } from '../domain/json';
import type { StateVersion } from '../domain/session/types';
import type { Channel } from './channel';
import type { SessionContext } from './context';
import { FRAME_RATES } from './throttle';

const HEARTBEAT_INTERVAL_MS = 5000;

/** Sends this device's heartbeat, version and health over one socket. */
export const createPresence = (context: SessionContext, channel: Channel) => {
  const { store, health, clock, deviceName } = context;
  const timer = channel.createTimer();
  let reportedVersion: StateVersion | null = null;

  const getVersion = (): StateVersion => {
    const { revision = 0, updatedBy = '' } = store.getState() ?? {};
    return { revision, updatedBy };
  };

  const sendPresence = channel.createThrottle(FRAME_RATES.presence, () => {
    clock.detectStep();
    reportedVersion = getVersion();
    // JSON omits undefined, so a healthy device sends no health field.
    channel.send({
      type: 'presence',
      sequenceNumber: channel.watchdog.expectAck(),
      name: deviceName,
      ...reportedVersion,
      batteryPercent: health.battery?.percent,
      charging: health.battery?.charging || undefined,
      background: !health.isForeground || undefined,
      poorConnection: channel.watchdog.hasPoorConnection() || undefined,
    });
    timer.start(sendPresence, HEARTBEAT_INTERVAL_MS);
  });

  return {
    sendPresence,
    /** Sends a presence unless the last one named the current version. */
    sendReceipt: () => {
      if (!isDeepEqual(reportedVersion, getVersion())) sendPresence();
    },
  };
};
