import { Platform, StyleSheet, TextInput, View } from 'react-native';
import type { Theme } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import { createInputStyles } from './inputStyles';
import { useTextInput, type ControlledInputProps } from './useTextInput';

// Latin keys with no composing text, which a normalized `value` would corrupt.
const CODE_KEYBOARD_TYPE = Platform.select({
  android: 'visible-password',
  ios: 'ascii-capable',
} as const);

type CodeFieldProps = FieldProps & ControlledInputProps & { cellCount: number };

/**
 * One input, drawn as a cell for each character. It sets no `maxLength`, so
 * `onChangeText` receives a pasted link whole; the caller normalizes `value`.
 */
export const CodeField = ({
  label,
  hideLabel,
  hint,
  error,
  style,
  cellCount,
  ...controlledProps
}: CodeFieldProps) => {
  const styles = useStyles(createStyles);
  const inputStyles = useStyles(createInputStyles);
  const { inputProps, isFocused } = useTextInput(controlledProps);
  const characters = [...controlledProps.value];
  const activeIndex = Math.min(characters.length, cellCount - 1);

  return (
    <Field
      label={label}
      hideLabel={hideLabel}
      hint={hint}
      error={error}
      style={style}
    >
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: cellCount }, (_, index) => (
            <View
              key={index}
              style={[
                inputStyles.box,
                styles.cell,
                Boolean(error) && inputStyles.invalid,
                isFocused && index === activeIndex && inputStyles.focused,
              ]}
            >
              <AppText variant="numeral" style={styles.character}>
                {characters[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          keyboardType={CODE_KEYBOARD_TYPE}
          caretHidden
          {...inputProps}
          style={styles.input}
        />
      </View>
    </Field>
  );
};

const createStyles = ({ colors, radius }: Theme) =>
  StyleSheet.create({
    cells: { flexDirection: 'row', gap: 6 },
    cell: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      maxWidth: 54,
      height: 58,
      borderRadius: radius.tile,
      borderColor: colors.outline,
    },
    character: { fontSize: 30 },
    // iOS sends no touches to a view whose opacity is 0.01 or less.
    input: {
      position: 'absolute',
      width: '100%',
      height: '100%',
      opacity: 0.02,
      color: 'transparent',
    },
  });
