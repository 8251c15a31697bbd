import { isDeepEqual } from '../domain/json';
import { clamp } from '../domain/math';
import type { Connection } from './connection';
import type { SessionContext } from './context';
import type { SessionClient } from './types';

/** The methods that both roles offer. */
export const createSessionClient = (
  { clock, health }: SessionContext,
  { getSession, restartBackoff, stop }: Connection,
): SessionClient => {
  clock.setStepListener(() => getSession()?.restartClockSync());

  return {
    getSessionTime: clock.getTime,
    reconnectNow: () => {
      restartBackoff();
      // A missing ack shows whether the socket survived the network change.
      getSession()?.sendPresence();
    },
    setForeground: isForeground => {
      if (isForeground === health.isForeground) return;
      health.isForeground = isForeground;
      clock.setForeground(isForeground);
      getSession()?.sendPresence();
      if (!isForeground) return;
      getSession()?.restartClockSync();
      restartBackoff();
    },
    setBattery: reading => {
      const battery = reading && {
        percent: clamp(Math.round(reading.percent), 0, 100),
        charging: reading.charging,
      };
      if (isDeepEqual(battery, health.battery)) return;
      health.battery = battery;
      getSession()?.sendPresence();
    },
    leave: () => {
      getSession()?.send({ type: 'leave' });
      stop();
    },
    stop,
  };
};
