// A choice shown as pills that wrap. `options` maps each value to its label.
import { View } from 'react-native';
import { RADIUS, SPACE, TOUCH } from '../constants/metrics';
import { themedStyles } from '../hooks/themedStyles';
import { AppText } from './AppText';
import { Tap } from './Tap';

export function Pill({ label, isChosen, role = 'radio', onPress }) {
  const styles = useStyles();
  return (
    <Tap role={role} aria-checked={isChosen} onPress={onPress} style={styles.target}>
      <View style={[styles.pill, isChosen && styles.chosen]}>
        <AppText variant="label" numberOfLines={1} style={isChosen && styles.chosenText}>
          {label}
        </AppText>
      </View>
    </Tap>
  );
}

export function Pills({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {Object.entries(options).map(([option, text]) => (
        <Pill key={option} label={text} isChosen={option === value} onPress={() => onChange(option)} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  target: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center' },
  pill: {
    alignItems: 'center',
    paddingHorizontal: SPACE.md + 2,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderColor: theme.line,
    borderRadius: RADIUS.round,
    backgroundColor: theme.card,
  },
  chosen: { borderColor: theme.text, backgroundColor: theme.text },
  chosenText: { color: theme.card },
}));
