import { View } from 'react-native';
import type { Device } from '../../domain/devices/device';
import { useSessionState } from '../../hooks/useSessionState';
import { StagePreview } from '../Stage/StagePreview';
import { BlankLabel } from './BlankLabel';

type LivePreviewProps = {
  /** Applies that display's own layout, mirror and Identify. */
  display?: Device;
};

/** Hidden from screen readers, for which it only repeats the Controller. */
export const LivePreview = ({ display }: LivePreviewProps) => {
  const state = useSessionState(sessionState => sessionState);

  return (
    <View aria-hidden>
      <StagePreview
        state={state}
        deviceId={display?.deviceId}
        deviceName={display?.name}
      />
      {state.display.blank && <BlankLabel />}
    </View>
  );
};
