import { useStore } from 'react-redux';
import type { RootState } from '../redux/rootReducer';
import { selectIsOnline } from '../redux/session/selectors';

/** Returns a function that resolves once online, or when `signal` aborts. */
export const useWaitUntilOnline = () => {
  const store = useStore<RootState>();

  return (signal: AbortSignal) =>
    new Promise<void>(resolve => {
      const resolveIfDone = () => {
        if (!signal.aborted && !selectIsOnline(store.getState())) return;
        unsubscribe();
        resolve();
      };
      const unsubscribe = store.subscribe(resolveIfDone);
      signal.addEventListener('abort', resolveIfDone);
      resolveIfDone();
    });
};
