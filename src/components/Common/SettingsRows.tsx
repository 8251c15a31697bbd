import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useScaledWidth';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { OptionSheet, type DescribedOption } from './OptionSheet';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

const ICON_TILE_SIZE = 38;

type SettingsRowProps = RowContentProps & {
  value?: string;
  /** Without it the row is read-only and has no chevron. */
  onPress?(): void;
  disabled?: boolean;
};

export const SettingsRow = ({
  value,
  onPress,
  disabled = false,
  ...content
}: SettingsRowProps) => {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const valueText = value !== undefined && (
    <AppText
      tone="textSecondary"
      numberOfLines={2}
      style={!hasLargeText && styles.trailingValue}
    >
      {value}
    </AppText>
  );
  const summary = (
    <>
      <RowContent {...content} iconSize={ICON_TILE_SIZE}>
        {hasLargeText && valueText}
      </RowContent>
      {!hasLargeText && valueText}
    </>
  );

  if (!onPress)
    return (
      <View accessible style={styles.row}>
        {summary}
      </View>
    );
  return (
    <Touchable
      aria-label={content.title}
      aria-valuetext={value}
      accessibilityHint={content.subtitle}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, disabled && styles.disabled]}
    >
      {summary}
      <ChevronRight
        color={colors.textSecondary}
        size={20}
        style={styles.chevron}
      />
    </Touchable>
  );
};

type SwitchRowProps = RowContentProps & {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
};

/** The whole row is the control, so the Switch inside only shows the value. */
export const SwitchRow = ({
  value,
  onChange,
  disabled = false,
  ...content
}: SwitchRowProps) => {
  const { colors, fixedColors } = useTheme();

  return (
    <Touchable
      role="switch"
      aria-label={content.title}
      aria-checked={value}
      accessibilityHint={content.subtitle}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {/* The text keeps its contrast: it can say how to enable the row. */}
      <RowContent
        {...content}
        iconTone={disabled ? 'neutral' : content.iconTone}
        iconSize={ICON_TILE_SIZE}
      />
      <View aria-hidden style={[styles.indicator, disabled && styles.disabled]}>
        <Switch
          value={value}
          trackColor={{ false: colors.outline, true: colors.indicator }}
          thumbColor={fixedColors.white}
        />
      </View>
    </Touchable>
  );
};

type SelectRowProps<Value> = RowContentProps & {
  options: readonly DescribedOption<Value>[];
  value: Value;
  onChange(value: Value): void;
  disabled?: boolean;
};

export const SelectRow = <Value extends string | number>({
  options,
  value,
  onChange,
  ...rowProps
}: SelectRowProps<Value>) => {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <SettingsRow
        {...rowProps}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        visible={isSheetVisible}
        title={rowProps.title}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingVertical: 11,
  },
  trailingValue: { maxWidth: '38%', textAlign: 'right' },
  chevron: { marginLeft: -8 },
  indicator: { pointerEvents: 'none' },
  disabled: { opacity: 0.5 },
});
