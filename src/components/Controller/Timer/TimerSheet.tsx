import Clock from 'lucide-react-native/icons/clock';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import type { TimerEdit } from '../../../domain/changes/timerEdits';
import { getErrorMessage } from '../../../domain/result';
import {
  BottomSheet,
  Button,
  Field,
  ListRow,
  SegmentedTabs,
} from '../../Common';
import { DurationChoices } from './DurationChoices';
import { DurationPickers, TimeOfDayPickers } from './TimePickers';
import { TimerEditDialog } from './TimerEditDialog';
import { TimerOptions } from './TimerOptions';
import { useTimerForm } from './useTimerForm';

const MODE_OPTIONS = [
  { value: 'countdown', label: 'Duration' },
  { value: 'target', label: 'Until' },
  { value: 'countUp', label: 'Count up' },
  { value: 'clock', label: 'Clock' },
] as const;

type TimerSheetProps = { onClose(): void };

/** Stays open under its confirmation, so Cancel keeps what was picked. */
export const TimerSheet = ({ onClose }: TimerSheetProps) => {
  const form = useTimerForm();
  const [edit, setEdit] = useState<TimerEdit | null>(null);
  const error = getErrorMessage(form.parseEdit());

  const submitForm = () => {
    // Parsed again, since a time of day is relative to the moment of the press.
    const result = form.parseEdit();
    if (result.ok) setEdit(result.value);
  };

  return (
    <>
      <BottomSheet
        visible
        title="Edit timer"
        onClose={onClose}
        footer={
          <>
            {/* In the footer, the tabs stay still as the sheet changes height. */}
            <SegmentedTabs
              label="Timer mode"
              options={MODE_OPTIONS}
              value={form.mode}
              onChange={mode => form.setMode(mode)}
            />
            <Button
              label="Set timer"
              disabled={error !== undefined}
              onPress={submitForm}
            />
          </>
        }
      >
        {form.mode === 'countdown' && (
          <>
            <DurationChoices
              onChoose={durationMs => setEdit({ type: 'duration', durationMs })}
            />
            <Field label="Duration" hideLabel error={error}>
              <DurationPickers
                valueMs={form.durationMs}
                onChange={form.setDurationMs}
              />
            </Field>
            <TimerOptions />
          </>
        )}
        {form.mode === 'target' && (
          <>
            <Field
              label="Time of day"
              hideLabel
              hint="Counts down to this time, in this device’s time zone."
              error={error}
            >
              <TimeOfDayPickers
                hour12={form.hour12}
                valueMs={form.targetMs}
                onChange={form.setTargetMs}
              />
            </Field>
            <TimerOptions />
          </>
        )}
        {form.mode === 'countUp' && (
          <ListRow
            variant="flat"
            icon={TrendingUp}
            title="A stopwatch from 0:00"
            subtitle="For a song or an open discussion."
          />
        )}
        {form.mode === 'clock' && (
          <ListRow
            variant="flat"
            icon={Clock}
            title="The time of day"
            subtitle="Uses this device’s time zone."
          />
        )}
      </BottomSheet>
      {edit && (
        <TimerEditDialog
          edit={edit}
          onApplied={onClose}
          onCancel={() => setEdit(null)}
        />
      )}
    </>
  );
};
