import type { Role, StateVersion } from '../session/types';

/** A member of the session. `name` is the operator's override, if there is one. */
export type Device = {
  deviceId: string;
  name: string;
  role: Role;
  /** `unknown` while this controller is offline and receives no heartbeat. */
  status: 'online' | 'stale' | 'offline' | 'unknown';
  isSelf: boolean;
  isOwner: boolean;
  /** The last state that it reported, or null before its first presence. */
  version: StateVersion | null;
  batteryPercent: number | null;
  charging: boolean;
  background: boolean;
  poorConnection: boolean;
};

const LOW_BATTERY_PERCENT = 20;

export const isDisplay = (device: Device) => device.role === 'display';

export const hasLowBattery = ({ batteryPercent, charging }: Device) =>
  batteryPercent !== null && batteryPercent <= LOW_BATTERY_PERCENT && !charging;

export const canDisconnect = (device: Device) =>
  !device.isSelf && !device.isOwner;

/** One display by its name, and several by their count. */
export const formatDisplays = (displays: Device[]) =>
  displays.length > 1
    ? `${displays.length} displays`
    : (displays[0]?.name ?? 'No display');
