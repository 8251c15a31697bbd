import Pointer from 'lucide-react-native/icons/pointer';
import { useEffect } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/Common';
import { SECOND_MS } from '../../domain/time';
import { useAppDispatch, useAppSelector } from '../../hooks/useRedux';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { updateSettings } from '../../redux/slices/settingsSlice';
import { createStyles } from './StageDisplayScreen.styles';

const HINT_DURATION_MS = 5 * SECOND_MS;

/** Appears the first time that this device is a display. */
export const LeaveHint = () => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const hasBeenSeen = useAppSelector(root => root.settings.hasSeenLeaveHint);

  useEffect(() => {
    if (hasBeenSeen) return;
    const timeout = setTimeout(
      () => dispatch(updateSettings({ hasSeenLeaveHint: true })),
      HINT_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [dispatch, hasBeenSeen]);

  return (
    !hasBeenSeen && (
      <View style={styles.hint}>
        <Pointer color={colors.primary} size={18} />
        <AppText variant="labelSmall" style={styles.hintText}>
          Touch and hold to leave
        </AppText>
      </View>
    )
  );
};
