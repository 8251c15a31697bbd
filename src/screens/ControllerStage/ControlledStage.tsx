import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, LIMITED_FONT_SCALE } from '../../components/Common';
import { BlankLabel } from '../../components/Devices/BlankLabel';
import { StageView } from '../../components/Stage/StageView';
import { useAppSelector } from '../../hooks/useRedux';
import { useSessionState } from '../../hooks/useSessionState';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { getConnectionTag } from '../../realtime/connectionTag';
import { selectConnectionStatus } from '../../redux/session/selectors';
import { createStyles } from './ControllerStageScreen.styles';
import { PageZone } from './PageZone';

type ControlledStageProps = { onExit(): void };

export const ControlledStage = ({ onExit }: ControlledStageProps) => {
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const state = useSessionState(sessionState => sessionState);
  const connectionTag = useAppSelector(root =>
    getConnectionTag(selectConnectionStatus(root)),
  );
  const bottom = Math.max(insets.bottom, spacing.md);
  const side = Math.max(insets.left, insets.right, spacing.gutter);

  return (
    <View style={styles.screen}>
      <View style={styles.stage}>
        <StageView
          state={state}
          connectionTag={connectionTag}
          insets={{ ...insets, bottom: 0 }}
          style={styles.stage}
        />
        {state.display.blank && <BlankLabel />}
      </View>
      <View style={[styles.controlArea, { marginBottom: bottom }]} />
      <View style={styles.zones}>
        <PageZone
          step={-1}
          style={{ paddingBottom: bottom, paddingLeft: side }}
        />
        <PageZone
          step={1}
          style={{ paddingBottom: bottom, paddingRight: side }}
        />
      </View>
      <Button
        label="Exit"
        aria-label="Exit full screen"
        icon={X}
        variant="tertiary"
        size="compact"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        onPress={onExit}
        style={[styles.exitButton, { bottom }]}
      />
    </View>
  );
};
