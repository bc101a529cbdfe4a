// Text in one of the app's few styles.
import { memo } from 'react';
import { Text } from 'react-native';
import { TIGHT_TEXT_SCALE } from '../constants/metrics';
import { themedStyles } from '../hooks/themedStyles';
import { MONOSPACE } from './surfaces';

/** `tone` is a theme color. `tight` is for text in a box of fixed size: one line, and limited growth. */
export const AppText = memo(function AppText({
  variant = 'body',
  tone = 'text',
  color,
  centered,
  tight,
  style,
  ...rest
}) {
  const styles = useStyles();
  return (
    <Text
      style={[styles[variant], styles[tone], centered && styles.centered, color && { color }, style]}
      numberOfLines={tight ? 1 : undefined}
      maxFontSizeMultiplier={tight ? TIGHT_TEXT_SCALE : undefined}
      {...rest}
    />
  );
});

const useStyles = themedStyles((theme) => ({
  figure: { fontSize: 40, lineHeight: 48, fontWeight: '700', fontVariant: ['tabular-nums'] },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  small: { fontSize: 13, lineHeight: 18 },
  tiny: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
  hex: { fontSize: 15, lineHeight: 20, fontFamily: MONOSPACE },
  smallHex: { fontSize: 11, lineHeight: 16, fontFamily: MONOSPACE },
  text: { color: theme.text },
  muted: { color: theme.muted },
  accent: { color: theme.accent },
  pass: { color: theme.pass },
  centered: { textAlign: 'center' },
}));
