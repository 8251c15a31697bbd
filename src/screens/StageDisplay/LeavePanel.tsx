import LogOut from 'lucide-react-native/icons/log-out';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { AppText, Button, IconButton } from '../../components/Common';
import { CueToggles } from '../../components/Devices/CueToggles';
import { getSessionTitle } from '../../domain/session/labels';
import { useAppDispatch, useAppSelector } from '../../hooks/useRedux';
import { useSessionState } from '../../hooks/useSessionState';
import { useStyles } from '../../hooks/useStyles';
import type { ConnectionStatus } from '../../realtime/types';
import { leaveSession } from '../../redux/session/connection';
import { selectConnectionStatus } from '../../redux/session/selectors';
import { createStyles } from './StageDisplayScreen.styles';

const STATUS_DESCRIPTIONS: Partial<Record<ConnectionStatus['phase'], string>> =
  {
    online: 'Connected',
    reconnecting: 'Reconnecting. Check this device’s Wi-Fi or mobile data.',
    waitingForHost: 'Ask the host to open this session in Wingcue.',
    denied: 'Ask the host to make room. This display keeps trying.',
  };

type LeavePanelProps = { onClose(): void };

export const LeavePanel = ({ onClose }: LeavePanelProps) => {
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const title = useSessionState(state => getSessionTitle(state.session));
  const { phase } = useAppSelector(selectConnectionStatus);

  return (
    <View style={styles.panel}>
      <View style={styles.panelText}>
        <AppText variant="label" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" tone="textSecondary">
          {STATUS_DESCRIPTIONS[phase] ?? 'Connecting'}
        </AppText>
      </View>
      <View style={styles.panelActions}>
        <Button
          label="Leave"
          icon={LogOut}
          size="compact"
          onPress={() => dispatch(leaveSession())}
        />
        <IconButton
          icon={X}
          label="Stay"
          variant="tertiary"
          onPress={onClose}
        />
      </View>
      <CueToggles />
    </View>
  );
};
