import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { useAppSelector } from '../hooks/useRedux';
import { useTheme } from '../hooks/useTheme';
import { selectLiveMembership } from '../redux/session/selectors';
import { AppNavigator } from './AppNavigator';
import { getSessionStack } from './sessionStack';

type RootProps = {
  /** Mounted once navigation is ready. */
  children: ReactNode;
};

export const Root = ({ children }: RootProps) => {
  const { colors, isDark } = useTheme();
  const liveRole = useAppSelector(selectLiveMembership)?.role;
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer
      theme={navigationTheme}
      // A session is live at mount only after the error boundary has recovered.
      initialState={liveRole && getSessionStack(liveRole)}
      onReady={() => setIsReady(true)}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <AppNavigator />
      {isReady && children}
    </NavigationContainer>
  );
};
