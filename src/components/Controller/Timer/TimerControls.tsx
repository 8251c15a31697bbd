import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { pauseTimer, startTimer } from '../../../domain/changes/timerChanges';
import { isCountingDown } from '../../../domain/timer/timer';
import { useChangeSession } from '../../../hooks/useChangeSession';
import { useAppSelector } from '../../../hooks/useRedux';
import { useTimerStatus } from '../../../hooks/useTimerStatus';
import { selectIsOnline } from '../../../redux/session/selectors';
import { Button } from '../../Common';
import { RowButton } from '../RowButton';
import { AdjustDialog, formatAdjustment } from './AdjustDialog';
import { TimerEditDialog } from './TimerEditDialog';

type TimerControlsProps = { isEnlarged: boolean };

export const TimerControls = ({ isEnlarged }: TimerControlsProps) => {
  const changeSession = useChangeSession();
  const isOnline = useAppSelector(selectIsOnline);
  const { timer } = useTimerStatus();
  const [adjustmentMinutes, setAdjustmentMinutes] = useState<number | null>(
    null,
  );
  const [isResetPending, setIsResetPending] = useState(false);
  const isRunning = timer.status === 'running';

  return (
    <>
      <Button
        label={isRunning ? 'Pause' : 'Start'}
        icon={isRunning ? Pause : Play}
        disabled={!isOnline || timer.mode === 'clock'}
        onPress={() => changeSession(isRunning ? pauseTimer() : startTimer())}
        style={isEnlarged && styles.enlarged}
      />
      <View style={styles.row}>
        {[-1, 1].map(minutes => (
          <RowButton
            key={minutes}
            label={formatAdjustment(minutes)}
            disabled={!isOnline || !isCountingDown(timer)}
            onPress={() => setAdjustmentMinutes(minutes)}
          />
        ))}
        <RowButton
          label="Reset"
          icon={RotateCcw}
          disabled={!isOnline || timer.status === 'idle'}
          onPress={() => setIsResetPending(true)}
        />
      </View>
      {adjustmentMinutes !== null && (
        <AdjustDialog
          initialMinutes={adjustmentMinutes}
          onClose={() => setAdjustmentMinutes(null)}
        />
      )}
      {isResetPending && (
        <TimerEditDialog
          edit={{ type: 'reset' }}
          onApplied={() => setIsResetPending(false)}
          onCancel={() => setIsResetPending(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  enlarged: { minHeight: 92, borderRadius: 24 },
  row: { flexDirection: 'row', gap: 8 },
});
