import { createContext, useContext, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

const TapFeedbackContext = createContext<(() => void) | null>(null);

type TapFeedbackProviderProps = { onTap(): void; children: ReactNode };

/** Calls `onTap` on each press of a control below it. */
export const TapFeedbackProvider = ({
  onTap,
  children,
}: TapFeedbackProviderProps) => (
  <TapFeedbackContext value={onTap}>{children}</TapFeedbackContext>
);

type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  'aria-label': string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a role, a label, a pressed state and a haptic. */
export const Touchable = ({
  role = 'button',
  onPress,
  style,
  ...pressableProps
}: TouchableProps) => {
  const onTap = useContext(TapFeedbackContext);

  return (
    <Pressable
      {...pressableProps}
      role={role}
      onPress={() => {
        onTap?.();
        onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
};

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
