import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { LeaveSessionDialog } from '../components/Session/LeaveSessionDialog';
import type { JoinLink } from '../domain/input/joinLink';
import { useAppDispatch, useAppSelector } from '../hooks/useRedux';
import { isFinalStatus } from '../realtime/status';
import { leaveSession } from '../redux/session/connection';
import {
  selectConnectionStatus,
  selectLiveMembership,
} from '../redux/session/selectors';
import { getSessionScreen } from './sessionStack';

type JoinLinkOpenerProps = { link: JoinLink; onHandled(): void };

/** Opens Join filled in from `link`, once no other session is running. */
export const JoinLinkOpener = ({ link, onHandled }: JoinLinkOpenerProps) => {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const runningMembership = useAppSelector(root =>
    isFinalStatus(selectConnectionStatus(root))
      ? null
      : selectLiveMembership(root),
  );
  const mustLeave =
    runningMembership !== null && runningMembership.code !== link.code;

  useEffect(() => {
    if (mustLeave) return;
    if (runningMembership) {
      // Unlike `reset`, this keeps the session's screen mounted.
      const screen = getSessionScreen(runningMembership.role);
      navigation.navigate(screen, undefined, { pop: true });
    } else {
      // A session whose client has stopped is closed with no confirmation.
      dispatch(leaveSession());
      navigation.reset({
        index: 1,
        routes: [{ name: 'Home' }, { name: 'Join', params: { link } }],
      });
    }
    onHandled();
  }, [dispatch, link, mustLeave, navigation, onHandled, runningMembership]);

  return <LeaveSessionDialog visible={mustLeave} onCancel={onHandled} />;
};
