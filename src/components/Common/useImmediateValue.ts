import { startTransition, useOptimistic } from 'react';

/**
 * Echoes a native control's change in the same render. Inside an Overlay the
 * new `value` arrives one commit late, and React Native would first write the
 * old one back, which moves the caret and ends an IME composition.
 */
export const useImmediateValue = <Value>(
  value: Value,
  onChange: (value: Value) => void,
) => {
  const [immediateValue, setImmediateValue] = useOptimistic(value);

  const changeValue = (nextValue: Value) => {
    startTransition(() => setImmediateValue(nextValue));
    onChange(nextValue);
  };

  return [immediateValue, changeValue] as const;
};
