import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { DENIAL_MESSAGES } from '../../domain/session/labels';
import { useAppDispatch, useAppSelector } from '../../hooks/useRedux';
import { leaveSession } from '../../redux/session/connection';
import { reopenSession } from '../../redux/session/joinThunks';
import { selectConnectionStatus } from '../../redux/session/selectors';
import { Banner } from '../Common';
import { NewCodeDialog } from './NewCodeDialog';

const WaitingForHostBanner = () => {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <Banner
        icon={Hourglass}
        title="Waiting for a controller"
        message="If none is open, carry on with a new code."
        action={{ label: 'New code', onPress: () => setIsDialogVisible(true) }}
      />
      <NewCodeDialog
        visible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
};

/** Says why the controls are disabled, and what to do about it. */
export const ConnectionBanner = () => {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectConnectionStatus);
  const hasUndeliveredChange = useAppSelector(
    root => root.session.hasUndeliveredChange,
  );

  const rejoinSession = () => dispatch(reopenSession());

  switch (status.phase) {
    case 'online':
      return (
        hasUndeliveredChange && (
          <Banner
            icon={Hourglass}
            title="Not delivered yet"
            message="Your last change may not be on stage."
          />
        )
      );
    case 'connecting':
    case 'syncing':
      return <Banner tone="neutral" icon={Wifi} title="Connecting…" />;
    case 'reconnecting':
      return (
        <Banner
          icon={WifiOff}
          title="Offline. Reconnecting…"
          message={
            hasUndeliveredChange
              ? 'Your last change is not delivered yet.'
              : 'Check your network. The stage runs on.'
          }
        />
      );
    case 'waitingForHost':
      return <WaitingForHostBanner />;
    case 'denied':
      return (
        <Banner
          {...DENIAL_MESSAGES[status.reason]}
          tone="error"
          icon={CircleAlert}
          action={{ label: 'Try again', onPress: rejoinSession }}
        />
      );
    case 'replaced':
      return (
        <Banner
          tone="error"
          icon={CircleAlert}
          title="Opened somewhere else"
          message="This device joined again. Rejoin to control from here."
          action={{ label: 'Rejoin', onPress: rejoinSession }}
        />
      );
    case 'removed':
      return (
        <Banner
          tone="error"
          icon={CircleAlert}
          title="You were disconnected"
          message="Ask the host before you join again."
          action={{ label: 'Leave', onPress: () => dispatch(leaveSession()) }}
        />
      );
  }
};
