import type { HardwareKeyService, KeyEvent } from '../../src/services/types';
import { createEmitter } from './emitter';

export const createFakeHardwareKeys = () => {
  const keyEvents = createEmitter<KeyEvent>();

  const service: HardwareKeyService = { subscribe: keyEvents.subscribe };
  return {
    ...service,
    emitKeyEvent: keyEvents.emit,
    pressKey(key: string) {
      keyEvents.emit({ key, action: 'down' });
      keyEvents.emit({ key, action: 'up' });
    },
    isListening: keyEvents.hasListeners,
  };
};
