import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useAppSelector } from '../../hooks/useRedux';
import { selectIsOnline } from '../../redux/session/selectors';
import { Banner } from '../Common';

export const OfflineBanner = () =>
  !useAppSelector(selectIsOnline) && (
    <Banner
      icon={WifiOff}
      title="You’re offline"
      message="You can change the rundown once this phone reconnects."
    />
  );
