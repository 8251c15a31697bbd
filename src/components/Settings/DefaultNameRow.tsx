import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { parseDeviceName } from '../../domain/input/text';
import { MAX_DEVICE_NAME_LENGTH } from '../../domain/limits';
import { succeed } from '../../domain/result';
import { useAppDispatch, useAppSelector } from '../../hooks/useRedux';
import { updateSettings } from '../../redux/slices/settingsSlice';
import { SettingsRow, TextPrompt } from '../Common';

const parseDefaultName = (text: string) =>
  text.trim() === '' ? succeed('') : parseDeviceName(text);

export const DefaultNameRow = () => {
  const dispatch = useAppDispatch();
  const defaultName = useAppSelector(root => root.settings.defaultName);
  const [isEditing, setIsEditing] = useState(false);

  const saveName = (name: string) => {
    dispatch(updateSettings({ defaultName: name }));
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
      {isEditing && (
        <TextPrompt
          title="Default device name"
          label="Name"
          hint="Filled in when you create or join a session."
          confirmLabel="Save"
          initialText={defaultName}
          characterLimit={MAX_DEVICE_NAME_LENGTH}
          parse={parseDefaultName}
          onSubmit={saveName}
          onCancel={() => setIsEditing(false)}
        />
      )}
    </>
  );
};
