import { useEffect, useSyncExternalStore } from 'react';

// Keyboard events cannot replace this: a paired pedal suppresses the keyboard.
let focusedFieldCount = 0;
const listeners = new Set<() => void>();

const addToFocusedFieldCount = (delta: 1 | -1) => {
  focusedFieldCount += delta;
  listeners.forEach(listener => listener());
};

const subscribe = (listener: () => void) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

/** A field that unmounts while focused counts as blurred. */
export const useReportTextFocus = (isFocused: boolean) =>
  useEffect(() => {
    if (!isFocused) return;
    addToFocusedFieldCount(1);
    return () => addToFocusedFieldCount(-1);
  }, [isFocused]);

export const useIsTextFieldFocused = () =>
  useSyncExternalStore(subscribe, () => focusedFieldCount > 0);
