import Monitor from 'lucide-react-native/icons/monitor';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import {
  CODE_LENGTH,
  MAX_DEVICE_NAME_LENGTH,
  PIN_LENGTH,
} from '../../domain/limits';
import { ROLE_LABELS } from '../../domain/session/labels';
import type { Role } from '../../domain/session/types';
import type { JoinForm } from '../../hooks/useJoinForm';
import {
  Banner,
  Card,
  CodeField,
  Field,
  SegmentedTabs,
  TextField,
} from '../Common';

const ROLE_OPTIONS = [
  { value: 'display', label: ROLE_LABELS.display, icon: Monitor },
  {
    value: 'controller',
    label: ROLE_LABELS.controller,
    icon: SlidersHorizontal,
  },
] as const;

const ROLE_HINTS = {
  display: 'Shows the time, page and notes on stage.',
  controller: 'Runs the timer, page and notes with the host.',
};

type ManualTabProps = { form: JoinForm; isLocked: boolean; onSubmit(): void };

export const ManualTab = ({ form, isLocked, onSubmit }: ManualTabProps) => {
  const { values, errors } = form;
  const pinInput = useRef<TextInput>(null);

  return (
    <>
      <Card style={styles.card}>
        <CodeField
          label="Code"
          cellCount={CODE_LENGTH}
          value={values.code}
          onChangeText={form.setCode}
          error={errors.code}
          editable={!isLocked}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => pinInput.current?.focus()}
        />
        {form.isDisplayOnly ? (
          <Banner
            tone="positive"
            icon={Monitor}
            title="Display-only link"
            message="This device joins as a display, with no PIN."
          />
        ) : (
          <CodeField
            ref={pinInput}
            label="PIN"
            cellCount={PIN_LENGTH}
            value={values.pin}
            onChangeText={form.setPin}
            error={errors.pin}
            editable={!isLocked}
            keyboardType="number-pad"
            onSubmitEditing={onSubmit}
          />
        )}
      </Card>
      <Card style={styles.card}>
        {!form.isDisplayOnly && (
          <Field label="Join as" hint={ROLE_HINTS[values.role]}>
            <SegmentedTabs<Role>
              label="Role"
              role="radio"
              options={ROLE_OPTIONS}
              value={values.role}
              onChange={form.setRole}
              disabled={isLocked}
            />
          </Field>
        )}
        <TextField
          label="Device name"
          value={values.deviceName}
          onChangeText={form.setDeviceName}
          error={errors.deviceName}
          characterLimit={MAX_DEVICE_NAME_LENGTH}
          editable={!isLocked}
          returnKeyType="join"
          onSubmitEditing={onSubmit}
        />
      </Card>
    </>
  );
};

const styles = StyleSheet.create({ card: { gap: 16 } });
