import type { LucideIcon } from 'lucide-react-native';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Monitor from 'lucide-react-native/icons/monitor';
import Signal from 'lucide-react-native/icons/signal';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { hasLowBattery, type Device } from '../../domain/devices/device';
import { ROLE_LABELS } from '../../domain/session/labels';
import type { Role } from '../../domain/session/types';

const FULL_BATTERY_PERCENT = 75;

export const ROLE_ICONS: Record<Role, LucideIcon> = {
  display: Monitor,
  controller: SlidersHorizontal,
};

export type HealthDetail = {
  icon: LucideIcon;
  text: string;
  isWarning: boolean;
};

const NOT_RESPONDING: HealthDetail = {
  icon: WifiOff,
  text: 'Not responding',
  isWarning: true,
};
const IN_BACKGROUND: HealthDetail = {
  icon: EyeOff,
  text: 'In the background',
  isWarning: true,
};
const POOR_CONNECTION: HealthDetail = {
  icon: Signal,
  text: 'Poor connection',
  isWarning: true,
};

const getBatteryDetail = (device: Device): HealthDetail | null => {
  const { batteryPercent, charging } = device;
  if (batteryPercent === null) return null;
  const level = `${batteryPercent}%`;
  if (charging) {
    const text = `${level}, charging`;
    return { icon: BatteryCharging, text, isWarning: false };
  }
  if (hasLowBattery(device)) {
    return { icon: BatteryLow, text: `${level}, low battery`, isWarning: true };
  }
  const isFull = batteryPercent >= FULL_BATTERY_PERCENT;
  const icon = isFull ? BatteryFull : BatteryMedium;
  return { icon, text: level, isWarning: false };
};

/** A silent device keeps its last report, which often names the cause. */
export const getHealthDetails = (device: Device): HealthDetail[] => {
  if (device.status === 'unknown' || device.isSelf) return [];
  const isOnline = device.status === 'online';
  return [
    isOnline ? null : NOT_RESPONDING,
    getBatteryDetail(device),
    device.background ? IN_BACKGROUND : null,
    isOnline && device.poorConnection ? POOR_CONNECTION : null,
  ].filter(detail => detail !== null);
};

export const describeRole = ({ role, isSelf, isOwner }: Device) => {
  if (isSelf) return `${ROLE_LABELS[role]} · This device`;
  return isOwner ? `${ROLE_LABELS[role]} · Host` : ROLE_LABELS[role];
};
