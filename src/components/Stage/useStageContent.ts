import { useState } from 'react';
import { getStageContent, type StageInput } from '../../domain/stage/content';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { useTimedReading } from '../../hooks/useTimedReading';

type StageSource = Omit<StageInput, 'now' | 'reduceMotion' | 'missingLogoId'>;

/** Renders again at each change of the content, unless `fixedTime` is set. */
export const useStageContent = (source: StageSource, fixedTime?: number) => {
  const reduceMotion = useReduceMotion();
  const [missingLogoId, setMissingLogoId] = useState<string | null>(null);
  // Showing the logo again retries a failed download.
  if (missingLogoId !== null && !source.state.logo.visible) {
    setMissingLogoId(null);
  }

  const content = useTimedReading(sessionTime => {
    const now = fixedTime ?? sessionTime;
    const reading = getStageContent({
      ...source,
      now,
      reduceMotion,
      missingLogoId,
    });
    return fixedTime === undefined
      ? reading
      : { ...reading, nextChangeAt: null };
  });

  return { content, markLogoMissing: setMissingLogoId };
};
