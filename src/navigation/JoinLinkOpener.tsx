import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { LeaveSessionDialog } from '../components/Session/LeaveSessionDialog';
import type { JoinLink } from '../domain/input/joinLink';
import { useAppSelector } from '../hooks/useRedux';
import { selectLiveMembership } from '../redux/session/selectors';
import { getSessionStack } from './sessionStack';

type JoinLinkOpenerProps = { link: JoinLink; onHandled(): void };

/** Opens Join filled in from `link`, once no other session is live. */
export const JoinLinkOpener = ({ link, onHandled }: JoinLinkOpenerProps) => {
  const navigation = useNavigation();
  const live = useAppSelector(selectLiveMembership);
  const mustLeave = live !== null && live.code !== link.code;

  useEffect(() => {
    if (mustLeave) return;
    navigation.reset(
      live
        ? getSessionStack(live.role)
        : {
            index: 1,
            routes: [{ name: 'Home' }, { name: 'Join', params: { link } }],
          },
    );
    onHandled();
  }, [link, live, mustLeave, navigation, onHandled]);

  return <LeaveSessionDialog visible={mustLeave} onCancel={onHandled} />;
};
