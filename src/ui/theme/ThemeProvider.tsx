import './global.css';

import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme, vars } from 'nativewind';
import { createContext, use, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { createTheme, findAccentName, type Theme } from './theme';
import type { THEME_PREFERENCES } from './tokens';

const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme requires a ThemeProvider.');
  return theme;
}

/** Defines the color variables behind the Tailwind classes. Each native modal needs its own. */
export function ThemeScope({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const variables = useMemo(
    () =>
      vars(Object.fromEntries(Object.entries(colors).map(([name, color]) => [`--${name}`, color]))),
    [colors],
  );
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}

interface ThemeProviderProps {
  preference: (typeof THEME_PREFERENCES)[number];
  accentHex: string;
  children: ReactNode;
}

export function ThemeProvider({
  preference,
  accentHex,
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = useMemo(() => createTheme(scheme, findAccentName(accentHex)), [scheme, accentHex]);

  // The keyboard, the share sheet and the window behind the app follow the theme too.
  useEffect(() => colorScheme.set(preference), [preference]);
  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeScope>{children}</ThemeScope>
    </ThemeContext>
  );
}
