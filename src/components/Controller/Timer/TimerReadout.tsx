import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTimerReading } from '../../../hooks/useTimerReading';
import { AppText, ProgressBar } from '../../Common';
import { useFittedFontSize } from '../useFittedFontSize';

const UNKNOWN_TIME = '-:--';

const COLORS_BY_TONE = {
  normal: { text: 'text', bar: 'indicator' },
  warning: { text: 'warning', bar: 'warningFill' },
  overrun: { text: 'error', bar: 'error' },
} as const;

type TimerReadoutProps = {
  isEnlarged: boolean;
  /** Sits beside the digits. As a prop, it does not render on each tick. */
  trailing: ReactNode;
};

/** The only part of the Controller that renders on each tick of the timer. */
export const TimerReadout = ({ isEnlarged, trailing }: TimerReadoutProps) => {
  const reading = useTimerReading();
  const text = reading?.text ?? UNKNOWN_TIME;
  const colors = COLORS_BY_TONE[reading?.tone ?? 'normal'];
  const remainingFraction = reading?.remainingFraction ?? null;
  const height = isEnlarged ? 132 : 76;
  const { fontSize, lineBoxHeight, onLayout } = useFittedFontSize(
    text.length,
    isEnlarged ? 124 : 80,
  );

  return (
    <>
      <View style={styles.row}>
        <View onLayout={onLayout} style={[styles.digits, { height }]}>
          <AppText
            testID="controller-timer"
            role="timer"
            variant="numeral"
            tone={reading?.status === 'paused' ? 'textSecondary' : colors.text}
            numberOfLines={1}
            allowFontScaling={false}
            style={[styles.text, { fontSize, height: lineBoxHeight }]}
          >
            {text}
          </AppText>
        </View>
        {trailing}
      </View>
      <View style={styles.bar}>
        {remainingFraction !== null && (
          <ProgressBar
            label="Time left"
            fraction={remainingFraction}
            tone={colors.bar}
          />
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginVertical: -4,
  },
  digits: { flex: 1, justifyContent: 'center' },
  // The line box is taller than the digits, and overflows the row evenly.
  text: { flexShrink: 0, marginTop: -8, pointerEvents: 'none' },
  bar: { height: 6, marginBottom: 4 },
});
