// The face of an on-off switch. The row around it takes the touch.
import { View } from 'react-native';
import { RADIUS } from '../constants/metrics';
import { themedStyles } from '../hooks/themedStyles';

export function Toggle({ isOn }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={[styles.knob, isOn && styles.knobOn]} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  track: { width: 46, padding: 3, borderRadius: RADIUS.round, backgroundColor: theme.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: theme.accent },
  knob: { width: 22, height: 22, borderRadius: RADIUS.round, backgroundColor: theme.card },
  knobOn: { backgroundColor: theme.onAccent },
}));
