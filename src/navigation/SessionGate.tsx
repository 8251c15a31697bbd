import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import type { Role } from '../domain/session/types';
import { useAppSelector } from '../hooks/useRedux';
import { selectLiveMembership } from '../redux/session/selectors';

type SessionGateProps = { role: Role; children: ReactNode };

/** Draws a session's screen while it is live, and returns Home when it ends. */
export const SessionGate = ({ role, children }: SessionGateProps) => {
  const navigation = useNavigation();
  const isLive = useAppSelector(selectLiveMembership)?.role === role;

  useEffect(() => {
    if (!isLive && navigation.isFocused()) {
      navigation.dispatch(StackActions.popToTop());
    }
  }, [isLive, navigation]);

  return isLive ? children : null;
};
