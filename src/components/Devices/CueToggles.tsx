import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { AppText, LIMITED_FONT_SCALE, Touchable } from '../Common';
import { useCueOptions } from './useCueOptions';

/** The cue switches in one row, for a panel over the stage. */
export const CueToggles = () => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.row}>
      {useCueOptions().map(({ icon: Icon, value, ...option }) => {
        const tone = value ? 'onPrimaryContainer' : 'textSecondary';
        return (
          <Touchable
            key={option.title}
            role="switch"
            aria-label={option.title}
            aria-checked={value}
            onPress={() => option.onChange(!value)}
            style={[styles.toggle, value && styles.enabled]}
          >
            <Icon color={colors[tone]} size={17} />
            <AppText
              variant="labelSmall"
              tone={tone}
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              style={styles.label}
            >
              {`${option.shortTitle} ${value ? 'on' : 'off'}`}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm, width: '100%' },
    toggle: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.sm,
      borderRadius: radius.pill,
      backgroundColor: colors.background,
    },
    enabled: { backgroundColor: colors.primaryContainer },
    label: { flexShrink: 1 },
  });
