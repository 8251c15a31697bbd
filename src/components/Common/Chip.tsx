import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Theme } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { AppText, LIMITED_FONT_SCALE } from './AppText';
import { colorsByStatusTone, type StatusTone } from './statusTones';

type ChipProps = {
  label: string;
  /** Precedes `label`, and is truncated instead of it. */
  prefix?: string;
  tone?: StatusTone;
  size?: 'small' | 'large';
  dot?: boolean;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
};

export const Chip = ({
  label,
  prefix,
  tone = 'positive',
  size = 'small',
  dot = false,
  icon: Icon,
  style,
}: ChipProps) => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { fill, content, dot: dotTone } = colorsByStatusTone[tone];
  const textProps = {
    variant: 'tag',
    tone: content,
    numberOfLines: 1,
    maxFontSizeMultiplier: LIMITED_FONT_SCALE,
  } as const;

  return (
    <View
      style={[
        styles.chip,
        styles[size],
        { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {dot && (
        <View style={[styles.dot, { backgroundColor: colors[dotTone] }]} />
      )}
      {Icon && <Icon color={colors[content]} size={14} />}
      {prefix !== undefined && (
        <AppText {...textProps} style={styles.prefix}>
          {prefix}
        </AppText>
      )}
      <AppText
        {...textProps}
        style={{ flexShrink: prefix === undefined ? 1 : 0 }}
      >
        {label}
      </AppText>
    </View>
  );
};

const createStyles = ({ radius }: Theme) =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 10,
      borderRadius: radius.pill,
    },
    small: { minHeight: 24 },
    large: { minHeight: 32 },
    dot: { width: 8, height: 8, borderRadius: radius.pill },
    // Narrows the gap to the width of a space.
    prefix: { flexShrink: 1, marginRight: -3 },
  });
