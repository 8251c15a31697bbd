import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Timer from 'lucide-react-native/icons/timer';
import { appendStart } from '../../../domain/changes/timerChanges';
import {
  getTimerConfirmation,
  type TimerEdit,
} from '../../../domain/changes/timerEdits';
import type { SessionChange } from '../../../domain/session/types';
import { useChangeSession } from '../../../hooks/useChangeSession';
import { useDeviceClockFormat } from '../../../hooks/useDeviceClockFormat';
import { useAppDispatch } from '../../../hooks/useRedux';
import { useTimerStatus } from '../../../hooks/useTimerStatus';
import { recordDuration } from '../../../redux/slices/recentDurationsSlice';
import { ConfirmDialog } from '../../Common';

type TimerEditDialogProps = {
  edit: TimerEdit;
  /** Not called for a refused change, so that the operator can retry it. */
  onApplied(): void;
  onCancel(): void;
};

export const TimerEditDialog = ({
  edit,
  onApplied,
  onCancel,
}: TimerEditDialogProps) => {
  const dispatch = useAppDispatch();
  const changeSession = useChangeSession();
  const { timer } = useTimerStatus();
  const clockFormat = useDeviceClockFormat();
  const { change, canStart, ...texts } = getTimerConfirmation(
    edit,
    timer,
    clockFormat,
  );

  const applyEdit = (confirmedChange: SessionChange) => {
    if (!changeSession(confirmedChange)) return;
    if (edit.type === 'duration') dispatch(recordDuration(edit.durationMs));
    onApplied();
  };

  const startAction = {
    label: 'Set and start',
    onPress: () => applyEdit(appendStart(change)),
  };

  return (
    <ConfirmDialog
      {...texts}
      visible
      icon={edit.type === 'reset' ? RotateCcw : Timer}
      secondaryAction={canStart ? startAction : undefined}
      onConfirm={() => applyEdit(change)}
      onCancel={onCancel}
    />
  );
};
