import { StatusBar } from 'react-native';
import { ThemeProvider } from '../../context/ThemeContext';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useStageMode } from '../../hooks/useStageMode';
import type { ScreenProps } from '../../navigation/types';
import { ControlledStage } from './ControlledStage';

export const ControllerStageScreen = ({
  navigation,
}: ScreenProps<'ControllerStage'>) => {
  useKeepAwake();
  useStageMode();

  return (
    <ThemeProvider appearance="dark">
      <StatusBar hidden />
      <ControlledStage onExit={navigation.goBack} />
    </ThemeProvider>
  );
};
