import { useState, type Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { useReportTextFocus } from './textFocus';
import { useImmediateValue } from './useImmediateValue';

export type ControlledInputProps = Omit<
  TextInputProps,
  'style' | 'value' | 'onChangeText'
> & {
  value: string;
  onChangeText(text: string): void;
  ref?: Ref<TextInput>;
};

/** Returns the props for a themed TextInput, and whether it has the focus. */
export const useTextInput = ({
  value,
  onChangeText,
  onFocus,
  onBlur,
  ...otherProps
}: ControlledInputProps) => {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [text, changeText] = useImmediateValue(value, onChangeText);
  useReportTextFocus(isFocused);

  const inputProps: ControlledInputProps = {
    keyboardAppearance: isDark ? 'dark' : 'light',
    placeholderTextColor: colors.textSecondary,
    cursorColor: colors.primary,
    selectionHandleColor: colors.primary,
    ...otherProps,
    value: text,
    onChangeText: changeText,
    onFocus: event => {
      setIsFocused(true);
      onFocus?.(event);
    },
    onBlur: event => {
      setIsFocused(false);
      onBlur?.(event);
    },
  };
  return { inputProps, isFocused };
};
