import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { AppText, LIMITED_FONT_SCALE } from './AppText';
import type { Option } from './option';
import { Touchable } from './Touchable';

type SegmentedTabsProps<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly (Option<Value> & { icon?: LucideIcon })[];
  value: Value;
  onChange(value: Value): void;
  /** `tab` switches the view below; `radio` chooses a value in a form. */
  role?: 'tab' | 'radio';
  disabled?: boolean;
};

export const SegmentedTabs = <Value extends string | number>({
  label,
  options,
  value,
  onChange,
  role = 'tab',
  disabled = false,
}: SegmentedTabsProps<Value>) => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, disabled && styles.disabled]}
    >
      {options.map(({ icon: Icon, ...option }) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'onPrimaryContainer' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role={role}
            aria-label={option.label}
            aria-selected={role === 'tab' ? isSelected : undefined}
            aria-checked={role === 'radio' ? isSelected : undefined}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {Icon && <Icon color={colors[tone]} size={17} />}
            <AppText
              variant="labelSmall"
              tone={tone}
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const createStyles = ({ colors, radius, sizes }: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: 3,
      borderRadius: radius.feature,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    segment: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      paddingHorizontal: 2,
      borderRadius: radius.card,
    },
    selected: { backgroundColor: colors.primaryContainer },
    disabled: { opacity: 0.5 },
  });
