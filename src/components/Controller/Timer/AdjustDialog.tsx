import { useState } from 'react';
import { adjustTimer } from '../../../domain/changes/timerChanges';
import { MINUTE_MS } from '../../../domain/time';
import { formatRemaining } from '../../../domain/timer/format';
import * as rules from '../../../domain/timer/timer';
import { useChangeSession } from '../../../hooks/useChangeSession';
import { useSessionClock } from '../../../hooks/useSessionClock';
import { useTimerStatus } from '../../../hooks/useTimerStatus';
import { ConfirmDialog, Stepper } from '../../Common';

const MAX_ADJUSTMENT_MINUTES = 60;

export const formatAdjustment = (minutes: number) =>
  `${minutes < 0 ? '−' : '+'}${Math.abs(minutes)} min`;

type AdjustDialogProps = { initialMinutes: number; onClose(): void };

export const AdjustDialog = ({
  initialMinutes,
  onClose,
}: AdjustDialogProps) => {
  const changeSession = useChangeSession();
  const getSessionTime = useSessionClock();
  const { timer } = useTimerStatus();
  const [minutes, setMinutes] = useState(initialMinutes);
  const deltaMs = minutes * MINUTE_MS;
  const isCountdown = rules.isCountingDown(timer);
  const verb = minutes < 0 ? 'Remove' : 'Add';

  const describeOutcome = () => {
    const now = getSessionTime();
    if (!isCountdown) return 'Another operator has ended the countdown.';
    if (timer.status === 'running' || now === null) {
      return 'The timer keeps running.';
    }
    const { remainingAtPauseMs } = rules.adjustTimer(timer, deltaMs, now);
    return `The timer will read ${formatRemaining(remainingAtPauseMs)}.`;
  };

  return (
    <ConfirmDialog
      visible
      title={`${verb} ${Math.abs(minutes)} min?`}
      message={describeOutcome()}
      confirmLabel={verb}
      confirmDisabled={!isCountdown}
      onConfirm={() => {
        if (changeSession(adjustTimer(deltaMs))) onClose();
      }}
      onCancel={onClose}
    >
      <Stepper
        label="minutes"
        value={minutes}
        min={-MAX_ADJUSTMENT_MINUTES}
        max={MAX_ADJUSTMENT_MINUTES}
        formatValue={formatAdjustment}
        // Steps over 0, which would change nothing.
        onChange={value => setMinutes(value === 0 ? -minutes : value)}
      />
    </ConfirmDialog>
  );
};
