import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Monitor from 'lucide-react-native/icons/monitor';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { isDisplay } from '../../domain/devices/device';
import {
  summarizeDisplays,
  type DisplaySummary,
} from '../../domain/devices/displaySummary';
import { useDevices } from '../../hooks/useDevices';
import { useHasLargeText } from '../../hooks/useScaledWidth';
import { Chip, Touchable, type StatusTone } from '../Common';
import { PreviewSheet } from './PreviewSheet';

/** What the header's back button, code and PIN leave to the chip. */
const RESERVED_HEADER_WIDTH = 232;
const MAX_WIDTH = 260;
const MIN_WIDTH_WITH_SUBJECT = 120;

type ChipContent = {
  tone: StatusTone;
  icon?: LucideIcon;
  /** Follows the subject, and is never truncated. */
  status: string;
  /** Follows the subject for a screen reader. Defaults to `status`. */
  spokenStatus?: string;
};

const capitalize = (text: string) =>
  text.charAt(0).toUpperCase() + text.slice(1);

const getChipContent = (summary: DisplaySummary): ChipContent => {
  switch (summary.condition) {
    case 'none':
      return { tone: 'neutral', icon: Plus, status: 'Add display' };
    case 'online':
      return { tone: 'positive', status: 'online' };
    case 'unknown':
      return { tone: 'neutral', icon: Monitor, status: 'unknown' };
    case 'stale':
    case 'offline':
      return {
        tone: 'warning',
        icon: MonitorOff,
        status: summary.condition,
      };
    case 'lowBattery':
      return {
        tone: 'warning',
        icon: BatteryLow,
        status: `${summary.batteryPercent}%`,
        spokenStatus: 'low on battery',
      };
    case 'background':
      return {
        tone: 'warning',
        icon: EyeOff,
        status: 'away',
        spokenStatus: 'in the background',
      };
  }
};

/** The displays' most urgent condition. It opens the preview, or Share. */
export const DisplayStatusChip = () => {
  const navigation = useNavigation();
  const availableWidth = useWindowDimensions().width - RESERVED_HEADER_WIDTH;
  const [isPreviewVisible, setIsPreviewVisible] = useState(false);
  const summary = summarizeDisplays(useDevices().filter(isDisplay));
  const { tone, icon, status, spokenStatus } = getChipContent(summary);
  const hasDisplay = summary.condition !== 'none';
  const hasLargeText = useHasLargeText();
  const isWide = availableWidth >= MIN_WIDTH_WITH_SUBJECT && !hasLargeText;
  const label = hasDisplay
    ? `${summary.subject} ${spokenStatus ?? status}`
    : status;

  useEffect(() => {
    if (tone === 'warning') AccessibilityInfo.announceForAccessibility(label);
  }, [label, tone]);

  return (
    <>
      <Touchable
        aria-label={label}
        accessibilityHint={hasDisplay ? 'Shows the live preview' : undefined}
        onPress={() =>
          hasDisplay
            ? setIsPreviewVisible(true)
            : navigation.navigate('ShareSession')
        }
        style={[
          styles.target,
          { maxWidth: Math.min(availableWidth, MAX_WIDTH) },
        ]}
      >
        {isWide ? (
          <Chip
            size="large"
            tone={tone}
            icon={icon}
            dot={!icon}
            prefix={hasDisplay ? summary.subject : undefined}
            label={status}
          />
        ) : (
          <Chip
            size="large"
            tone={tone}
            icon={icon ?? Monitor}
            label={hasDisplay ? capitalize(status) : 'Display'}
          />
        )}
      </Touchable>
      <PreviewSheet
        visible={isPreviewVisible}
        onClose={() => setIsPreviewVisible(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: 44 },
});
