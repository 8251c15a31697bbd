import { type NativeModule, requireNativeModule } from 'expo';
import type { ExpoKeyEventModuleEvents } from 'expo-key-event';
import { Platform } from 'react-native';
import type { HardwareKeyService, KeyEvent } from '../types';

type KeyEventModule = InstanceType<
  typeof NativeModule<ExpoKeyEventModuleEvents>
> & {
  startListening(): void;
  stopListening(): void;
};

/** The keys that page turners send, by UIKeyboardHIDUsage value. */
const IOS_KEYS: Record<string, string> = {
  75: 'PageUp',
  78: 'PageDown',
  79: 'ArrowRight',
  80: 'ArrowLeft',
  81: 'ArrowDown',
  82: 'ArrowUp',
};

/** The same keys, by android.view.KeyEvent key code. */
const ANDROID_KEYS: Record<string, string> = {
  19: 'ArrowUp',
  20: 'ArrowDown',
  21: 'ArrowLeft',
  22: 'ArrowRight',
  92: 'PageUp',
  93: 'PageDown',
};

export const createHardwareKeyService = (): HardwareKeyService => {
  // expo-key-event exports only React hooks, which a service cannot call.
  const keyEvents = requireNativeModule<KeyEventModule>('ExpoKeyEvent');
  const keysByCode = Platform.OS === 'ios' ? IOS_KEYS : ANDROID_KEYS;
  const listeners = new Set<(event: KeyEvent) => void>();

  const emitKeyEvent = (code: string, action: KeyEvent['action']) => {
    const key = keysByCode[code];
    if (key) {
      listeners.forEach(listener => listener({ key, action }));
    }
  };
  keyEvents.addListener('onKeyPress', ({ key }) => emitKeyEvent(key, 'down'));
  keyEvents.addListener('onKeyRelease', ({ key }) => emitKeyEvent(key, 'up'));

  return {
    subscribe(listener) {
      listeners.add(listener);
      // The library's hidden view takes the focus only when it is created.
      keyEvents.stopListening();
      keyEvents.startListening();
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          keyEvents.stopListening();
        }
      };
    },
  };
};
