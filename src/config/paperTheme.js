// One of our themes in Paper's terms, with its tinted elevations made neutral.
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

export function paperThemeOf(theme) {
  const stock = theme.dark ? MD3DarkTheme : MD3LightTheme;
  const { card } = theme;
  return {
    ...stock,
    colors: {
      ...stock.colors,
      primary: theme.accent,
      onPrimary: theme.onAccent,
      primaryContainer: theme.accent,
      onPrimaryContainer: theme.onAccent,
      secondaryContainer: theme.raised,
      onSecondaryContainer: theme.text,
      background: theme.ground,
      onBackground: theme.text,
      surface: card,
      onSurface: theme.text,
      surfaceVariant: theme.raised,
      onSurfaceVariant: theme.muted,
      surfaceDisabled: theme.raised,
      onSurfaceDisabled: theme.outline,
      inverseSurface: theme.dark ? theme.raised : theme.text,
      inverseOnSurface: theme.dark ? theme.text : card,
      outline: theme.outline,
      outlineVariant: theme.line,
      error: theme.accent,
      backdrop: theme.scrim,
      elevation: { ...stock.colors.elevation, level1: card, level2: card, level3: card, level4: card, level5: card },
    },
  };
}
