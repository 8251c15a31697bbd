import Monitor from 'lucide-react-native/icons/monitor';
import QrCode from 'lucide-react-native/icons/qr-code';
import { Card, EmptyState, Screen } from '../../components/Common';
import { ConnectionBanner } from '../../components/Controller/ConnectionBanner';
import { CueSection } from '../../components/Devices/CueSection';
import { DeviceList } from '../../components/Devices/DeviceList';
import { JoiningSection } from '../../components/Devices/JoiningSection';
import { OperatorAlert } from '../../components/Devices/OperatorAlert';
import { getSessionTitle } from '../../domain/session/labels';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useAppSelector } from '../../hooks/useRedux';
import { useSessionState } from '../../hooks/useSessionState';
import type { ScreenProps } from '../../navigation/types';
import { selectPeers } from '../../redux/session/selectors';

export const DevicesScreen = ({ navigation }: ScreenProps<'Devices'>) => {
  const title = useSessionState(state => getSessionTitle(state.session));
  const hasDisplay = useAppSelector(root =>
    selectPeers(root).some(({ role }) => role === 'display'),
  );
  useKeepAwake();

  // Share also leads here, so `pop` keeps the stack from growing.
  const openShare = () =>
    navigation.navigate('ShareSession', undefined, { pop: true });

  return (
    <Screen title="Devices" subtitle={title} onBack={navigation.goBack}>
      <ConnectionBanner />
      <OperatorAlert />
      {!hasDisplay && (
        <Card>
          <EmptyState
            icon={Monitor}
            title="No display yet"
            message="Any phone, tablet or browser can be the stage’s screen."
            action={{
              label: 'Add a display',
              icon: QrCode,
              onPress: openShare,
            }}
          />
        </Card>
      )}
      <DeviceList />
      <JoiningSection onOpenShare={openShare} />
      <CueSection />
    </Screen>
  );
};
