import { getPosition } from '../../domain/rundown/segments';
import { useSessionState } from '../../hooks/useSessionState';

/** Renders its caller only when the rundown or the progress changes. */
export const useRundown = () => {
  const rundown = useSessionState(state => state.rundown);
  const progress = useSessionState(state => state.progress);
  const { segments } = rundown;
  return { rundown, progress, segments, ...getPosition(segments, progress) };
};
