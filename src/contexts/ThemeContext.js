// The chosen theme, for the app's own parts and for Paper's.
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, use, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { paperThemeOf } from '../config/paperTheme';
import { THEMES } from '../config/themes';
import { useCollection } from './DataContext';

const ThemeContext = createContext(THEMES.light);

/** Shows nothing until the settings are read, so that the wrong theme never flashes. */
export function ThemeProvider({ children }) {
  const { status, data } = useCollection('settings');
  const system = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  const theme = THEMES[data.theme] ?? system;
  const paperTheme = useMemo(() => paperThemeOf(theme), [theme]);
  const isKnown = status !== 'loading';

  useEffect(() => {
    if (isKnown) setBackgroundColorAsync(theme.ground);
  }, [isKnown, theme]);

  if (!isKnown) return null;
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}

export const useTheme = () => use(ThemeContext);
