import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Device } from '../../domain/devices/device';
import { useTheme } from '../../hooks/useTheme';
import { AppText, IconTile, Touchable } from '../Common';
import {
  describeRole,
  getHealthDetails,
  ROLE_ICONS,
  type HealthDetail,
} from './deviceDetails';
import { DEVICE_STATUSES, DeviceStatusChip } from './DeviceStatusChip';

/** On a narrower screen, or with larger text, the name needs the icon's width. */
const MIN_WIDTH_WITH_ICON = 350;

const HealthLabel = ({ icon: Icon, text, isWarning }: HealthDetail) => {
  const { colors } = useTheme();
  const tone = isWarning ? 'warning' : 'textSecondary';

  return (
    <View style={styles.detail}>
      <Icon color={colors[tone]} size={15} />
      <AppText variant="caption" tone={tone} style={styles.detailText}>
        {text}
      </AppText>
    </View>
  );
};

type DeviceRowProps = {
  device: Device;
  /** Without it the row is read-only and has no chevron. */
  onPress?(): void;
};

export const DeviceRow = ({ device, onPress }: DeviceRowProps) => {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const details = getHealthDetails(device);
  const role = describeRole(device);
  const label = [
    device.name,
    role,
    DEVICE_STATUSES[device.status].label,
    ...details.map(({ text }) => text),
  ].join(', ');

  const content = (
    <>
      {width / fontScale >= MIN_WIDTH_WITH_ICON && (
        <IconTile
          icon={ROLE_ICONS[device.role]}
          tone={device.status === 'online' ? 'positive' : 'neutral'}
          size={38}
        />
      )}
      <View style={styles.text}>
        <View style={styles.heading}>
          <AppText variant="label" numberOfLines={2} style={styles.name}>
            {device.name}
          </AppText>
          <DeviceStatusChip status={device.status} />
          {onPress && <ChevronRight color={colors.textSecondary} size={20} />}
        </View>
        <View style={styles.details}>
          <AppText variant="caption" tone="textSecondary">
            {role}
          </AppText>
          {details.map(detail => (
            <HealthLabel key={detail.text} {...detail} />
          ))}
        </View>
      </View>
    </>
  );

  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={styles.row}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  name: { flex: 1, minWidth: 0 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: 2 },
  detail: { flexDirection: 'row', alignItems: 'center', gap: 4, flexShrink: 1 },
  detailText: { flexShrink: 1 },
});
