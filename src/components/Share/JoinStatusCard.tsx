import Users from 'lucide-react-native/icons/users';
import { useSlotSummary } from '../../hooks/useSlotSummary';
import { AppText, Card, Divider, ListRow } from '../Common';

type JoinStatusCardProps = { onOpenDevices(): void };

export const JoinStatusCard = ({ onOpenDevices }: JoinStatusCardProps) => {
  const slotSummary = useSlotSummary();

  return (
    <Card>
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
