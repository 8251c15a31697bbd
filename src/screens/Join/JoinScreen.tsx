import Keyboard from 'lucide-react-native/icons/keyboard';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useEffect, useState } from 'react';
import { Screen, SegmentedTabs } from '../../components/Common';
import { JoinFooter } from '../../components/Join/JoinFooter';
import { ManualTab } from '../../components/Join/ManualTab';
import { QrTab } from '../../components/Join/QrTab';
import { useJoinForm } from '../../hooks/useJoinForm';
import { usePinWaitSeconds } from '../../hooks/usePinWaitSeconds';
import { useAppDispatch, useAppSelector } from '../../hooks/useRedux';
import { getSessionStack } from '../../navigation/sessionStack';
import type { ScreenProps } from '../../navigation/types';
import { isFinalStatus } from '../../realtime/status';
import {
  selectJoinStatus,
  selectLiveMembership,
} from '../../redux/session/selectors';
import { cancelJoin, joinSession } from '../../redux/session/joinThunks';

type JoinTab = 'qr' | 'manual';

const TAB_OPTIONS = [
  { value: 'qr', label: 'QR code', icon: QrCode },
  { value: 'manual', label: 'Manual', icon: Keyboard },
] as const;

export const JoinScreen = ({ navigation, route }: ScreenProps<'Join'>) => {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectJoinStatus);
  const liveRole = useAppSelector(selectLiveMembership)?.role;
  const form = useJoinForm(route.params?.link);
  const pinWaitSeconds = usePinWaitSeconds();
  const [tab, setTab] = useState<JoinTab>(route.params ? 'manual' : 'qr');
  const isJoining = status !== null && !isFinalStatus(status);

  useEffect(() => {
    if (liveRole) navigation.reset(getSessionStack(liveRole));
  }, [liveRole, navigation]);

  useEffect(() => () => dispatch(cancelJoin()), [dispatch]);

  const submitForm = () => {
    if (isJoining || pinWaitSeconds > 0) return;
    const membership = form.validateForm();
    if (membership) void dispatch(joinSession(membership));
  };

  return (
    <Screen
      title="Join session"
      subtitle="Ask the host to open Share"
      onBack={navigation.goBack}
      footer={
        tab === 'manual' && (
          <JoinFooter
            status={status}
            pinWaitSeconds={pinWaitSeconds}
            onJoin={submitForm}
            onCancel={() => dispatch(cancelJoin())}
          />
        )
      }
    >
      <SegmentedTabs<JoinTab>
        label="How to join"
        options={TAB_OPTIONS}
        value={tab}
        onChange={setTab}
        disabled={isJoining}
      />
      {tab === 'qr' ? (
        <QrTab
          onLink={link => {
            dispatch(cancelJoin());
            form.setLink(link);
            setTab('manual');
          }}
          onEnterManually={() => setTab('manual')}
        />
      ) : (
        <ManualTab form={form} isLocked={isJoining} onSubmit={submitForm} />
      )}
    </Screen>
  );
};
