// Turns a function of the theme into a hook that gives its style sheet, made once for each theme.
import memoize from 'lodash/memoize';
import { StyleSheet } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';

export function themedStyles(stylesOf) {
  const sheetOf = memoize((theme) => StyleSheet.create(stylesOf(theme)));
  return function useStyles() {
    return sheetOf(useTheme());
  };
}
