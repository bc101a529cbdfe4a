// A titled group of controls, and the card that can hold them.
import { View } from 'react-native';
import { SPACE } from '../constants/metrics';
import { themedStyles } from '../hooks/themedStyles';
import { AppText } from './AppText';
import { cardOf } from './surfaces';

export function Section({ title, note, children }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <AppText variant="heading" role="heading" aria-level={2}>
        {title}
      </AppText>
      {children}
      {note ? (
        <AppText variant="small" tone="muted">
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

export function Card({ padded, style, ...rest }) {
  const styles = useStyles();
  return <View style={[styles.card, padded && styles.padded, style]} {...rest} />;
}

const useStyles = themedStyles((theme) => ({
  section: { gap: SPACE.sm, paddingTop: SPACE.xs },
  card: cardOf(theme),
  padded: { padding: SPACE.lg, gap: SPACE.md },
}));
