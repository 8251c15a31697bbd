import Radio from 'lucide-react-native/icons/radio';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText, IconButton, ListRow, Screen } from '../../components/Common';
import { HeroCard } from '../../components/Home/HeroCard';
import { RecentSessions } from '../../components/Home/RecentSessions';
import { LeaveSessionDialog } from '../../components/Session/LeaveSessionDialog';
import { getSessionTitle } from '../../domain/session/labels';
import { useAppDispatch, useAppSelector } from '../../hooks/useRedux';
import { useStyles } from '../../hooks/useStyles';
import { getSessionScreen } from '../../navigation/sessionStack';
import type { ScreenProps } from '../../navigation/types';
import { selectLiveMembership } from '../../redux/session/selectors';
import { joinSession } from '../../redux/session/joinThunks';
import type { RecentSession } from '../../redux/slices/recentSessionsSlice';
import { createStyles } from './HomeScreen.styles';

export const HomeScreen = ({ navigation }: ScreenProps<'Home'>) => {
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const liveMembership = useAppSelector(selectLiveMembership);
  const sessionInfo = useAppSelector(root => root.session.state?.session);
  const [pendingAction, setPendingAction] = useState<{ run(): void } | null>(
    null,
  );

  const runAfterLeave = (run: () => void) =>
    liveMembership ? setPendingAction({ run }) : run();

  const rejoinSession = async (session: RecentSession) => {
    const { code, pin, displayKey, role, deviceName } = session;
    const hasStoredState = await dispatch(
      joinSession({ code, pin, displayKey, role, deviceName }),
    );
    if (hasStoredState) navigation.navigate(getSessionScreen(role));
    else navigation.navigate('Join', { link: { code, pin, displayKey } });
  };

  const openRecentSession = (session: RecentSession) =>
    session.code === liveMembership?.code
      ? navigation.navigate(getSessionScreen(liveMembership.role))
      : runAfterLeave(() => void rejoinSession(session));

  return (
    <Screen
      header={
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText tone="textSecondary">Ready when you are</AppText>
            <AppText variant="title" role="heading">
              Wingcue
            </AppText>
          </View>
          <IconButton
            icon={Settings}
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
      }
    >
      {liveMembership && sessionInfo && (
        <ListRow
          icon={Radio}
          title="Return to session"
          subtitle={`${getSessionTitle(sessionInfo)} is still live`}
          onPress={() =>
            navigation.navigate(getSessionScreen(liveMembership.role))
          }
        />
      )}
      <HeroCard
        onCreate={() =>
          runAfterLeave(() => navigation.navigate('CreateSession'))
        }
        onJoin={() => runAfterLeave(() => navigation.navigate('Join'))}
      />
      <RecentSessions onOpen={openRecentSession} />
      <LeaveSessionDialog
        visible={pendingAction !== null}
        onCancel={() => setPendingAction(null)}
        onLeft={() => {
          setPendingAction(null);
          pendingAction?.run();
        }}
      />
    </Screen>
  );
};
