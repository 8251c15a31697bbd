import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { createCueWatcher } from '../domain/cues/cueWatcher';
import { observeSession, playCue } from '../redux/session/cueThunks';
import { useAppDispatch } from './useRedux';
import { useServices } from './useServices';

/** Plays the live session's cues in either role. It never renders its caller. */
export const useCues = () => {
  const store = useStore();
  const dispatch = useAppDispatch();
  const { lifecycle } = useServices();

  useEffect(() => {
    let isForeground = true;
    const watcher = createCueWatcher({
      observe: () => (isForeground ? dispatch(observeSession()) : null),
      onCue: cue => dispatch(playCue(cue)),
    });
    const unsubscribeFromStore = store.subscribe(watcher.check);
    const unsubscribeFromLifecycle = lifecycle.subscribeToForeground(value => {
      isForeground = value;
      watcher.check();
    });
    watcher.check();

    return () => {
      unsubscribeFromStore();
      unsubscribeFromLifecycle();
      watcher.stop();
    };
  }, [dispatch, lifecycle, store]);
};
