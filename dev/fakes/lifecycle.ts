import type { LifecycleService } from '../../src/services/types';
import { createEmitter } from './emitter';

export const createFakeLifecycle = () => {
  const foregroundChanges = createEmitter<boolean>();
  const networkChanges = createEmitter();

  const service: LifecycleService = {
    subscribeToForeground: foregroundChanges.subscribe,
    subscribeToNetworkChange: networkChanges.subscribe,
  };
  return {
    ...service,
    setForeground: foregroundChanges.emit,
    changeNetwork: networkChanges.emit,
  };
};
