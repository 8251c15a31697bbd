import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LogIn from 'lucide-react-native/icons/log-in';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {
  DENIAL_MESSAGES,
  WAITING_FOR_HOST_MESSAGE,
} from '../../domain/session/labels';
import type { ConnectionStatus } from '../../realtime/types';
import { Banner, Button } from '../Common';

type JoinFooterProps = {
  status: ConnectionStatus | null;
  pinWaitSeconds: number;
  onJoin(): void;
  onCancel(): void;
};

export const JoinFooter = ({
  status,
  pinWaitSeconds,
  onJoin,
  onCancel,
}: JoinFooterProps) => {
  if (pinWaitSeconds > 0) {
    return (
      <>
        <Banner
          tone="error"
          icon={Hourglass}
          title={DENIAL_MESSAGES.pin.title}
          message="Too many attempts. Check the PIN with the host while you wait."
        />
        <Button
          label={`Try again in ${pinWaitSeconds} s`}
          disabled
          onPress={onJoin}
        />
      </>
    );
  }

  const cancelButton = (
    <Button label="Cancel" variant="tertiary" onPress={onCancel} />
  );
  const joinButton = <Button label="Join" icon={LogIn} onPress={onJoin} />;

  switch (status?.phase) {
    case 'connecting':
    case 'syncing':
    case 'online':
      return <Button label="Joining" loading onPress={onJoin} />;
    case 'waitingForHost':
      return (
        <>
          <Banner icon={Hourglass} {...WAITING_FOR_HOST_MESSAGE} />
          {cancelButton}
        </>
      );
    case 'reconnecting':
      return (
        <>
          <Banner
            icon={WifiOff}
            title="Can’t reach Wingcue"
            message="Check your Wi-Fi or mobile data. Still trying."
          />
          {cancelButton}
        </>
      );
    case 'denied':
      return (
        <>
          <Banner
            tone="error"
            icon={CircleAlert}
            {...DENIAL_MESSAGES[status.reason]}
          />
          {joinButton}
        </>
      );
    default:
      return joinButton;
  }
};
