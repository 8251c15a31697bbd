import { useState } from 'react';
import { View } from 'react-native';
import type { TimerEdit } from '../../../domain/changes/timerEdits';
import { getWarningThresholdOptions } from '../../../domain/style/warningThresholds';
import { useSessionState } from '../../../hooks/useSessionState';
import { Divider, SelectRow, SwitchRow } from '../../Common';
import { TimerEditDialog } from './TimerEditDialog';

/** The options of a timer that counts down. Each is confirmed by itself. */
export const TimerOptions = () => {
  const { warnAtMs, stopAtZero } = useSessionState(state => state.timer);
  const [edit, setEdit] = useState<TimerEdit | null>(null);

  return (
    <View>
      <Divider />
      <SelectRow
        title="Warning"
        subtitle="Time left when the colour changes"
        options={getWarningThresholdOptions(warnAtMs)}
        value={warnAtMs}
        onChange={value => {
          if (value !== warnAtMs) setEdit({ type: 'warning', warnAtMs: value });
        }}
      />
      <Divider />
      <SwitchRow
        title="Stop at zero"
        subtitle="Don’t count overtime"
        value={stopAtZero}
        onChange={isEnabled => setEdit({ type: 'stopAtZero', isEnabled })}
      />
      {edit && (
        <TimerEditDialog
          edit={edit}
          onApplied={() => setEdit(null)}
          onCancel={() => setEdit(null)}
        />
      )}
    </View>
  );
};
