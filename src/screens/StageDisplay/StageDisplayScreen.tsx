import { StatusBar } from 'react-native';
import { ThemeProvider } from '../../context/ThemeContext';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useAppSelector } from '../../hooks/useRedux';
import { useStageMode } from '../../hooks/useStageMode';
import { selectConnectionStatus } from '../../redux/session/selectors';
import { LiveStage } from './LiveStage';
import { getStoppedReason, StoppedNotice } from './StoppedNotice';

export const StageDisplayScreen = () => {
  const stoppedReason = useAppSelector(root =>
    getStoppedReason(selectConnectionStatus(root)),
  );
  useKeepAwake();
  useStageMode();

  // Always dark: a light panel would light up a dark stage.
  return (
    <ThemeProvider appearance="dark">
      <StatusBar hidden />
      {stoppedReason === null ? (
        <LiveStage />
      ) : (
        <StoppedNotice reason={stoppedReason} />
      )}
    </ThemeProvider>
  );
};
