import type { ReactNode } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextStyle,
} from 'react-native';
import type { Theme } from '../../constants/theme';
import { countCodePoints } from '../../domain/limits';
import { useStyles } from '../../hooks/useStyles';
import { AppText, LIMITED_FONT_SCALE, MAX_FONT_SCALE } from './AppText';
import { Field, type FieldProps } from './Field';
import { createInputStyles } from './inputStyles';
import { useTextInput, type ControlledInputProps } from './useTextInput';

type TextFieldProps = FieldProps &
  ControlledInputProps & {
    /** Shows a counter of code points. Text over the limit is not cut. */
    characterLimit?: number;
    leading?: ReactNode;
    inputStyle?: StyleProp<TextStyle>;
  };

export const TextField = ({
  label,
  hideLabel,
  hint,
  error,
  style,
  characterLimit,
  leading,
  inputStyle,
  ...controlledProps
}: TextFieldProps) => {
  const styles = useStyles(createStyles);
  const inputStyles = useStyles(createInputStyles);
  const { inputProps, isFocused } = useTextInput(controlledProps);
  const characterCount = countCodePoints(inputProps.value);
  const isOverLimit = characterCount > (characterLimit ?? Infinity);

  return (
    <Field
      label={label}
      hideLabel={hideLabel}
      hint={hint}
      error={error}
      style={style}
    >
      <View
        style={[
          inputStyles.box,
          styles.row,
          isFocused && inputStyles.focused,
          (isOverLimit || Boolean(error)) && inputStyles.invalid,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            inputStyle,
          ]}
        />
        {characterLimit !== undefined && (
          <AppText
            variant="caption"
            tone={isOverLimit ? 'error' : 'textSecondary'}
            tabular
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            style={styles.counter}
          >
            {`${characterCount} / ${characterLimit}`}
          </AppText>
        )}
      </View>
    </Field>
  );
};

const createStyles = ({ colors, fonts, spacing }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: 14,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 46,
      paddingHorizontal: 0,
      paddingVertical: spacing.md,
      fontFamily: fonts.medium,
      fontSize: 16,
      color: colors.text,
      // The box around the input draws the focus ring.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: {
      maxHeight: 220,
      paddingTop: spacing.md,
      textAlignVertical: 'top',
    },
    counter: { alignSelf: 'flex-end', paddingVertical: 14 },
  });
