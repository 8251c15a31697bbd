import { useEffect, useRef } from 'react';
import { Keyboard, Platform, type TextInput } from 'react-native';

/**
 * Returns a ref for a TextInput. Android Back hides the keyboard but leaves the
 * input focused, where it would go on taking a pedal's keys.
 */
export const useBlurOnKeyboardHide = () => {
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = Keyboard.addListener('keyboardDidHide', () =>
      inputRef.current?.blur(),
    );
    return () => subscription.remove();
  }, []);

  return inputRef;
};
