import { StyleSheet, Text, View } from 'react-native';
import type { Theme } from '../../constants/theme';
import type { StageLayout } from '../../domain/session/types';
import { useStyles } from '../../hooks/useStyles';

const SAMPLES = {
  timer: [
    { text: '5:00', role: 'primary' },
    { text: '12', role: 'secondary' },
  ],
  page: [
    { text: '12', role: 'primary' },
    { text: '5:00', role: 'secondary' },
  ],
  split: [
    { text: '5:00', role: 'even' },
    { text: '12', role: 'even' },
  ],
} as const;

type LayoutSampleProps = { layout: StageLayout };

/** A diagram of where a layout puts the timer and the page. */
export const LayoutSample = ({ layout }: LayoutSampleProps) => {
  const styles = useStyles(createStyles);

  return (
    <View aria-hidden style={styles.sample}>
      {SAMPLES[layout].map(({ text, role }) => (
        <Text
          key={text}
          allowFontScaling={false}
          style={[styles.digits, styles[role]]}
        >
          {text}
        </Text>
      ))}
    </View>
  );
};

const createStyles = ({ colors, radius, typography }: Theme) =>
  StyleSheet.create({
    sample: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-evenly',
      height: 52,
      borderRadius: radius.tile,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    digits: { ...typography.numeral, color: colors.text },
    primary: { marginBottom: 12, fontSize: 27 },
    secondary: {
      position: 'absolute',
      right: 8,
      bottom: 3,
      fontSize: 12,
      color: colors.textSecondary,
    },
    even: { fontSize: 20 },
  });
