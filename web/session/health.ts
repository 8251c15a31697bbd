import type { SessionClient } from '../../src/realtime/types';
import type { Scope } from '../browser/scope';

type BatteryManager = EventTarget & { level: number; charging: boolean };

declare global {
  interface Navigator {
    getBattery?(): Promise<BatteryManager>;
  }
}

const reportBattery = (client: SessionClient, scope: Scope) => {
  const reportReading = ({ level, charging }: BatteryManager) => {
    // The API describes a device with no battery as full and charging.
    const mayLackBattery = level === 1 && charging;
    client.setBattery(
      mayLackBattery ? null : { percent: level * 100, charging },
    );
  };
  navigator.getBattery?.().then(
    battery => {
      for (const type of ['levelchange', 'chargingchange']) {
        scope.addListener(battery, type, () => reportReading(battery));
      }
      reportReading(battery);
    },
    () => client.setBattery(null),
  );
};

/** Passes the tab's visibility, the battery and network changes to `client`. */
export const reportHealth = (client: SessionClient, scope: Scope) => {
  const reportVisibility = () => client.setForeground(!document.hidden);
  scope.addListener(document, 'visibilitychange', reportVisibility);
  scope.addListener(window, 'online', client.reconnectNow);
  reportVisibility();
  reportBattery(client, scope);
};
