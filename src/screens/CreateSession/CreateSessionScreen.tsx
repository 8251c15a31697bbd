import Plus from 'lucide-react-native/icons/plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import {
  AppText,
  Banner,
  Button,
  Card,
  Screen,
  TextField,
} from '../../components/Common';
import { describeApiError } from '../../api/describeApiError';
import { parseDeviceName, parseSessionName } from '../../domain/input/text';
import {
  MAX_DEVICE_NAME_LENGTH,
  MAX_SESSION_NAME_LENGTH,
} from '../../domain/limits';
import { getErrorMessage } from '../../domain/result';
import { ROLE_LABELS } from '../../domain/session/labels';
import { useAbortableRequest } from '../../hooks/useAbortableRequest';
import { useAppDispatch, useAppSelector } from '../../hooks/useRedux';
import { useStyles } from '../../hooks/useStyles';
import { getSessionStack } from '../../navigation/sessionStack';
import type { ScreenProps } from '../../navigation/types';
import { createSession } from '../../redux/session/hostThunks';
import { createStyles } from './CreateSessionScreen.styles';

export const CreateSessionScreen = ({
  navigation,
}: ScreenProps<'CreateSession'>) => {
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const defaultName = useAppSelector(root => root.settings.defaultName);
  const { createSignal } = useAbortableRequest();
  const deviceNameInput = useRef<TextInput>(null);
  const [nameText, setNameText] = useState('');
  const [deviceNameText, setDeviceNameText] = useState(
    defaultName || ROLE_LABELS.controller,
  );
  const [isCreating, setIsCreating] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  const name = parseSessionName(nameText);
  const deviceName = parseDeviceName(deviceNameText);

  const submitForm = async () => {
    if (!name.ok || !deviceName.ok || isCreating) return;
    setIsCreating(true);
    setFailureMessage(null);
    try {
      await dispatch(
        createSession(name.value, deviceName.value, createSignal()),
      );
      navigation.reset(getSessionStack('controller'));
    } catch (error) {
      setFailureMessage(describeApiError(error));
      setIsCreating(false);
    }
  };

  return (
    <Screen
      title="Create session"
      subtitle="No account needed"
      onBack={navigation.goBack}
      footer={
        <>
          {failureMessage !== null && (
            <Banner
              tone="error"
              icon={WifiOff}
              title="Couldn’t create the session"
              message={failureMessage}
            />
          )}
          <Button
            label="Create"
            icon={Plus}
            loading={isCreating}
            onPress={submitForm}
          />
        </>
      }
    >
      <Card style={styles.form}>
        <TextField
          label="Session name (optional)"
          placeholder="Sunday service"
          value={nameText}
          onChangeText={setNameText}
          error={getErrorMessage(name)}
          characterLimit={MAX_SESSION_NAME_LENGTH}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => deviceNameInput.current?.focus()}
        />
        <TextField
          ref={deviceNameInput}
          label="Device name"
          hint="How the team sees this device."
          value={deviceNameText}
          onChangeText={setDeviceNameText}
          error={getErrorMessage(deviceName)}
          characterLimit={MAX_DEVICE_NAME_LENGTH}
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
      </Card>
      <AppText variant="caption" tone="textSecondary" style={styles.footnote}>
        You get a code and a PIN. Another phone, a tablet or any browser can use
        them to become the stage display.
      </AppText>
    </Screen>
  );
};
