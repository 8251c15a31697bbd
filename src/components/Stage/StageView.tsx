import { useState } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { SessionState } from '../../domain/session/types';
import { layoutStage, NO_INSETS } from '../../domain/stage/layout';
import type { Insets, Size } from '../../domain/stage/scene';
import { StageElementView } from './StageElementView';
import { useStageContent } from './useStageContent';

export type StageViewProps = {
  state: SessionState;
  /** Applies that display's own layout, mirror and Identify. */
  deviceId?: string | null;
  deviceName?: string;
  connectionTag?: string | null;
  insets?: Insets;
  /** Draws this session time instead of the current one. */
  fixedTime?: number;
  /** Must give the stage a size. */
  style: StyleProp<ViewStyle>;
};

export const StageView = ({
  state,
  deviceId = null,
  deviceName = '',
  connectionTag = null,
  insets = NO_INSETS,
  fixedTime,
  style,
}: StageViewProps) => {
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<Size | null>(null);
  const { content, markLogoMissing } = useStageContent(
    { state, deviceId, deviceName, connectionTag },
    fixedTime,
  );
  const { width, height } = measuredSize ?? windowSize;
  const scene = layoutStage(content, { width, height }, insets);

  return (
    <View
      testID="stage"
      onLayout={event => setMeasuredSize(event.nativeEvent.layout)}
      style={[
        styles.stage,
        {
          backgroundColor: scene.background,
          transform: [{ scaleX: scene.isMirrored ? -1 : 1 }],
        },
        style,
      ]}
    >
      {scene.elements.map(element => (
        <StageElementView
          key={element.id}
          element={element}
          weight={scene.weight}
          onLogoError={markLogoMissing}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  stage: { overflow: 'hidden' },
});
