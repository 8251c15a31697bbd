import { hideNote } from '../../../domain/changes/noteChanges';
import { getAutoHideCountdown } from '../../../domain/session/notes';
import { getNextSecondBoundary } from '../../../domain/timer/readTimer';
import { useChangeSession } from '../../../hooks/useChangeSession';
import { useSessionState } from '../../../hooks/useSessionState';
import { useTimedReading } from '../../../hooks/useTimedReading';
import { RowButton } from '../RowButton';

type HideButtonProps = { disabled: boolean };

export const HideButton = ({ disabled }: HideButtonProps) => {
  const changeSession = useChangeSession();
  const notes = useSessionState(state => state.notes);
  const countdown = useTimedReading(now => {
    if (now === null || notes.hideAt === null) return null;
    const seconds = getAutoHideCountdown(notes, now);
    return seconds === null
      ? null
      : { seconds, nextChangeAt: getNextSecondBoundary(now, notes.hideAt) };
  });

  return (
    <RowButton
      label={countdown ? `Hide (${countdown.seconds})` : 'Hide'}
      variant="primary"
      disabled={disabled}
      onPress={() => changeSession(hideNote())}
    />
  );
};
