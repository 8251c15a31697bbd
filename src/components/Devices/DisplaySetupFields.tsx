import CaretsToAxis from 'lucide-react-native/icons/carets-to-axis-dashed-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  DEFAULT_DISPLAY_SETUP,
  identifyDisplay,
  setDisplaySetup,
} from '../../domain/changes/stageChanges';
import type { Device } from '../../domain/devices/device';
import { parseDeviceName } from '../../domain/input/text';
import { MAX_DEVICE_NAME_LENGTH } from '../../domain/limits';
import type { DisplaySetup } from '../../domain/session/types';
import { useChangeSession } from '../../hooks/useChangeSession';
import { useSessionState } from '../../hooks/useSessionState';
import {
  Button,
  Field,
  SegmentedTabs,
  showToast,
  SwitchRow,
  TextPrompt,
} from '../Common';
import { LivePreview } from './LivePreview';

const LAYOUT_OPTIONS = [
  { value: 'default', label: 'Default' },
  { value: 'timer', label: 'Timer' },
  { value: 'page', label: 'Page' },
  { value: 'split', label: 'Split' },
] as const;

type DisplaySetupFieldsProps = { display: Device; disabled: boolean };

export const DisplaySetupFields = ({
  display,
  disabled,
}: DisplaySetupFieldsProps) => {
  const { deviceId } = display;
  const changeSession = useChangeSession();
  const isBlank = useSessionState(state => state.display.blank);
  const setup = useSessionState(
    state => state.displaySetups[deviceId] ?? DEFAULT_DISPLAY_SETUP,
  );
  const [isRenaming, setIsRenaming] = useState(false);

  const changeSetup = (changedSetup: Partial<DisplaySetup>) =>
    changeSession(setDisplaySetup(deviceId, changedSetup));

  const identify = () =>
    isBlank
      ? showToast({ message: 'Turn Blank off to see the name on the display.' })
      : changeSession(identifyDisplay(deviceId));

  return (
    <View style={styles.fields}>
      <LivePreview display={display} />
      <View style={styles.actions}>
        <Button
          label="Identify"
          icon={ScanEye}
          variant="secondary"
          size="compact"
          disabled={disabled || display.status === 'offline'}
          onPress={identify}
          style={styles.action}
        />
        <Button
          label="Rename"
          icon={Pencil}
          variant="tertiary"
          size="compact"
          disabled={disabled}
          onPress={() => setIsRenaming(true)}
          style={styles.action}
        />
      </View>
      <Field label="Layout" hint="Default follows the session’s style.">
        <SegmentedTabs
          role="radio"
          label="Layout"
          options={LAYOUT_OPTIONS}
          value={setup.layout ?? 'default'}
          disabled={disabled}
          onChange={layout =>
            changeSetup({ layout: layout === 'default' ? null : layout })
          }
        />
      </Field>
      <SwitchRow
        title="Mirror"
        subtitle="For teleprompter glass"
        icon={CaretsToAxis}
        value={setup.mirrored}
        disabled={disabled}
        onChange={mirrored => changeSetup({ mirrored })}
      />
      {isRenaming && (
        <TextPrompt
          title="Rename display"
          label="Display name"
          confirmLabel="Save"
          characterLimit={MAX_DEVICE_NAME_LENGTH}
          initialText={display.name}
          parse={parseDeviceName}
          onSubmit={name => {
            if (changeSetup({ name })) setIsRenaming(false);
          }}
          onCancel={() => setIsRenaming(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fields: { gap: 12 },
  actions: { flexDirection: 'row', gap: 8 },
  action: { flex: 1 },
});
