import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useAppSelector } from '../../hooks/useRedux';
import { useSessionState } from '../../hooks/useSessionState';
import { useSlotSummary } from '../../hooks/useSlotSummary';
import { selectIsOnline } from '../../redux/session/selectors';
import { AppText, Banner, Card, Divider, ListRow } from '../Common';

type JoinStatusCardProps = { onOpenDevices(): void };

export const JoinStatusCard = ({ onOpenDevices }: JoinStatusCardProps) => {
  const slotSummary = useSlotSummary();
  const isOnline = useAppSelector(selectIsOnline);
  const isLocked = useSessionState(state => state.session.joinLocked);

  return (
    <Card>
      {!isOnline && (
        <Banner
          icon={WifiOff}
          title="You’re offline"
          message="This device can’t let anyone in until it reconnects."
        />
      )}
      {isLocked && (
        <Banner
          icon={Lock}
          title="Joining is locked"
          message="Unlock it under Devices."
        />
      )}
      <ListRow
        variant="flat"
        icon={Users}
        title="Devices"
        subtitle={slotSummary}
        onPress={onOpenDevices}
      />
      <Divider />
      <AppText variant="caption" tone="textSecondary">
        Keep Wingcue open until the others have joined. Only a controller can
        let a device in, so a second controller makes a good backup.
      </AppText>
    </Card>
  );
};
