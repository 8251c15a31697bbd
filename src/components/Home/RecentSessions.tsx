import { useIsFocused } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSessionTitle } from '../../domain/session/labels';
import { MINUTE_MS } from '../../domain/time';
import { useAppDispatch, useAppSelector } from '../../hooks/useRedux';
import { useWallTime } from '../../hooks/useWallTime';
import { selectLiveMembership } from '../../redux/session/selectors';
import {
  removeRecentSession,
  type RecentSession,
} from '../../redux/slices/recentSessionsSlice';
import { AppText, Button, ConfirmDialog, ListRow } from '../Common';
import { RecentSessionRow } from './RecentSessionRow';

type RecentSessionsProps = { onOpen(session: RecentSession): void };

export const RecentSessions = ({ onOpen }: RecentSessionsProps) => {
  const dispatch = useAppDispatch();
  const sessions = useAppSelector(root => root.recentSessions);
  const liveCode = useAppSelector(selectLiveMembership)?.code;
  const now = useWallTime(useIsFocused() ? MINUTE_MS : null);
  const [isEditing, setIsEditing] = useState(false);
  const [removal, setRemoval] = useState<RecentSession | null>(null);

  const confirmRemoval = (code: string) => {
    dispatch(removeRecentSession(code));
    setRemoval(null);
    setIsEditing(sessions.length > 1);
  };

  return (
    <>
      <View style={styles.header}>
        <AppText variant="section" role="heading">
          Recent
        </AppText>
        {sessions.some(({ code }) => code !== liveCode) && (
          <Button
            label={isEditing ? 'Done' : 'Edit'}
            variant="plain"
            size="compact"
            onPress={() => setIsEditing(!isEditing)}
          />
        )}
      </View>
      {sessions.length === 0 && (
        <ListRow
          icon={History}
          iconTone="neutral"
          title="No sessions yet"
          subtitle="Create or join one, and it is kept here."
        />
      )}
      {sessions.map(session => (
        <RecentSessionRow
          key={session.code}
          session={session}
          now={now}
          isLive={session.code === liveCode}
          onOpen={() => onOpen(session)}
          onRemove={
            isEditing && session.code !== liveCode
              ? () => setRemoval(session)
              : undefined
          }
        />
      ))}
      {removal && (
        <ConfirmDialog
          visible
          icon={Trash}
          title={`Remove ${getSessionTitle(removal)}?`}
          message="This deletes its PIN, style and rundown from this device. Other devices keep their copy."
          confirmLabel="Remove"
          destructive
          onConfirm={() => confirmRemoval(removal.code)}
          onCancel={() => setRemoval(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 44,
    marginTop: 4,
    marginBottom: -8,
  },
});
