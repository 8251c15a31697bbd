import type { Device } from '../../domain/devices/device';
import { Chip, type StatusTone } from '../Common';

export const DEVICE_STATUSES: Record<
  Device['status'],
  { label: string; tone: StatusTone }
> = {
  online: { label: 'Online', tone: 'positive' },
  stale: { label: 'Stale', tone: 'warning' },
  offline: { label: 'Offline', tone: 'error' },
  unknown: { label: 'Unknown', tone: 'neutral' },
};

type DeviceStatusChipProps = { status: Device['status'] };

export const DeviceStatusChip = ({ status }: DeviceStatusChipProps) => (
  <Chip dot {...DEVICE_STATUSES[status]} />
);
