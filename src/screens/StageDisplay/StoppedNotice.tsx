import Unplug from 'lucide-react-native/icons/unplug';
import { useCallback } from 'react';
import { Button, EmptyState, Screen } from '../../components/Common';
import { DENIAL_MESSAGES } from '../../domain/session/labels';
import { useAppDispatch } from '../../hooks/useRedux';
import type { ConnectionStatus } from '../../realtime/types';
import { leaveSession } from '../../redux/session/connection';
import { reopenSession } from '../../redux/session/joinThunks';
import { useAndroidBack } from './useAndroidBack';

const NOTICES = {
  ...DENIAL_MESSAGES,
  replaced: {
    title: 'Opened somewhere else',
    message:
      'This device has joined the session a second time, so this display has stopped.',
  },
  removed: {
    title: 'Disconnected by the host',
    message: 'Ask the host before you join again. The session is under Recent.',
  },
};

type StoppedReason = keyof typeof NOTICES;

/** Null while the client is connected or still retrying. */
export const getStoppedReason = (
  status: ConnectionStatus,
): StoppedReason | null => {
  if (status.phase === 'denied') {
    return status.isRetrying ? null : status.reason;
  }
  return status.phase === 'replaced' || status.phase === 'removed'
    ? status.phase
    : null;
};

type StoppedNoticeProps = { reason: StoppedReason };

/** Replaces the stage, whose content would otherwise go stale unnoticed. */
export const StoppedNotice = ({ reason }: StoppedNoticeProps) => {
  const dispatch = useAppDispatch();
  const canRetry = reason !== 'removed' && reason !== 'pin';
  const leaveStage = useCallback(() => dispatch(leaveSession()), [dispatch]);
  useAndroidBack(leaveStage);

  return (
    <Screen circle={false}>
      <EmptyState icon={Unplug} tone="warning" {...NOTICES[reason]}>
        {canRetry && (
          <Button label="Try again" onPress={() => dispatch(reopenSession())} />
        )}
        <Button
          label="Leave"
          variant={canRetry ? 'tertiary' : 'primary'}
          onPress={leaveStage}
        />
      </EmptyState>
    </Screen>
  );
};
