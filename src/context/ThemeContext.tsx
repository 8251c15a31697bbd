import { createContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { darkTheme, lightTheme } from '../constants/theme';

export const ThemeContext = createContext(lightTheme);

type ThemeProviderProps = {
  appearance: 'system' | 'light' | 'dark';
  children: ReactNode;
};

export const ThemeProvider = ({ appearance, children }: ThemeProviderProps) => {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>
      {children}
    </ThemeContext>
  );
};
