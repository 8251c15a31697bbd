import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { setJoinLocked } from '../../domain/changes/sessionChanges';
import { useChangeSession } from '../../hooks/useChangeSession';
import { useAppSelector } from '../../hooks/useRedux';
import { useSessionState } from '../../hooks/useSessionState';
import { selectIsOnline } from '../../redux/session/selectors';
import { SettingsRow, SettingsSection, SwitchRow } from '../Common';
import { NewCodeDialog } from '../Controller/NewCodeDialog';

type JoiningSectionProps = { onOpenShare(): void };

export const JoiningSection = ({ onOpenShare }: JoiningSectionProps) => {
  const changeSession = useChangeSession();
  const isOnline = useAppSelector(selectIsOnline);
  const { code, joinLocked } = useSessionState(state => state.session);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  return (
    <>
      <SettingsSection title="Joining">
        <SettingsRow
          title="Add a device"
          icon={QrCode}
          value={code}
          onPress={onOpenShare}
        />
        <SwitchRow
          title="Lock joining"
          subtitle="No new device can join"
          icon={Lock}
          iconTone={joinLocked ? 'warning' : 'positive'}
          value={joinLocked}
          disabled={!isOnline}
          onChange={isLocked => changeSession(setJoinLocked(isLocked))}
        />
        <SettingsRow
          title="New code"
          subtitle="Old links and the PIN stop working"
          icon={KeyRound}
          disabled={!isOnline}
          onPress={() => setIsDialogVisible(true)}
        />
      </SettingsSection>
      <NewCodeDialog
        visible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
};
