import { useMemo } from 'react';
import type { Theme } from '../constants/theme';
import { useTheme } from './useTheme';

/** `createStyles` must be a module-level function, or it runs on each render. */
export const useStyles = <Styles>(
  createStyles: (theme: Theme) => Styles,
): Styles => {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
};
