import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { THEMES, type Theme } from '@/constants/theme';

const ThemeContext = createContext<Theme>(THEMES.light);

type ThemeProviderProps = PropsWithChildren<{
  /** Overrides the phone's colour scheme. */
  scheme?: keyof typeof THEMES;
}>;

export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ThemeContext value={THEMES[scheme ?? systemScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
