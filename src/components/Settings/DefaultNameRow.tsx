import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { parseDeviceName } from '../../domain/input/text';
import { MAX_DEVICE_NAME_LENGTH } from '../../domain/limits';
import { getErrorMessage, succeed } from '../../domain/result';
import { useAppDispatch, useAppSelector } from '../../hooks/useRedux';
import { updateSettings } from '../../redux/slices/settingsSlice';
import { BottomSheet, Button, SettingsRow, TextField } from '../Common';

export const DefaultNameRow = () => {
  const dispatch = useAppDispatch();
  const defaultName = useAppSelector(root => root.settings.defaultName);
  const [isEditing, setIsEditing] = useState(false);
  const [draft, setDraft] = useState(defaultName);
  const name = draft.trim() === '' ? succeed('') : parseDeviceName(draft);

  const saveName = () => {
    if (!name.ok) return;
    dispatch(updateSettings({ defaultName: name.value }));
    setIsEditing(false);
  };

  return (
    <>
      <SettingsRow
        icon={Smartphone}
        title="Device name"
        value={defaultName || 'Not set'}
        onPress={() => setIsEditing(true)}
      />
      <BottomSheet
        visible={isEditing}
        title="Default device name"
        subtitle="Filled in when you create or join a session."
        onClose={() => setIsEditing(false)}
        footer={<Button label="Save" disabled={!name.ok} onPress={saveName} />}
      >
        <TextField
          label="Name"
          placeholder="Sound desk"
          hint="Leave it empty to use “Controller” or “Display”."
          value={draft}
          onChangeText={setDraft}
          error={getErrorMessage(name)}
          characterLimit={MAX_DEVICE_NAME_LENGTH}
          autoFocus
          returnKeyType="done"
          onSubmitEditing={saveName}
        />
      </BottomSheet>
    </>
  );
};
