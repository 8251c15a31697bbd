import { useState } from 'react';
import { showToast } from '../../components/Common';
import { setStyle } from '../../domain/changes/stageChanges';
import { isSameDraft, type StyleDraft } from '../../domain/style/draft';
import { useChangeSession } from '../../hooks/useChangeSession';
import { useHaptics } from '../../hooks/useHaptics';
import { useSessionState } from '../../hooks/useSessionState';

/** Holds only the edited fields, so another operator's changes show through. */
export const useStyleDraft = () => {
  const changeSession = useChangeSession();
  const playHaptic = useHaptics();
  const savedStyle = useSessionState(state => state.display.style);
  const savedWarnAtMs = useSessionState(state => state.timer.warnAtMs);
  const [edits, setEdits] = useState<Partial<StyleDraft>>({});
  const saved = { ...savedStyle, warnAtMs: savedWarnAtMs };
  const draft = { ...saved, ...edits };

  return {
    saved,
    draft,
    hasChanges: !isSameDraft(draft, saved),
    editDraft: (fields: Partial<StyleDraft>) =>
      setEdits(previous => ({ ...previous, ...fields })),
    /** The edits survive a refusal. */
    saveDraft: ({ warnAtMs, ...style }: StyleDraft) => {
      if (!changeSession(setStyle(style, warnAtMs))) return;
      setEdits({});
      playHaptic('success');
      showToast({ tone: 'success', message: 'Style saved' });
    },
  };
};
