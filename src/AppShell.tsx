import { useCallback, useEffect } from 'react';
import { OverlayProvider, TapFeedbackProvider } from './components/Common';
import { ErrorBoundary } from './components/ErrorBoundary/ErrorBoundary';
import { EntitlementSync } from './components/Upgrade/EntitlementSync';
import { ThemeProvider } from './context/ThemeContext';
import { useHaptics } from './hooks/useHaptics';
import { useIncomingJoinLink } from './hooks/useIncomingJoinLink';
import { useAppSelector } from './hooks/useRedux';
import { useServices } from './hooks/useServices';
import { JoinLinkOpener } from './navigation/JoinLinkOpener';
import { Root } from './navigation/Root';

/** What needs the store and must outlive a screen's error. */
export const AppShell = () => {
  const appearance = useAppSelector(root => root.settings.appearance);
  const playHaptic = useHaptics();
  const playTapHaptic = useCallback(() => playHaptic('tap'), [playHaptic]);
  const { link, clearLink } = useIncomingJoinLink();
  const { screen } = useServices();

  useEffect(() => screen.setAppearance(appearance), [appearance, screen]);

  return (
    <ThemeProvider appearance={appearance}>
      <EntitlementSync />
      <TapFeedbackProvider onTap={playTapHaptic}>
        <ErrorBoundary>
          <OverlayProvider>
            <Root>
              {link && <JoinLinkOpener link={link} onHandled={clearLink} />}
            </Root>
          </OverlayProvider>
        </ErrorBoundary>
      </TapFeedbackProvider>
    </ThemeProvider>
  );
};
