import { StyleSheet, View } from 'react-native';
import type { ThemeColors } from '../../constants/themeColors';
import type { Theme } from '../../constants/theme';
import { clamp } from '../../domain/math';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';

type ProgressBarProps = {
  /** Read by screen readers. */
  label: string;
  /** Clamped to the range 0 to 1. */
  fraction: number;
  tone?: keyof ThemeColors;
};

export const ProgressBar = ({
  label,
  fraction,
  tone = 'indicator',
}: ProgressBarProps) => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const percent = clamp(fraction, 0, 1) * 100;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: colors[tone] },
        ]}
      />
    </View>
  );
};

const createStyles = ({ colors, radius }: Theme) =>
  StyleSheet.create({
    track: {
      height: 6,
      borderRadius: radius.pill,
      backgroundColor: colors.border,
    },
    fill: { height: '100%', borderRadius: radius.pill },
  });
