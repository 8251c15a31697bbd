import { useEffect } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StageView } from '../../components/Stage/StageView';
import { useCues } from '../../hooks/useCues';
import { useDeviceId } from '../../hooks/useDeviceId';
import { useAppDispatch, useAppSelector } from '../../hooks/useRedux';
import { useSessionState } from '../../hooks/useSessionState';
import { useStyles } from '../../hooks/useStyles';
import { getConnectionTag } from '../../realtime/connectionTag';
import { reportDrawn } from '../../redux/session/clientThunks';
import { selectConnectionStatus } from '../../redux/session/selectors';
import { LeaveHint } from './LeaveHint';
import { LeavePanel } from './LeavePanel';
import { createStyles } from './StageDisplayScreen.styles';
import { useLeavePanel } from './useLeavePanel';

/** A screen reader's double tap, which a stray touch cannot trigger. */
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

export const LiveStage = () => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const state = useSessionState(sessionState => sessionState);
  const deviceId = useDeviceId();
  const deviceName = useAppSelector(
    root => root.session.membership?.deviceName,
  );
  const connectionTag = useAppSelector(root =>
    getConnectionTag(selectConnectionStatus(root)),
  );
  const leavePanel = useLeavePanel();
  useCues();

  useEffect(() => {
    dispatch(reportDrawn());
  }, [dispatch, state.revision, state.updatedBy]);

  return (
    <View style={styles.screen}>
      {/* No label, so that a screen reader reads the stage's own text. */}
      <Pressable
        testID="stage-surface"
        role="button"
        accessibilityHint="Shows the Leave button"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={leavePanel.showPanel}
        onAccessibilityEscape={leavePanel.showPanel}
        onLongPress={leavePanel.showPanel}
        onPress={leavePanel.hidePanel}
        style={styles.fill}
      >
        <StageView
          state={state}
          deviceId={deviceId}
          deviceName={deviceName}
          connectionTag={connectionTag}
          insets={insets}
          style={styles.fill}
        />
      </Pressable>
      <View
        style={[
          styles.controls,
          { paddingBottom: insets.bottom, paddingHorizontal: insets.left },
        ]}
      >
        {leavePanel.isVisible ? (
          <LeavePanel onClose={leavePanel.hidePanel} />
        ) : (
          !state.display.blank && <LeaveHint />
        )}
      </View>
    </View>
  );
};
