import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useAppSelector } from '../../hooks/useRedux';
import { useSessionState } from '../../hooks/useSessionState';
import { selectIsOnline } from '../../redux/session/selectors';
import { Banner } from '../Common';

/** Says why a device that scans the code would not be admitted. */
export const JoinBlockedBanner = () => {
  const isOnline = useAppSelector(selectIsOnline);
  const isLocked = useSessionState(state => state.session.joinLocked);

  if (!isOnline) {
    return (
      <Banner
        icon={WifiOff}
        title="You’re offline"
        message="This device can’t let anyone in until it reconnects."
      />
    );
  }
  return (
    isLocked && (
      <Banner
        icon={Lock}
        title="Joining is locked"
        message="Unlock it under Devices."
      />
    )
  );
};
