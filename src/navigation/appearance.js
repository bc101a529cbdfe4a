// One of our themes in React Navigation's terms.
import { DefaultTheme } from '@react-navigation/native';

export const navigationThemeOf = (theme) => ({
  ...DefaultTheme,
  dark: theme.dark,
  colors: {
    primary: theme.accent,
    background: theme.ground,
    card: theme.card,
    text: theme.text,
    border: theme.line,
    notification: theme.accent,
  },
});

export const headerOptionsOf = (theme) => ({
  headerTitleAlign: 'center',
  headerTintColor: theme.text,
  headerTitleStyle: { fontSize: 18, fontWeight: '600' },
});
