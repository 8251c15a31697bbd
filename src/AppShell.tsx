import { useCallback } from 'react';
import { OverlayProvider, TapFeedbackProvider } from './components/Common';
import { ThemeProvider } from './context/ThemeContext';
import { useHaptics } from './hooks/useHaptics';
import { useAppSelector } from './hooks/useRedux';
import { Root } from './navigation/Root';

/** The providers that depend on the user's settings. */
export const AppShell = () => {
  const appearance = useAppSelector(root => root.settings.appearance);
  const playHaptic = useHaptics();
  const playTapHaptic = useCallback(() => playHaptic('tap'), [playHaptic]);

  return (
    <ThemeProvider appearance={appearance}>
      <TapFeedbackProvider onTap={playTapHaptic}>
        <OverlayProvider>
          <Root />
        </OverlayProvider>
      </TapFeedbackProvider>
    </ThemeProvider>
  );
};
